import type { Queryable } from '@/database/database';
import { completedSyncs, type SyncScope } from '@/database/schema/sync';

export async function hasCompletedSyncs(
  database: Queryable,
  scopes: readonly SyncScope[],
): Promise<boolean> {
  const rows = await database.select().from(completedSyncs);
  return scopes.every((scope) => rows.some((row) => row.scope === scope));
}

/** Writes only the first time, so that a poll reruns no query. */
export async function markSyncsCompleted(
  database: Queryable,
  scopes: readonly SyncScope[],
): Promise<void> {
  if (await hasCompletedSyncs(database, scopes)) return;
  await database
    .insert(completedSyncs)
    .values(scopes.map((scope) => ({ scope })))
    .onConflictDoNothing();
}
