import type { Schemas } from '@deskleaf/api-client';
import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database, Queryable } from '@/database/database';
import { incompleteItems, syncChanges, syncState } from '@/database/schema/sync';

type SyncState = typeof syncState.$inferSelect;

export async function getSyncState(database: Queryable): Promise<SyncState> {
  const [state] = await database.select().from(syncState);
  if (state) return state;
  await database.insert(syncState).values({ id: 1 }).onConflictDoNothing();
  return getSyncState(database);
}

/** Runs `work` in a transaction whose writes are not tracked, and stores the server's `version`. */
export function runUntracked<Result>(
  database: Database,
  version: number,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    await transaction.update(syncState).set({ isTrackingPaused: true });
    const result = await work(transaction);
    await transaction.update(syncState).set({
      isTrackingPaused: false,
      knownVersion: sql`max(${syncState.knownVersion}, ${version})`,
    });
    return result;
  });
}

/** Forgets everything that the device knows about the server, and takes a new device ID. */
export async function resetSyncState(transaction: Queryable): Promise<void> {
  await transaction.delete(syncState);
  await transaction.delete(incompleteItems);
  await transaction.update(syncChanges).set({ baseVersion: 0 });
}

export async function saveLibraryCursor(
  transaction: Queryable,
  libraryCursor: number,
  annotatedItems: Schemas['AnnotatedItem'][],
): Promise<void> {
  await transaction.update(syncState).set({ libraryCursor });
  for (const { itemId, version } of annotatedItems) {
    await transaction
      .insert(incompleteItems)
      .values({ itemId, version })
      .onConflictDoUpdate({ target: incompleteItems.itemId, set: { version } });
  }
}

/** Stores the cursor of the whole annotation stream, or with `itemId` of that item's download. */
export async function saveAnnotationCursor(
  transaction: Queryable,
  cursor: number,
  itemId?: string,
): Promise<void> {
  if (itemId) {
    await transaction
      .update(incompleteItems)
      .set({ cursor })
      .where(eq(incompleteItems.itemId, itemId));
  } else {
    await transaction.update(syncState).set({ annotationCursor: cursor });
    await transaction.delete(incompleteItems).where(lte(incompleteItems.version, cursor));
  }
}

/** Returns the cursor after which annotations of the item are missing, or `null` when none are. */
export async function findItemCursor(database: Queryable, itemId: string): Promise<number | null> {
  const [item] = await database
    .select({
      version: incompleteItems.version,
      cursor: sql<number>`max(${incompleteItems.cursor}, ${syncState.annotationCursor})`,
    })
    .from(incompleteItems)
    .crossJoin(syncState)
    .where(eq(incompleteItems.itemId, itemId));
  return item && item.cursor < item.version ? item.cursor : null;
}

/** Annotations that the device has yet to fetch count as concurrent with the page's changes. */
export async function lowerPageBaseVersion(
  transaction: Queryable,
  itemId: string,
  pageId: string,
): Promise<void> {
  const baseVersion = await findItemCursor(transaction, itemId);
  if (baseVersion === null) return;
  await transaction
    .update(syncChanges)
    .set({ baseVersion })
    .where(and(eq(syncChanges.id, `${itemId}:${pageId}`), eq(syncChanges.type, 'notebookPage')));
}
