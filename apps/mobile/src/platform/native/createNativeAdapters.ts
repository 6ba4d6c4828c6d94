import type { PlatformAdapters } from '../adapters';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { nativeFileStore } from './nativeFileStore';
import { nativePdfInspector, NativePdfPageView } from './nativePdf';
import { NativeGameView } from './NativeGameView';
import { nativeSecureStore } from './nativeSecureStore';
import { NativeVideoView } from './NativeVideoView';

export function createNativeAdapters(): PlatformAdapters {
  return {
    files: nativeFileStore,
    createAudioPlayer: createNativeAudioPlayer,
    VideoView: NativeVideoView,
    pdfInspector: nativePdfInspector,
    PdfPageView: NativePdfPageView,
    GameView: NativeGameView,
    secureStore: nativeSecureStore,
  };
}
