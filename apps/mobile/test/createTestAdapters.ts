import type { PlatformAdapters } from '../src/platform/adapters';
import { FakeGameView } from './adapters/FakeGameView';
import { createFakeAudioPlayerFactory, FakeVideoView } from './adapters/fakeMediaPlayers';
import { createFakePdfInspector, FakePdfPageView } from './adapters/fakePdf';
import { createMemoryFileStore } from './adapters/memoryFileStore';
import { createMemorySecureStore } from './adapters/memorySecureStore';

/** Returns the adapters of an empty device. */
export function createTestAdapters(overrides: Partial<PlatformAdapters> = {}) {
  return {
    files: createMemoryFileStore(),
    createAudioPlayer: createFakeAudioPlayerFactory(),
    VideoView: FakeVideoView,
    pdfInspector: createFakePdfInspector(),
    PdfPageView: FakePdfPageView,
    GameView: FakeGameView,
    secureStore: createMemorySecureStore(),
    ...overrides,
  } satisfies PlatformAdapters;
}
