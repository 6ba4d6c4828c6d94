import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../../database/database.js';
import { threads } from '../../../database/schema/threads.schema.js';

/** The next value of threads.clock_at: strictly increasing, even if the system clock steps back. */
export const NEXT_CLOCK_SQL = `greatest(statement_timestamp(), clock_at + interval '1 millisecond')`;

/**
 * Locks the thread until the transaction ends and returns a new timestamp, so that timestamps
 * follow commit order. `changesMessage` announces the change to every member's catch-up.
 */
export async function advanceThreadClock(
  transaction: Transaction,
  threadId: string,
  { changesMessage = false } = {},
): Promise<Date> {
  const nextClock = sql.raw(NEXT_CLOCK_SQL);
  const [thread] = await transaction
    .update(threads)
    .set({ clockAt: nextClock, updatedAt: changesMessage ? nextClock : undefined })
    .where(eq(threads.id, threadId))
    .returning({ clockAt: threads.clockAt });
  if (!thread) throw new Error(`threadId ${threadId} does not exist`);
  return thread.clockAt;
}
