import type { PlatformAdapters } from '../src/platform/adapters';
import { createMemoryFileStore } from './adapters/memoryFileStore';
import { createMemorySecureStore } from './adapters/memorySecureStore';

/** Returns the adapters of an empty device. */
export function createTestAdapters(overrides: Partial<PlatformAdapters> = {}) {
  return {
    files: createMemoryFileStore(),
    secureStore: createMemorySecureStore(),
    ...overrides,
  } satisfies PlatformAdapters;
}
