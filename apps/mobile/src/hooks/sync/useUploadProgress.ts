import { useStore } from 'zustand';

import { useAccount } from '@/hooks/common/useAccount';

/** Returns a queue entry's uploaded fraction, 0 to 1, or `undefined` while it is not uploading. */
export function useUploadProgress(entryId: string): number | undefined {
  return useStore(useAccount().sendQueue.uploadProgress, (fractions) => fractions[entryId]);
}
