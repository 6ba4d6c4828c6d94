import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount, useIsOnline } from '@/hooks/common/useAccount';

// A stalled network must not keep a student from submitting what is on this device.
const REFRESH_TIMEOUT_MS = 6000;

/** `unavailable` means that another device may hold annotations that this one lacks. */
export type RefreshStatus = 'pending' | 'current' | 'unavailable';

/** Fetches the items' annotations from the user's other devices, once `itemIds` is known. */
export function useAnnotationRefresh(itemIds: string[] | undefined): RefreshStatus {
  const { librarySync } = useAccount();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const { isSuccess, isError } = useQuery({
    queryKey: ['annotationRefresh', itemIds],
    queryFn: () => librarySync.refreshAnnotations(itemIds ?? []).then(() => true),
    enabled: isOnline && !!itemIds,
    retry: false,
    gcTime: 0,
  });

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), REFRESH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isSuccess) return 'current';
  return isOnline && !isError && !hasTimedOut ? 'pending' : 'unavailable';
}
