import type { Schemas } from '@deskleaf/api-client';
import { eq, inArray } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { threads } from '@/database/schema/classroom';

export type Thread = Schemas['Thread'];
export type ThreadRow = typeof threads.$inferSelect;

export function listThreadRows(database: Queryable): Promise<ThreadRow[]> {
  return database.select().from(threads);
}

export async function findThreadRow(database: Queryable, id: string): Promise<ThreadRow | null> {
  const [row] = await database.select().from(threads).where(eq(threads.id, id));
  return row ?? null;
}

export async function upsertThreadRow(database: Queryable, row: ThreadRow): Promise<void> {
  await database.insert(threads).values(row).onConflictDoUpdate({ target: threads.id, set: row });
}

export async function updateThreadRow(
  database: Queryable,
  id: string,
  changes: Partial<Omit<ThreadRow, 'id'>>,
): Promise<void> {
  await database.update(threads).set(changes).where(eq(threads.id, id));
}

export async function clearStaleHomeworkFlags(database: Queryable): Promise<void> {
  await database
    .update(threads)
    .set({ isHomeworkStale: false })
    .where(eq(threads.isHomeworkStale, true));
}

/** The threads' messages must be deleted first. */
export async function deleteThreads(database: Queryable, ids: string[]): Promise<void> {
  await database.delete(threads).where(inArray(threads.id, ids));
}
