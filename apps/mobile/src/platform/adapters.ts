import type { FileStore } from './fileStore';
import type { SecureStore } from './secureStore';

/** Everything that only a device can provide. The entry point passes an implementation to `App`. */
export interface PlatformAdapters {
  files: FileStore;
  secureStore: SecureStore;
}
