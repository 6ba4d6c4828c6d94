import { useQuery } from '@tanstack/react-query';

import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { downloadMissingTexts } from '@/services/reader/readingSupport/missingTexts';

/** Succeeds once the device has every text that a search covers. It runs again on reconnect. */
export function useTextDownload(itemId: string | undefined) {
  const account = useAccount();
  return useQuery({
    queryKey: ['textDownload', itemId, useIsOnline()],
    queryFn: () => downloadMissingTexts(account, itemId).then(() => true),
    gcTime: 0,
  });
}
