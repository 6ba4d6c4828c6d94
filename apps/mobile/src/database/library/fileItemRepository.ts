import { and, count, eq, isNull, ne, sum } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { handouts, libraryItems, mediaItems, type UploadState } from '@/database/schema/library';

import { findItem, type LibraryItem } from './libraryRepository';

/** A library item whose content is a file that the user imported or recorded. */
export type FileItem = LibraryItem<'handout' | 'media'>;

const FILE_TABLES = { handout: handouts, media: mediaItems };

export async function insertFileItem(transaction: Queryable, item: FileItem): Promise<void> {
  await transaction.insert(libraryItems).values(item);
  if (item.type === 'handout') await transaction.insert(handouts).values(item);
  else await transaction.insert(mediaItems).values(item);
}

/** Also finds a deleted item. Returns `null` for a book or a notebook. */
export async function findFileItem(database: Queryable, itemId: string): Promise<FileItem | null> {
  return (await findItem(database, 'handout', itemId)) ?? findItem(database, 'media', itemId);
}

export async function setUploadState(
  database: Queryable,
  { id, type }: Pick<FileItem, 'id' | 'type'>,
  uploadState: UploadState,
): Promise<void> {
  if (type === 'handout') {
    await database.update(handouts).set({ uploadState }).where(eq(handouts.id, id));
  } else {
    const changes = { uploadState, shared: uploadState === 'synced' };
    await database.update(mediaItems).set(changes).where(eq(mediaItems.id, id));
  }
}

export async function isFileKeyInUse(database: Queryable, fileKey: string): Promise<boolean> {
  const rowCounts = await Promise.all(
    Object.values(FILE_TABLES).map((table) => database.$count(table, eq(table.fileKey, fileKey))),
  );
  return rowCounts.some((rowCount) => rowCount > 0);
}

/** Returns the size of the items that are on the server or queued for upload. */
export async function getCloudBytes(database: Queryable): Promise<number> {
  let totalBytes = 0;
  for (const table of Object.values(FILE_TABLES)) {
    const [row] = await database
      .select({ sizeBytes: sum(table.sizeBytes) })
      .from(table)
      .innerJoin(libraryItems, eq(libraryItems.id, table.id))
      .where(and(isNull(libraryItems.deletedAt), ne(table.uploadState, 'local')));
    totalBytes += Number(row?.sizeBytes ?? 0);
  }
  return totalBytes;
}

/** Counts the handouts and media items that are not deleted by upload state. */
export async function countUploadStates(database: Queryable) {
  const counts: Partial<Record<UploadState, number>> = {};
  for (const table of Object.values(FILE_TABLES)) {
    const rows = await database
      .select({ uploadState: table.uploadState, itemCount: count() })
      .from(table)
      .innerJoin(libraryItems, eq(libraryItems.id, table.id))
      .where(isNull(libraryItems.deletedAt))
      .groupBy(table.uploadState);
    for (const { uploadState, itemCount } of rows) {
      counts[uploadState] = (counts[uploadState] ?? 0) + itemCount;
    }
  }
  return counts;
}
