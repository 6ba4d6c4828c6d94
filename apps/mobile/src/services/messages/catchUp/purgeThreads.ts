import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { setDraftThreadTitle } from '@/database/messages/draftRepository';
import {
  deleteThreadMessages,
  listMessages,
  type Message,
} from '@/database/messages/messageRepository';
import { deleteThreads, findThreadRow } from '@/database/messages/threadRepository';
import { insertUnconfirmedMessage } from '@/database/messages/unconfirmedMessageRepository';
import { messages } from '@/database/schema/classroom';
import { preserveAnnotations } from '@/services/messages/attachments/preserveAnnotations';

// The server writes the other kinds, such as the notice that a student has left.
const SENDABLE_KINDS: Message['kind'][] = ['message', 'submission', 'return'];

interface ThreadPurge {
  userId: string;
  /** Threads that the user can no longer see. */
  removedThreadIds: string[];
  /** Threads whose history has changed, by a rejoin or a restore. It is fetched anew. */
  resetThreadIds: string[];
}

/** After a restore, this device may have the only copy of what the user sent. */
async function saveOwnContent(transaction: Queryable, userId: string, threadId: string) {
  const threadTitle = (await findThreadRow(transaction, threadId))?.data.title ?? '';
  await setDraftThreadTitle(transaction, threadId, threadTitle);
  const ownMessages = await listMessages(
    transaction,
    and(eq(messages.threadId, threadId), sql`${messages.data} ->> 'senderId' = ${userId}`),
  );
  for (const data of ownMessages) {
    if (data.removed || !SENDABLE_KINDS.includes(data.kind)) continue;
    await insertUnconfirmedMessage(transaction, { id: data.id, threadTitle, data });
  }
}

/** Deletes what the user lost access to, in the transaction that stores the new thread list. */
export async function purgeThreads(
  transaction: Queryable,
  { userId, removedThreadIds, resetThreadIds }: ThreadPurge,
): Promise<void> {
  const threadIds = [...removedThreadIds, ...resetThreadIds];
  // Before the tombstones are deleted.
  await preserveAnnotations(transaction);
  for (const threadId of threadIds) await saveOwnContent(transaction, userId, threadId);
  await deleteThreadMessages(transaction, threadIds);
  await deleteThreads(transaction, removedThreadIds);
}
