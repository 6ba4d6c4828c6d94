import { createContext, use } from 'react';

import type { PlatformAdapters } from '@/platform/adapters';

export const AdaptersContext = createContext<PlatformAdapters | null>(null);

export function useAdapters(): PlatformAdapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters was called outside AdaptersContext');
  return adapters;
}
