import { waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeAudioPlayer } from './nativeAudioPlayer';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    setActiveForLockScreen: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  })),
}));

function openPlayer() {
  const options = {
    source: { uri: 'file:///reading.mp3' },
    title: 'Reading',
    subtitle: 'Science 6',
    onStatusChange: jest.fn(),
    onError: jest.fn(),
  };
  const player = createNativeAudioPlayer(options);
  const nativePlayer = jest.mocked(createAudioPlayer).mock.results.at(-1)?.value;
  const emitStatus = nativePlayer.addListener.mock.calls[0][1];
  return { ...options, player, nativePlayer, emitStatus };
}

it('plays in the background with lock-screen controls', async () => {
  const { player, nativePlayer } = openPlayer();

  player.play();

  await waitFor(() => expect(nativePlayer.play).toHaveBeenCalled());
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(nativePlayer.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Reading', artist: 'Science 6' },
    { showSeekBackward: true, showSeekForward: true },
  );
});

it.each(['pause', 'release'] as const)('does not start after an immediate %s', async (method) => {
  const { player, nativePlayer } = openPlayer();

  player.play();
  player[method]();
  await new Promise(setImmediate);

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

it('reports waiting for data on iOS as playing', () => {
  const { emitStatus, onStatusChange } = openPlayer();

  emitStatus({ playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' });

  expect(onStatusChange).toHaveBeenCalledWith(expect.objectContaining({ isPlaying: true }));
});

it('reports a status that carries an error', () => {
  const { emitStatus, onError } = openPlayer();

  emitStatus({ error: 'Source error' });

  expect(onError).toHaveBeenCalledWith(new Error('Source error'));
});

it('clears the lock screen and frees the player on release', () => {
  const { player, nativePlayer } = openPlayer();

  player.release();

  expect(nativePlayer.clearLockScreenControls).toHaveBeenCalled();
  expect(nativePlayer.release).toHaveBeenCalled();
});

it('seeks without tolerance', () => {
  const { player, nativePlayer } = openPlayer();

  player.seekTo(12);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(12, 0, 0);
});
