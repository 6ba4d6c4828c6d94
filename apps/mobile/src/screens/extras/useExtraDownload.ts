import { useStore } from 'zustand';

import { useAccount } from '@/hooks/common/useAccount';
import type { ExtraDownloadState } from '@/services/extras/extraDownloads';

/** Returns `undefined` until the extra's files have been inspected. */
export function useExtraDownload(extraId: string): ExtraDownloadState | undefined {
  return useStore(useAccount().extraDownloads.store, (states) => states[extraId]);
}
