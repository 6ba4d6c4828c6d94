import { isVersionError, NetworkError } from '@deskleaf/api-client';
import { useIsFetching } from '@tanstack/react-query';
import { useState } from 'react';

import type { Queryable } from '@/database/database';
import { listThreadRows } from '@/database/messages/threadRepository';
import { threads } from '@/database/schema/classroom';
import { completedSyncs } from '@/database/schema/sync';
import { hasCompletedSyncs } from '@/database/sync/completedSyncRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useClassroomSyncStatus } from '@/hooks/messages/useClassroom';

export interface SyncCompletion {
  /** The device has fetched the data, so a list that is empty here is empty on the server too. */
  isComplete: boolean;
  readError: unknown;
}

/**
 * Follows `isStored`, but turns true only while no local query runs: until it has run again, a
 * query still holds its empty list from before the sync.
 */
function useAfterLocalReads(isStored: boolean): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  const readCount = useIsFetching({ predicate: ({ meta }) => !hasSettled && !!meta?.tableNames });
  const isSettled = isStored && (hasSettled || readCount === 0);
  if (isSettled !== hasSettled) setHasSettled(isSettled);
  return isSettled;
}

export function useLibraryCompletion(): SyncCompletion {
  const { data = false, error } = useLocalQuery({
    queryKey: ['libraryCompletion'],
    tables: [completedSyncs],
    read: (database) => hasCompletedSyncs(database, ['library', 'licences']),
  });
  return { isComplete: useAfterLocalReads(data), readError: error };
}

/** A thread that the user has just joined is stored before its messages and homework. */
async function readIsClassroomStored(database: Queryable): Promise<boolean> {
  if (!(await hasCompletedSyncs(database, ['classroom']))) return false;
  const rows = await listThreadRows(database);
  return rows.every((row) => row.syncCursor !== null && !row.isHomeworkStale);
}

export function useClassroomCompletion(): SyncCompletion {
  const { data = false, error } = useLocalQuery({
    queryKey: ['classroomCompletion'],
    tables: [completedSyncs, threads],
    read: readIsClassroomStored,
  });
  // Offline or after a 426, the stored data is the best answer. Other failures leave it in doubt.
  const { error: syncError } = useClassroomSyncStatus();
  const hasFailed =
    !!syncError && !(syncError instanceof NetworkError) && !isVersionError(syncError);
  return { isComplete: useAfterLocalReads(data && !hasFailed), readError: error };
}
