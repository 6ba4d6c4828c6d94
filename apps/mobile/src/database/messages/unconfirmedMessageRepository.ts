import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { unconfirmedMessages } from '@/database/schema/messaging';

export type UnconfirmedMessage = typeof unconfirmedMessages.$inferSelect;

export async function insertUnconfirmedMessage(
  database: Queryable,
  row: Omit<UnconfirmedMessage, 'isLost'>,
): Promise<void> {
  await database.insert(unconfirmedMessages).values(row).onConflictDoNothing();
}

export async function listUnconfirmedMessageIds(database: Queryable): Promise<string[]> {
  const rows = await database.select({ id: unconfirmedMessages.id }).from(unconfirmedMessages);
  return rows.map(({ id }) => id);
}

/** Returns the messages that the server lacks, oldest first. */
export function listLostMessages(database: Queryable): Promise<UnconfirmedMessage[]> {
  return database
    .select()
    .from(unconfirmedMessages)
    .where(eq(unconfirmedMessages.isLost, true))
    .orderBy(sql`${unconfirmedMessages.data} ->> 'sentAt'`);
}

export async function markMessageLost(database: Queryable, id: string): Promise<void> {
  await database
    .update(unconfirmedMessages)
    .set({ isLost: true })
    .where(eq(unconfirmedMessages.id, id));
}

export async function deleteUnconfirmedMessage(database: Queryable, id: string): Promise<void> {
  await database.delete(unconfirmedMessages).where(eq(unconfirmedMessages.id, id));
}
