import type { PlatformAdapters } from '../adapters';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { nativeFileStore } from './nativeFileStore';
import { nativePdfInspector, NativePdfPageView } from './nativePdf';
import { nativeSecureStore } from './nativeSecureStore';
import { NativeVideoView } from './NativeVideoView';

export function createNativeAdapters(): PlatformAdapters {
  return {
    files: nativeFileStore,
    createAudioPlayer: createNativeAudioPlayer,
    VideoView: NativeVideoView,
    pdfInspector: nativePdfInspector,
    PdfPageView: NativePdfPageView,
    secureStore: nativeSecureStore,
  };
}
