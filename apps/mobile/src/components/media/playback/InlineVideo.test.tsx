import { act, fireEvent, screen } from '@testing-library/react-native';

import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { InlineVideo } from './InlineVideo';

const TRACK = { id: 'song', title: 'Song', file: { path: 'song.mp3' } };

async function startVideo() {
  installFakeServer();
  const account = await createTestAccount();
  await account.adapters.files.write('a.mp4', 'video');
  await account.adapters.files.write('song.mp3', 'audio');
  renderWithAccount(account, <InlineVideo title="Rain" file={{ path: 'a.mp4' }} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Play Rain' }));
  return { playback: account.playback, video: await screen.findByTestId('video') };
}

it('pauses audio when the video starts', async () => {
  const { playback, video } = await startVideo();
  playback.play(TRACK);

  fireEvent(video, 'play');

  expect(playback.store.getState().isPlaying).toBe(false);
});

it('pauses when audio starts', async () => {
  const { playback, video } = await startVideo();
  fireEvent(video, 'play');

  await act(async () => playback.play(TRACK));

  expect(screen.getByTestId('paused-video')).toBeOnTheScreen();
});

it('offers a retry after a playback error', async () => {
  const { video } = await startVideo();
  fireEvent(video, 'error', new Error('Source error'));
  expect(screen.getByText('This file cannot be played.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByTestId('video')).toBeOnTheScreen();
});
