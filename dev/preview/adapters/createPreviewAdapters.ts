import type { PlatformAdapters } from '@deskleaf/mobile/src/platform/adapters';

import { browserFileStore } from './browserFileStore';
import { browserSecureStore } from './browserSecureStore';

export function createPreviewAdapters(): PlatformAdapters {
  return {
    files: browserFileStore,
    secureStore: browserSecureStore,
  };
}
