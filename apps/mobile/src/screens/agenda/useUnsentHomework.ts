import type { Queryable } from '../../database/database';
import { threads } from '../../database/schema/classroom';
import { sendQueueEntries } from '../../database/schema/sendQueue';
import { listQueueEntries } from '../../database/sendQueueRepository';
import { listThreadRows, type Thread } from '../../database/threadRepository';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { messageHandler } from '../../services/messages/messageHandler';

/** Homework in the send queue. `id` is also the ID of its message once the server accepts it. */
export interface UnsentHomework {
  id: string;
  /** The due date. */
  date: string;
  title: string;
  thread: Thread;
  isRefused: boolean;
}

async function listUnsentHomework(database: Queryable): Promise<UnsentHomework[]> {
  const queueEntries = await listQueueEntries(database, messageHandler);
  const threadRows = await listThreadRows(database);
  return queueEntries.flatMap(({ id, failure, payload }) => {
    const { homework } = payload;
    const thread = threadRows.find((row) => row.id === payload.thread.id)?.data;
    if (!homework || !thread) return [];
    return { id, date: homework.dueDate, title: homework.title, thread, isRefused: !!failure };
  });
}

export function useUnsentHomework(): UnsentHomework[] {
  const { data = [] } = useLocalQuery({
    queryKey: ['unsentHomework'],
    tables: [threads, sendQueueEntries],
    read: listUnsentHomework,
  });
  return data;
}
