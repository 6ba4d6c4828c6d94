import type { PlatformAdapters } from '../src/platform/adapters';
import { createFakeAudioPlayerFactory, FakeVideoView } from './adapters/fakeMediaPlayers';
import { createMemoryFileStore } from './adapters/memoryFileStore';
import { createMemorySecureStore } from './adapters/memorySecureStore';

/** Returns the adapters of an empty device. */
export function createTestAdapters(overrides: Partial<PlatformAdapters> = {}) {
  return {
    files: createMemoryFileStore(),
    createAudioPlayer: createFakeAudioPlayerFactory(),
    VideoView: FakeVideoView,
    secureStore: createMemorySecureStore(),
    ...overrides,
  } satisfies PlatformAdapters;
}
