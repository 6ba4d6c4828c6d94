import { createAudioPlayer } from 'expo-audio';
import { createVideoThumbnail, getVideoMetaData, Video } from 'react-native-compressor';

import type { MediaProcessor } from '../mediaProcessor';

const MAX_VIDEO_SIDE_PIXELS = 1280;
const AUDIO_LOAD_TIMEOUT_MS = 15_000;

function readAudioDurationSec(uri: string): Promise<number> {
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<number>((resolve, reject) => {
    const fail = (reason: string) => reject(new Error(`Loading uri "${uri}" failed: ${reason}`));
    timer = setTimeout(() => fail('timeout'), AUDIO_LOAD_TIMEOUT_MS);
    player.addListener('playbackStatusUpdate', ({ error, isLoaded, duration }) => {
      if (error) fail(error);
      else if (isLoaded) resolve(duration);
    });
    if (player.isLoaded) resolve(player.duration);
  }).finally(() => {
    clearTimeout(timer);
    player.remove();
    player.release();
  });
}

export const nativeMediaProcessor: MediaProcessor = {
  async readDurationSec(uri, kind) {
    return kind === 'audio' ? readAudioDurationSec(uri) : (await getVideoMetaData(uri)).duration;
  },

  async compressVideo(uri, { signal, onProgress }) {
    let cancellationId = '';
    const cancelCompression = () => Video.cancelCompression(cancellationId);
    signal.addEventListener('abort', cancelCompression);
    const options = {
      maxSize: MAX_VIDEO_SIDE_PIXELS,
      progressDivider: 1,
      getCancellationId: (id: string) => (cancellationId = id),
    };
    try {
      return await Video.compress(uri, options, onProgress);
    } finally {
      signal.removeEventListener('abort', cancelCompression);
    }
  },

  async renderThumbnail(uri) {
    const { path } = await createVideoThumbnail(uri);
    // Android returns a URI and iOS a bare path.
    return path.startsWith('file://') ? path : `file://${path}`;
  },
};
