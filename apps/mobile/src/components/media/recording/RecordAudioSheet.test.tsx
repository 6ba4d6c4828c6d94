import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

import { listItems } from '@/database/library/libraryRepository';
import { PermissionDeniedError } from '@/platform/permissions';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeServer } from '@test/fakeServer';
import { createTestAccount, renderWithAccount } from '@test/testAccount';

import { RecordAudioSheet } from './RecordAudioSheet';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function renderSheet() {
  installFakeServer();
  const adapters = createTestAdapters();
  const uri = adapters.files.addExternalFile('recording.m4a', 'audio');
  const account = await createTestAccount({ adapters });
  const onRecorded = jest.fn();
  renderWithAccount(account, <RecordAudioSheet onRecorded={onRecorded} onClose={jest.fn()} />);
  return { ...adapters, account, uri, onRecorded };
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('returns the recording with the typed title', async () => {
  const { onRecorded } = await renderSheet();
  await pressButton('Start recording');
  await pressButton('Stop recording');

  fireEvent.changeText(await screen.findByLabelText('Title'), ' My answer ');
  await pressButton('Save');

  const expectedItem = expect.objectContaining({ title: 'My answer', durationSec: 3 });
  await waitFor(() => expect(onRecorded).toHaveBeenCalledWith(expectedItem));
});

it('opens the settings after the microphone is denied', async () => {
  const { audioRecorder } = await renderSheet();
  jest.spyOn(audioRecorder, 'start').mockRejectedValue(new PermissionDeniedError());
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await pressButton('Start recording');
  await pressButton('Open settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

it('saves the recording at the second attempt after a full device', async () => {
  const { account, files } = await renderSheet();
  await pressButton('Start recording');
  jest.spyOn(files, 'getAvailableBytes').mockResolvedValueOnce(0);
  await pressButton('Stop recording');

  await pressButton('Save again');

  await screen.findByLabelText('Title');
  expect(await listItems(account.database, 'media')).toHaveLength(1);
});

it('stops and discards a running recording when it unmounts', async () => {
  const { filePicker, uri } = await renderSheet();
  await pressButton('Start recording');

  screen.unmount();

  await waitFor(() => expect(filePicker.releaseTemporaryFile).toHaveBeenCalledWith(uri));
});

it('keeps the screen awake while it records', async () => {
  await renderSheet();
  jest.mocked(useKeepAwake).mockClear();

  await pressButton('Start recording');

  expect(useKeepAwake).toHaveBeenCalled();
});

it('saves a running recording when the app enters the background', async () => {
  const { account } = await renderSheet();
  await pressButton('Start recording');
  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  await act(async () => reportAppState('background'));

  await screen.findByLabelText('Title');
  expect(await listItems(account.database, 'media')).toHaveLength(1);
});

it('saves a recording that a call interrupts', async () => {
  const { account, audioRecorder } = await renderSheet();
  const recording = await audioRecorder.start();
  jest
    .spyOn(recording, 'getStatus')
    .mockReturnValue({ durationSec: 3, level: 0, isInterrupted: true });
  jest.spyOn(audioRecorder, 'start').mockResolvedValue(recording);

  await pressButton('Start recording');

  await screen.findByLabelText('Title', {}, { timeout: 10_000 });
  expect(await listItems(account.database, 'media')).toHaveLength(1);
});
