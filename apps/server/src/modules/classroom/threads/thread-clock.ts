import { eq, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/database.js';
import type { ColumnsOf } from '../../../database/fragments.sql.js';
import { threads } from '../../../database/schema/threads.schema.js';

/** The next value of threads.clock_at: strictly increasing, even if the system clock steps back. */
export function getNextClock(thread: ColumnsOf<typeof threads, 'clockAt'>): SQL<Date> {
  return sql`greatest(statement_timestamp(), ${thread.clockAt} + interval '1 millisecond')`;
}

/**
 * Locks the thread until the transaction ends and returns a new timestamp, so that timestamps
 * follow commit order. `changesMessage` announces the change to every member's catch-up.
 */
export async function advanceThreadClock(
  transaction: Transaction,
  threadId: string,
  { changesMessage = false } = {},
): Promise<Date> {
  const nextClock = getNextClock(threads);
  const [thread] = await transaction
    .update(threads)
    .set({ clockAt: nextClock, updatedAt: changesMessage ? nextClock : undefined })
    .where(eq(threads.id, threadId))
    .returning({ clockAt: threads.clockAt });
  if (!thread) throw new Error(`threadId ${threadId} does not exist`);
  return thread.clockAt;
}
