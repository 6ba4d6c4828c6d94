import type { MediaProcessor } from '@deskleaf/mobile/src/platform/mediaProcessor';

const COMPRESSION_STEP_COUNT = 20;
const COMPRESSION_STEP_MS = 75;

function loadMedia(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => resolve(video);
    video.onerror = () => reject(new Error(`Decoding uri "${uri}" failed`));
    Object.assign(video, { preload: 'auto', src: uri });
  });
}

export const browserMediaProcessor: MediaProcessor = {
  readDurationSec: async (uri) => (await loadMedia(uri)).duration,

  // Reports progress as a device does, and leaves the video as it is.
  async compressVideo(uri, { signal, onProgress }) {
    for (let step = 1; step <= COMPRESSION_STEP_COUNT; step += 1) {
      await new Promise((resolve) => setTimeout(resolve, COMPRESSION_STEP_MS));
      signal.throwIfAborted();
      onProgress(step / COMPRESSION_STEP_COUNT);
    }
    return uri;
  },

  async renderThumbnail(uri) {
    const video = await loadMedia(uri);
    // A detached element has no frame to draw until a seek completes.
    await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: 0.01 }));
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: video.videoWidth, height: video.videoHeight });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },
};
