import type { Queryable } from '@/database/database';
import { countUnreadMessages } from '@/database/messages/messageRepository';
import {
  listThreadRows,
  upsertThreadRow,
  type Thread,
  type ThreadRow,
} from '@/database/messages/threadRepository';

import { purgeThreads } from './purgeThreads';

function createThreadRow(data: Thread): ThreadRow {
  // An empty thread has no page to fetch.
  const syncCursor = data.lastMessage ? null : data.updatedAt;
  return { id: data.id, data, syncCursor, historyCursor: null, isHomeworkStale: true };
}

/** Keeps a read cursor that is still waiting in the send queue. */
async function mergeReadState(
  transaction: Queryable,
  userId: string,
  { readAt }: Thread,
  fetched: Thread,
): Promise<Thread> {
  if (readAt === null || readAt <= (fetched.readAt ?? '')) return fetched;
  const unreadCount = await countUnreadMessages(transaction, {
    threadId: fetched.id,
    readAt,
    userId,
  });
  // The newest message counts before it is stored, so the thread never looks read by mistake.
  const { lastMessage } = fetched;
  const isNewestUnread =
    !!lastMessage &&
    !lastMessage.removed &&
    lastMessage.sentAt > readAt &&
    lastMessage.senderId !== userId;
  return { ...fetched, readAt, unreadCount: Math.max(unreadCount, Number(isNewestUnread)) };
}

async function mergeThread(
  transaction: Queryable,
  userId: string,
  stored: ThreadRow,
  fetched: Thread,
): Promise<void> {
  const data = await mergeReadState(transaction, userId, stored.data, fetched);
  // Each event refetches every thread, and most of them are unchanged.
  if (JSON.stringify(data) === JSON.stringify(stored.data)) return;
  await upsertThreadRow(transaction, { ...stored, data });
}

/** Makes the stored threads match the server's complete list. */
export async function replaceThreads(
  transaction: Queryable,
  userId: string,
  fetchedThreads: Thread[],
): Promise<void> {
  const storedRows = new Map((await listThreadRows(transaction)).map((row) => [row.id, row]));
  const fetchedIds = new Set(fetchedThreads.map(({ id }) => id));
  const removedThreadIds = [...storedRows.keys()].filter((id) => !fetchedIds.has(id));
  const resetThreadIds = fetchedThreads
    .filter(({ id, joinedAt }) => (storedRows.get(id)?.data.joinedAt ?? joinedAt) !== joinedAt)
    .map(({ id }) => id);
  if (removedThreadIds.length + resetThreadIds.length > 0)
    await purgeThreads(transaction, { userId, removedThreadIds, resetThreadIds });

  for (const thread of fetchedThreads) {
    const stored = storedRows.get(thread.id);
    if (stored?.data.joinedAt === thread.joinedAt)
      await mergeThread(transaction, userId, stored, thread);
    else await upsertThreadRow(transaction, createThreadRow(thread));
  }
}
