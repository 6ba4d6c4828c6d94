import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { createVideoThumbnail, Video } from 'react-native-compressor';

import { nativeMediaProcessor } from './nativeMediaProcessor';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

function mockPlayer(status: object) {
  const player = {
    addListener: (_name: string, listener: (status: object) => void) => listener(status),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  return player;
}

it("reads an audio file's duration and releases the player", async () => {
  const player = mockPlayer({ isLoaded: true, duration: 6 });

  expect(await nativeMediaProcessor.readDurationSec('file:///a.mp3', 'audio')).toBe(6);
  expect(player.release).toHaveBeenCalled();
});

it('rejects audio that the player cannot load', async () => {
  mockPlayer({ isLoaded: false, error: 'Source error' });

  await expect(nativeMediaProcessor.readDurationSec('file:///a.mp3', 'audio')).rejects.toThrow(
    'Source error',
  );
});

function abortUnsettledCompression() {
  const abortController = new AbortController();
  jest.mocked(Video.compress).mockImplementation((_uri, options) => {
    options?.getCancellationId?.('job');
    return new Promise(() => undefined);
  });
  const options = { signal: abortController.signal, onProgress: jest.fn() };
  const compression = nativeMediaProcessor.compressVideo('file:///a.mov', options);
  abortController.abort();
  return compression;
}

it('cancels the compression when its signal aborts', async () => {
  await abortUnsettledCompression().catch(() => undefined);

  expect(Video.cancelCompression).toHaveBeenCalledWith('job');
});

it('rejects on abort although the library never settles', async () => {
  await expect(abortUnsettledCompression()).rejects.toThrow('aborted');
});

it('keeps the original video after a rejected compression, on Android only', async () => {
  jest.mocked(Video.compress).mockRejectedValue(new Error('Compression failed'));
  const options = { signal: new AbortController().signal, onProgress: jest.fn() };

  const outcome = await nativeMediaProcessor
    .compressVideo('file:///a.mov', options)
    .catch((error) => error.message);

  expect(outcome).toBe(Platform.OS === 'android' ? 'file:///a.mov' : 'Compression failed');
});

it.each(['/cache/a.jpeg', 'file:///cache/a.jpeg'])(
  'returns the thumbnail %s as a URI',
  async (path) => {
    jest.mocked(createVideoThumbnail).mockResolvedValue({ path } as never);

    expect(await nativeMediaProcessor.renderThumbnail('file:///a.mp4')).toBe(
      'file:///cache/a.jpeg',
    );
  },
);
