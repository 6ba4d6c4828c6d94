import { and, count, eq, isNull } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { collections, libraryItems } from '@/database/schema/library';

type CollectionRow = typeof collections.$inferSelect;
export type CollectionTab = CollectionRow['tab'];
export type Collection = Pick<CollectionRow, 'id' | 'name'> & { itemCount: number };

export function listCollections(database: Queryable, tab: CollectionTab): Promise<Collection[]> {
  return database
    .select({ id: collections.id, name: collections.name, itemCount: count(libraryItems.id) })
    .from(collections)
    .leftJoin(
      libraryItems,
      and(eq(libraryItems.collectionId, collections.id), isNull(libraryItems.deletedAt)),
    )
    .where(eq(collections.tab, tab))
    .groupBy(collections.id)
    .orderBy(collections.createdAt);
}

export async function insertCollection(database: Queryable, row: CollectionRow): Promise<void> {
  await database.insert(collections).values(row);
}

export async function renameCollection(
  database: Queryable,
  collectionId: string,
  name: string,
): Promise<void> {
  await database.update(collections).set({ name }).where(eq(collections.id, collectionId));
}

/** Leaves the collection's items uncollected. */
export async function deleteCollection(
  transaction: Queryable,
  collectionId: string,
): Promise<void> {
  // The foreign key would do the same, but its cascade does not refresh the item queries.
  await transaction
    .update(libraryItems)
    .set({ collectionId: null })
    .where(eq(libraryItems.collectionId, collectionId));
  await transaction.delete(collections).where(eq(collections.id, collectionId));
}
