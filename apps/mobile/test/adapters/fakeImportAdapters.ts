import type { AudioRecorder } from '@/platform/audioRecorder';
import type { FilePicker } from '@/platform/filePicker';
import type { MediaProcessor } from '@/platform/mediaProcessor';

/** A picker that the user cancels. */
export function createFakeFilePicker(): FilePicker {
  return { pickFiles: jest.fn(async () => []), releaseTemporaryFile: jest.fn() };
}

/** Every file lasts 6 seconds and is its own compressed version and thumbnail. */
export function createFakeMediaProcessor(): MediaProcessor {
  return {
    readDurationSec: async () => 6,
    compressVideo: async (uri) => uri,
    renderThumbnail: async (uri) => uri,
  };
}

/** Every recording lasts 3 seconds. Create its file with `addExternalFile('recording.m4a', …)`. */
export function createFakeAudioRecorder(): AudioRecorder {
  return {
    start: async () => ({
      getStatus: () => ({ durationSec: 3, level: 0.5, isInterrupted: false }),
      stop: async () => ({ uri: 'file:///cache/recording.m4a', extension: 'm4a', durationSec: 3 }),
    }),
  };
}
