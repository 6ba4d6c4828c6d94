import { LIMITS } from '@deskleaf/api-client';
import { and, eq, gt, inArray, lt, ne, notInArray } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { handouts, libraryItems, mediaItems, PURGE_REQUESTED } from '@/database/schema/library';
import { purgedFiles, syncChanges } from '@/database/schema/sync';

import { findFileItem } from './fileItemRepository';
import { updateItem } from './libraryRepository';

export const DAY_MS = 24 * 60 * 60 * 1000;
export const RETENTION_MS = LIMITS.deletedItemRetentionDays * DAY_MS;

const isInRecentlyDeleted = gt(libraryItems.deletedAt, PURGE_REQUESTED);

/** Lists the file of a handout or media item for removal. */
export async function recordPurgedFile(transaction: Queryable, itemId: string): Promise<void> {
  const item = await findFileItem(transaction, itemId);
  if (!item) return;
  const extension = item.type === 'handout' ? 'pdf' : item.extension;
  await transaction
    .insert(purgedFiles)
    .values({ itemId, fileKey: item.fileKey, extension })
    .onConflictDoNothing();
}

export function listPurgedFiles(database: Queryable) {
  return database.select().from(purgedFiles);
}

export async function deletePurgedFile(database: Queryable, itemId: string): Promise<void> {
  await database.delete(purgedFiles).where(eq(purgedFiles.itemId, itemId));
}

/** Permanently deletes an item, unless it has left Recently deleted in the meantime. */
export async function requestPurge(transaction: Queryable, itemId: string): Promise<void> {
  const condition = and(eq(libraryItems.id, itemId), isInRecentlyDeleted);
  if ((await transaction.$count(libraryItems, condition)) === 0) return;
  await updateItem(transaction, itemId, { deletedAt: PURGE_REQUESTED });
  await recordPurgedFile(transaction, itemId);
}

/** Replaces the device clock's deletion time of items that the server does not store. */
export async function setDeletionTime(
  database: Queryable,
  itemIds: string[],
  serverTime: number,
): Promise<void> {
  if (itemIds.length === 0) return;
  await database
    .update(libraryItems)
    .set({ deletedAt: serverTime })
    .where(and(inArray(libraryItems.id, itemIds), isInRecentlyDeleted));
}

/** Returns the expired items that were never uploaded. The server purges all others itself. */
export async function listExpiredLocalItemIds(
  database: Queryable,
  serverTime: number,
): Promise<string[]> {
  // An item with a pending change still has the device clock's deletion time.
  const changedIds = database
    .select({ id: syncChanges.id })
    .from(syncChanges)
    .where(eq(syncChanges.type, 'item'));
  const isExpired = and(
    isInRecentlyDeleted,
    lt(libraryItems.deletedAt, serverTime - RETENTION_MS),
    notInArray(libraryItems.id, changedIds),
  );
  const rowLists = await Promise.all(
    [handouts, mediaItems].map((table) =>
      database
        .select({ id: table.id })
        .from(table)
        .innerJoin(libraryItems, eq(libraryItems.id, table.id))
        .where(and(ne(table.uploadState, 'synced'), isExpired)),
    ),
  );
  return rowLists.flat().map(({ id }) => id);
}
