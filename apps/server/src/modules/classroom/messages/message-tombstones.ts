import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/database.js';
import { homework } from '../../../database/schema/homework.schema.js';
import { advanceThreadClock } from '../threads/thread-clock.js';
import { attachments, messages } from '../../../database/schema/messages.schema.js';

/**
 * Marks the thread's messages that match `condition` removed and applies `assignments` to them.
 * Each gets its own new updatedAt, which catch-up pages by. Returns their IDs.
 */
export async function writeTombstones(
  transaction: Transaction,
  threadId: string,
  condition: SQL,
  assignments: SQL,
): Promise<string[]> {
  const startAt = await advanceThreadClock(transaction, threadId);
  const { rows } = await transaction.execute<{ id: string }>(sql`
    with changed as (
      update messages set removed = true, updated_at = numbered.changed_at, ${assignments}
      from (
        select id,
          ${startAt}::timestamptz + row_number() over () * interval '1 millisecond' as changed_at
        from messages where ${and(eq(messages.threadId, threadId), condition)}
      ) numbered
      where messages.id = numbered.id
      returning messages.id, numbered.changed_at
    ), thread as (
      update threads set clock_at = newest.changed_at, updated_at = newest.changed_at
      from (select max(changed_at) as changed_at from changed) newest
      where id = ${threadId} and newest.changed_at is not null
    )
    select id from changed`);
  return rows.map(({ id }) => id);
}

/** Sorted, so that concurrent transactions lock the threads in the same order. */
export async function findThreadIds(
  executor: Pick<Transaction, 'selectDistinct'>,
  messageCondition: SQL,
): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ threadId: messages.threadId })
    .from(messages)
    .where(messageCondition)
    .orderBy(messages.threadId);
  return rows.map(({ threadId }) => threadId);
}

/** Leaves tombstones that have no content, even for the teacher. */
export async function eraseMessages(
  transaction: Transaction,
  threadId: string,
  condition: SQL,
): Promise<void> {
  const assignments = sql`text = '', purge_at = null, retained_sender_name = null`;
  const messageIds = await writeTombstones(transaction, threadId, condition, assignments);
  // One array parameter, because a statement takes at most 65,535.
  const erasedIds = sql`(select unnest(${sql.param(messageIds)}::uuid[]))`;
  await transaction.delete(attachments).where(inArray(attachments.messageId, erasedIds));
  await transaction
    .update(homework)
    .set({ title: '', steps: [] })
    .where(inArray(homework.messageId, erasedIds));
}
