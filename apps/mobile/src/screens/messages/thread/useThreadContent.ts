import type { Queryable } from '@/database/database';
import { listThreadMessages } from '@/database/messages/messageRepository';
import { findThreadRow } from '@/database/messages/threadRepository';
import { messages, threads } from '@/database/schema/classroom';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { messageHandler } from '@/services/messages/messageHandler';

async function readThreadContent(database: Queryable, threadId: string) {
  // The queue is read first, so a message that is acknowledged in between is in both lists.
  const queueEntries = await listQueueEntries(database, messageHandler, threadId);
  const row = await findThreadRow(database, threadId);
  if (!row) return null;
  return {
    thread: row.data,
    syncCursor: row.syncCursor,
    historyCursor: row.historyCursor,
    messages: await listThreadMessages(database, threadId),
    queueEntries,
  };
}

export type ThreadContent = NonNullable<Awaited<ReturnType<typeof readThreadContent>>>;

/** `data` is `null` when the user cannot see the thread. */
export function useThreadContent(threadId: string) {
  return useLocalQuery({
    queryKey: ['threadContent', threadId],
    tables: [threads, messages, sendQueueEntries],
    read: (database) => readThreadContent(database, threadId),
    // The first result positions the unread divider, so it must not come from an earlier visit.
    gcTime: 0,
  });
}
