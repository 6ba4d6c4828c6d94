import type { PlatformAdapters } from '../adapters';
import { nativeFileStore } from './nativeFileStore';
import { nativeSecureStore } from './nativeSecureStore';

export function createNativeAdapters(): PlatformAdapters {
  return {
    files: nativeFileStore,
    secureStore: nativeSecureStore,
  };
}
