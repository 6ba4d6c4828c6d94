import { useMemo } from 'react';

import type { ClassRoom } from '@/database/classes/classRepository';
import type { Thread } from '@/database/messages/threadRepository';
import {
  sumUnreadCounts,
  useClasses,
  useClassroomSyncStatus,
  useThreads,
} from '@/hooks/messages/useClassroom';

export interface ClassEntry {
  id: string;
  name: string;
  /** `null` for a class that the student has left, of which only the private thread remains. */
  classRoom: ClassRoom | null;
  threads: Thread[];
  unreadCount: number;
  /** Archived or left. */
  isPast: boolean;
}

function createClassEntries(classes: ClassRoom[], allThreads: Thread[]): ClassEntry[] {
  const visibleThreads = allThreads.filter((thread) => !thread.archived || thread.lastMessage);
  const namesById = new Map([
    ...classes.map(({ id, name }) => [id, name] as const),
    ...visibleThreads.map(({ classId, className }) => [classId, className] as const),
  ]);
  return [...namesById].map(([id, threadClassName]) => {
    const classRoom = classes.find((candidate) => candidate.id === id) ?? null;
    const threads = visibleThreads.filter((thread) => thread.classId === id);
    return {
      id,
      name: classRoom?.name ?? threadClassName,
      classRoom,
      threads,
      unreadCount: sumUnreadCounts(threads),
      isPast: classRoom?.archived ?? true,
    };
  });
}

/** Returns the thread's class, else the chosen class, else the first current one. */
export function selectClassEntry(
  entries: ClassEntry[],
  { classId, threadId }: { classId?: string; threadId?: string },
): ClassEntry | undefined {
  return (
    entries.find(({ threads }) => threads.some(({ id }) => id === threadId)) ??
    entries.find(({ id }) => id === classId) ??
    entries.find(({ isPast }) => !isPast)
  );
}

/** `entries` is `undefined` until it is known: only the server can confirm that there is none. */
export function useClassEntries() {
  const classes = useClasses();
  const threads = useThreads();
  const { hasSynced, error: syncError } = useClassroomSyncStatus();
  const storedEntries = useMemo(
    () => classes.data && threads.data && createClassEntries(classes.data, threads.data),
    [classes.data, threads.data],
  );
  const entries = hasSynced || storedEntries?.length ? storedEntries : undefined;
  const readError = classes.error ?? threads.error;
  const error = readError ?? (storedEntries && syncError);
  return { entries, error, isReadError: !!readError, isLoading: !entries && !error };
}
