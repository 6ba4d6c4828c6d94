import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';

import type { CompressionOptions, MediaProcessor } from '@/platform/mediaProcessor';

const MAX_VIDEO_SIDE_PIXELS = 1280;
const AUDIO_LOAD_TIMEOUT_MS = 15_000;

function readAudioDurationSec(uri: string): Promise<number> {
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    const rejectLoad = (reason: string) =>
      reject(new Error(`Loading uri "${uri}" failed: ${reason}`));
    timer = setTimeout(() => rejectLoad('timeout'), AUDIO_LOAD_TIMEOUT_MS);
    player.addListener('playbackStatusUpdate', ({ error, isLoaded, duration }) => {
      if (error) rejectLoad(error);
      else if (isLoaded) resolve(duration);
    });
    if (player.isLoaded) resolve(player.duration);
  }).finally(() => {
    clearTimeout(timer);
    player.remove();
    player.release();
  });
}

function runCompression(uri: string, { signal, onProgress }: CompressionOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    let cancellationId = '';
    // Android never settles a compression that is cancelled before or after its encoding loop.
    function cancelCompression(): void {
      Video.cancelCompression(cancellationId);
      reject(new Error(`The compression of uri "${uri}" was aborted`));
    }
    signal.addEventListener('abort', cancelCompression);
    const options = {
      maxSize: MAX_VIDEO_SIDE_PIXELS,
      progressDivider: 1,
      getCancellationId: (id: string) => (cancellationId = id),
    };
    void Video.compress(uri, options, onProgress)
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', cancelCompression));
  });
}

export const nativeMediaProcessor: MediaProcessor = {
  async readDurationSec(uri, kind) {
    return kind === 'audio' ? readAudioDurationSec(uri) : (await getVideoMetaData(uri)).duration;
  },

  async compressVideo(uri, options) {
    try {
      return await runCompression(uri, options);
    } catch (error) {
      // After a failed encoding iOS returns `uri` by itself, and it rejects only an unreadable file.
      if (Platform.OS === 'android' && !options.signal.aborted) return uri;
      throw error;
    }
  },

  async renderThumbnail(uri) {
    const { path } = await createVideoThumbnail(uri);
    // Android returns a URI and iOS a bare path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
};
