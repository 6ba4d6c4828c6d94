import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { drafts, type Draft } from '@/database/schema/messaging';

export async function getDraftsByThreadId(database: Queryable): Promise<Record<string, Draft>> {
  const rows = await database.select().from(drafts);
  return Object.fromEntries(rows.map(({ threadId, data }) => [threadId, data]));
}

/** Stores a thread's draft, or deletes it when `data` is `undefined`. */
export async function saveDraft(database: Queryable, threadId: string, data: Draft | undefined) {
  if (!data) {
    await database.delete(drafts).where(eq(drafts.threadId, threadId));
    return;
  }
  await database
    .insert(drafts)
    .values({ threadId, data })
    .onConflictDoUpdate({ target: drafts.threadId, set: { data } });
}

export type DraftRow = typeof drafts.$inferSelect;

export function listDraftRows(database: Queryable): Promise<DraftRow[]> {
  return database.select().from(drafts);
}

export async function setDraftThreadTitle(
  database: Queryable,
  threadId: string,
  threadTitle: string,
) {
  await database.update(drafts).set({ threadTitle }).where(eq(drafts.threadId, threadId));
}
