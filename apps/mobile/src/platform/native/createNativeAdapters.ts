import type { PlatformAdapters } from '../adapters';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { nativeFileStore } from './nativeFileStore';
import { nativeSecureStore } from './nativeSecureStore';
import { NativeVideoView } from './NativeVideoView';

export function createNativeAdapters(): PlatformAdapters {
  return {
    files: nativeFileStore,
    createAudioPlayer: createNativeAudioPlayer,
    VideoView: NativeVideoView,
    secureStore: nativeSecureStore,
  };
}
