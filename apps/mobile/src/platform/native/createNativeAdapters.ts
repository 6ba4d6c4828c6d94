import { modelName } from 'expo-device';

import type { PlatformAdapters } from '@/platform/adapters';

import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { nativeAudioRecorder } from './nativeAudioRecorder';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStore } from './nativeFileStore';
import { NativeGameView } from './NativeGameView';
import { nativeMediaProcessor } from './nativeMediaProcessor';
import { createNativeNotifications } from './nativeNotifications';
import { nativePdfInspector, NativePdfPageView } from './nativePdf';
import { nativePhotos } from './nativePhotos';
import { loadNativePrintFonts } from './nativePrintFonts';
import { NativeQrScannerView } from './NativeQrScannerView';
import { nativeSecureStore } from './nativeSecureStore';
import { shareNativeFile } from './nativeSharing';
import { nativeSpeech } from './nativeSpeech';
import { nativeSqlite } from './nativeSqlite';
import { NativeVideoView } from './NativeVideoView';

export function createNativeAdapters(): PlatformAdapters {
  return {
    files: nativeFileStore,
    sqlite: nativeSqlite,
    createAudioPlayer: createNativeAudioPlayer,
    VideoView: NativeVideoView,
    speech: nativeSpeech,
    pdfInspector: nativePdfInspector,
    PdfPageView: NativePdfPageView,
    GameView: NativeGameView,
    audioRecorder: nativeAudioRecorder,
    filePicker: nativeFilePicker,
    photos: nativePhotos,
    notifications: createNativeNotifications(),
    mediaProcessor: nativeMediaProcessor,
    QrScannerView: NativeQrScannerView,
    secureStore: nativeSecureStore,
    loadPrintFonts: loadNativePrintFonts,
    shareFile: shareNativeFile,
    deviceName: modelName ?? '',
  };
}
