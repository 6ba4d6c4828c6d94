import type { PlatformAdapters } from '@deskleaf/mobile/src/platform/adapters';

import { createMemoryNotifications } from '../../../apps/mobile/test/adapters/memoryNotifications';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { browserAudioRecorder } from './browserAudioRecorder';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserMediaProcessor } from './browserMediaProcessor';
import { browserPdfInspector, BrowserPdfPageView } from './browserPdf';
import { BrowserGameView } from './BrowserGameView';
import { browserPhotos } from './browserPhotos';
import { createBrowserPrintFontLoader } from './browserPrintFonts';
import { browserSecureStore } from './browserSecureStore';
import { shareBrowserFile } from './browserSharing';
import { browserSqlite } from './browserSqlite';
import { browserSpeech } from './browserSpeech';
import { BrowserVideoView } from './BrowserVideoView';
import { SimulatedQrScannerView } from './SimulatedQrScannerView';

export function createPreviewAdapters(): PlatformAdapters {
  return {
    files: browserFileStore,
    sqlite: browserSqlite,
    createAudioPlayer: createBrowserAudioPlayer,
    VideoView: BrowserVideoView,
    speech: browserSpeech,
    pdfInspector: browserPdfInspector,
    PdfPageView: BrowserPdfPageView,
    GameView: BrowserGameView,
    audioRecorder: browserAudioRecorder,
    filePicker: browserFilePicker,
    photos: browserPhotos,
    notifications: createMemoryNotifications(),
    mediaProcessor: browserMediaProcessor,
    QrScannerView: SimulatedQrScannerView,
    secureStore: browserSecureStore,
    loadPrintFonts: createBrowserPrintFontLoader(),
    shareFile: shareBrowserFile,
    deviceName: 'Browser preview',
  };
}
