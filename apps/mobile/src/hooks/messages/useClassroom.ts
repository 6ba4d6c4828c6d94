import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listClasses } from '@/database/classes/classRepository';
import { findThreadRow, listThreadRows } from '@/database/messages/threadRepository';
import { classes, threads } from '@/database/schema/classroom';
import { useAccount } from '@/hooks/common/useAccount';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';

/** Every class by name, archived ones included. */
export function useClasses() {
  return useLocalQuery({ queryKey: ['classes'], tables: [classes], read: listClasses });
}

/** True only once the server has confirmed it. */
export function useHasNoClass(): boolean {
  // `useClasses` can still hold its empty list from before the sync that stored the classes.
  const { data = false } = useLocalQuery({
    queryKey: ['hasNoClass'],
    tables: [classes],
    read: async (database) => (await listClasses(database)).length === 0,
    enabled: useClassroomSyncStatus().hasSynced,
  });
  return data;
}

/** Returns `undefined` while loading, and `null` when the user is not in the class. */
export function useClass(classId: string | undefined) {
  const { data } = useClasses();
  return data && (data.find(({ id }) => id === classId) ?? null);
}

export function useThreads() {
  return useLocalQuery({
    queryKey: ['threads'],
    tables: [threads],
    read: async (database) => (await listThreadRows(database)).map((row) => row.data),
  });
}

/** `data` is `null` when the user cannot see the thread. */
export function useThread(threadId: string) {
  return useLocalQuery({
    queryKey: ['thread', threadId],
    tables: [threads],
    read: async (database) => (await findThreadRow(database, threadId))?.data ?? null,
  });
}

export function sumUnreadCounts(items: { unreadCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.unreadCount, 0);
}

export function useUnreadCount(): number {
  const { data } = useThreads();
  return useMemo(() => sumUnreadCounts(data ?? []), [data]);
}

export function useClassroomSyncStatus() {
  return useStore(useAccount().classroomSync.status);
}
