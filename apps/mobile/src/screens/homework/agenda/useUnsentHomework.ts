import type { Queryable } from '@/database/database';
import { listThreadRows, type Thread } from '@/database/messages/threadRepository';
import { threads } from '@/database/schema/classroom';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useToday } from '@/hooks/common/useToday';
import { DUE_SOON_DAY_COUNT, useOpenHomework } from '@/hooks/homework/useAgenda';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { messageHandler } from '@/services/messages/messageHandler';
import { addDays } from '@/utils/common/calendarDates';
import { compareIsoDates } from '@/utils/common/compare';

/** Homework in the send queue. `id` is also the ID of its message once the server accepts it. */
export interface UnsentHomework {
  id: string;
  /** The due date. */
  date: string;
  title: string;
  thread: Thread;
  isRejected: boolean;
}

export type ListedEntry = AgendaEntry | UnsentHomework;

export function getEntryId(entry: ListedEntry): string {
  return 'message' in entry ? entry.message.id : entry.id;
}

async function listUnsentHomework(database: Queryable): Promise<UnsentHomework[]> {
  const queueEntries = await listQueueEntries(database, messageHandler);
  const threadRows = await listThreadRows(database);
  return queueEntries.flatMap(({ id, failure, payload }) => {
    const { homework } = payload;
    const thread = threadRows.find((row) => row.id === payload.thread.id)?.data;
    if (!homework || !thread) return [];
    return { id, date: homework.dueDate, title: homework.title, thread, isRejected: !!failure };
  });
}

/** Returns the queued homework that is not among `sentEntries`. */
export function useUnsentHomework(sentEntries: AgendaEntry[]): UnsentHomework[] {
  const { data = [] } = useLocalQuery({
    queryKey: ['unsentHomework'],
    tables: [threads, sendQueueEntries],
    read: listUnsentHomework,
  });
  // The two queries refresh separately, so homework that was just accepted can be in both.
  return data.filter(({ id }) => !sentEntries.some(({ message }) => message.id === id));
}

/** The unfinished homework of the next seven days, sent or queued, by due date. */
export function useDueSoonEntries(): ListedEntry[] {
  const today = useToday();
  const endDate = addDays(today, DUE_SOON_DAY_COUNT);
  const { dueSoon } = useOpenHomework();
  const unsent = useUnsentHomework(dueSoon).filter(({ date }) => date >= today && date <= endDate);
  return [...dueSoon, ...unsent].sort((first, second) => compareIsoDates(first.date, second.date));
}
