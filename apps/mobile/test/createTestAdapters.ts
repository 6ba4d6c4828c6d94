import type { PlatformAdapters } from '@/platform/adapters';
import { nativeSqlite } from '@/platform/native/nativeSqlite';
import { FakeGameView } from './adapters/FakeGameView';
import {
  createFakeAudioRecorder,
  createFakeFilePicker,
  createFakeMediaProcessor,
} from './adapters/fakeImportAdapters';
import { createFakeAudioPlayerFactory, FakeVideoView } from './adapters/fakeMediaPlayers';
import { createFakePdfInspector, FakePdfPageView } from './adapters/fakePdf';
import { createFakePhotos } from './adapters/fakePhotos';
import { createFakeSpeech } from './adapters/fakeSpeech';
import { createMemoryFileStore } from './adapters/memoryFileStore';
import { createMemoryNotifications } from './adapters/memoryNotifications';
import { createMemorySecureStore } from './adapters/memorySecureStore';
import { loadTestPrintFonts } from './adapters/testPrintFonts';
import { FakeQrScannerView } from './adapters/FakeQrScannerView';

/** Returns the adapters of an empty device. */
export function createTestAdapters(overrides: Partial<PlatformAdapters> = {}) {
  return {
    files: createMemoryFileStore(),
    sqlite: nativeSqlite,
    createAudioPlayer: createFakeAudioPlayerFactory(),
    VideoView: FakeVideoView,
    speech: createFakeSpeech(),
    pdfInspector: createFakePdfInspector(),
    PdfPageView: FakePdfPageView,
    GameView: FakeGameView,
    audioRecorder: createFakeAudioRecorder(),
    filePicker: createFakeFilePicker(),
    photos: createFakePhotos(),
    notifications: createMemoryNotifications(),
    mediaProcessor: createFakeMediaProcessor(),
    QrScannerView: FakeQrScannerView,
    secureStore: createMemorySecureStore(),
    loadPrintFonts: loadTestPrintFonts,
    shareFile: jest.fn(async () => undefined),
    deviceName: 'Test tablet',
    ...overrides,
  } satisfies PlatformAdapters;
}
