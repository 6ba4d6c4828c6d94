import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { AudioControl } from './AudioControl';

function createTrack(id: string) {
  return { id, title: id, durationSec: 60, file: { path: `${id}.mp3` } };
}

it('renders only the current track again when the position changes', async () => {
  installFakeServer();
  const account = await createTestAccount();
  await account.adapters.files.write('Reading.mp3', 'audio');
  const onOtherTrackRender = jest.fn();
  renderWithAccount(
    account,
    <>
      <AudioControl track={createTrack('Reading')} />
      <Profiler id="song" onRender={onOtherTrackRender}>
        <AudioControl track={createTrack('Song')} />
      </Profiler>
    </>,
  );
  await act(async () => account.playback.play(createTrack('Reading')));
  onOtherTrackRender.mockClear();

  act(() => account.playback.seekTo(12));

  expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();
  expect(onOtherTrackRender).not.toHaveBeenCalled();
});

it('pauses a playing track with its button', async () => {
  installFakeServer();
  const account = await createTestAccount();
  await account.adapters.files.write('Reading.mp3', 'audio');
  renderWithAccount(account, <AudioControl track={createTrack('Reading')} />);
  await act(async () => account.playback.play(createTrack('Reading')));

  fireEvent.press(screen.getByRole('button', { name: 'Pause Reading' }));

  expect(await screen.findByRole('button', { name: 'Play Reading' })).toBeOnTheScreen();
});
