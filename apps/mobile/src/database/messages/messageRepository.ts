import type { Schemas } from '@deskleaf/api-client';
import { and, asc, desc, eq, gt, gte, inArray, lte, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { messages } from '@/database/schema/classroom';
import { isUnread } from '@/utils/messages/unreadMessages';

import { findThreadRow, updateThreadRow, type ThreadRow } from './threadRepository';

export type Message = Schemas['Message'];

/** Returns the messages that match `condition`, oldest first. */
export async function listMessages(
  database: Queryable,
  condition: SQL | undefined,
): Promise<Message[]> {
  const rows = await database
    .select({ data: messages.data })
    .from(messages)
    .where(condition)
    .orderBy(asc(messages.sentAt));
  return rows.map((row) => row.data);
}

export async function findMessage(database: Queryable, id: string): Promise<Message | null> {
  const [message] = await listMessages(database, eq(messages.id, id));
  return message ?? null;
}

/**
 * Returns a thread's history without gaps, oldest first. Older messages that arrived through the
 * agenda or as homework are left out until the history reaches them.
 */
export async function listThreadMessages(database: Queryable, threadId: string) {
  const historyCursor = (await findThreadRow(database, threadId))?.historyCursor ?? '';
  return listMessages(
    database,
    and(eq(messages.threadId, threadId), gte(messages.sentAt, historyCursor)),
  );
}

/** Returns the `sentAt` of the newest message before which the device has no gap. */
export async function findNewestSyncedSentAt(
  database: Queryable,
  { id, syncCursor }: ThreadRow,
): Promise<string | null> {
  const [row] = await database
    .select({ sentAt: messages.sentAt })
    .from(messages)
    .where(and(eq(messages.threadId, id), lte(messages.sentAt, syncCursor ?? '')))
    .orderBy(desc(messages.sentAt))
    .limit(1);
  return row?.sentAt ?? null;
}

export async function countUnreadMessages(
  database: Queryable,
  { threadId, readAt, userId }: { threadId: string; readAt: string; userId: string },
): Promise<number> {
  const newerMessages = await listMessages(
    database,
    and(eq(messages.threadId, threadId), gt(messages.sentAt, readAt)),
  );
  const joinedAt = (await findThreadRow(database, threadId))?.data.joinedAt ?? '';
  return newerMessages.filter((message) => isUnread(message, { readAt, joinedAt }, userId)).length;
}

export async function renameSender(
  database: Queryable,
  senderId: string,
  senderName: string,
): Promise<void> {
  const { data } = messages;
  await database
    .update(messages)
    .set({ data: sql`json_set(${data}, '$.senderName', ${senderName})` })
    .where(sql`${data} ->> 'senderId' = ${senderId} and ${data} ->> 'senderName' <> ${senderName}`);
}

export function createMessagePreview(message: Message): Schemas['MessagePreview'] {
  const { id, kind, senderId, senderName, text, sentAt, removed } = message;
  const homeworkTitle = message.homework?.title ?? null;
  const attachmentTitle = message.attachments[0]?.title ?? null;
  return { id, kind, senderId, senderName, text, sentAt, removed, homeworkTitle, attachmentTitle };
}

async function upsertThreadMessages(transaction: Queryable, items: Message[]): Promise<void> {
  const rows = items.map((data) => {
    const { id, threadId, sentAt, changedAt } = data;
    const dueDate = data.removed ? null : (data.homework?.dueDate ?? null);
    const submissionHomeworkId = data.removed ? null : (data.submission?.homeworkId ?? null);
    return { id, threadId, sentAt, changedAt, dueDate, submissionHomeworkId, data };
  });
  await transaction
    .insert(messages)
    .values(rows)
    .onConflictDoUpdate({
      target: messages.id,
      set: {
        changedAt: sql`excluded.changed_at`,
        dueDate: sql`excluded.due_date`,
        submissionHomeworkId: sql`excluded.submission_homework_id`,
        data: sql`excluded.data`,
      },
      setWhere: sql`excluded.changed_at >= ${messages.changedAt}`,
    });
}

/**
 * Stores messages from any response, and moves no cursor. A newer stored version wins, and a
 * message whose thread has been purged is dropped.
 */
export async function upsertMessages(transaction: Queryable, items: Message[]): Promise<void> {
  for (const threadId of new Set(items.map((message) => message.threadId))) {
    const thread = (await findThreadRow(transaction, threadId))?.data;
    if (!thread) continue;
    const threadMessages = items.filter((message) => message.threadId === threadId);
    await upsertThreadMessages(transaction, threadMessages);
    const newest = threadMessages
      .filter(({ removed, sentAt }) => !removed && sentAt > thread.updatedAt)
      .at(-1);
    if (newest && newest.sentAt > (thread.lastMessage?.sentAt ?? '')) {
      const data = { ...thread, lastMessage: createMessagePreview(newest) };
      await updateThreadRow(transaction, threadId, { data });
    }
  }
}

export async function deleteThreadMessages(database: Queryable, threadIds: string[]) {
  await database.delete(messages).where(inArray(messages.threadId, threadIds));
}
