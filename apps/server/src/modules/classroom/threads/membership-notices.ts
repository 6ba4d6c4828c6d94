import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/database.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { advanceThreadClock } from './thread-clock.js';
import { threads } from '../../../database/schema/threads.schema.js';

/** Writes to the student's private thread, and returns the notice's message ID. */
export async function insertMembershipNotice(
  transaction: Transaction,
  kind: 'studentLeft' | 'studentRejoined',
  { threadId, studentId }: { threadId: string; studentId: string },
): Promise<string> {
  const id = randomUUID();
  const sentAt = await advanceThreadClock(transaction, threadId, { changesMessage: true });
  await transaction
    .insert(messages)
    .values({ id, threadId, senderId: studentId, kind, text: '', sentAt, updatedAt: sentAt });
  return id;
}

/** Adds a notice to each of the threads whose newest message says that its student left. */
export async function insertRejoinNotices(
  transaction: Transaction,
  threadIds: string[],
): Promise<void> {
  const newestKind = sql`(
    select kind from messages where thread_id = threads.id order by sent_at desc limit 1
  )`;
  const rows = await transaction
    .select({ threadId: threads.id, studentId: threads.audienceId })
    .from(threads)
    .where(and(inArray(threads.id, threadIds), eq(newestKind, 'studentLeft')));
  for (const row of rows) await insertMembershipNotice(transaction, 'studentRejoined', row);
}
