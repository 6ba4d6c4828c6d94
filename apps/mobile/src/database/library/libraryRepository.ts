import { and, count, desc, eq, getTableColumns, isNull, ne, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations, annotationTombstones } from '@/database/schema/annotations';
import {
  bookContents,
  books,
  handouts,
  libraryItems,
  mediaItems,
  notebookPages,
  notebooks,
  PURGE_REQUESTED,
  readingPositions,
  type LibraryItemType,
} from '@/database/schema/library';
import { bookmarks, pageTexts } from '@/database/schema/study';

import { excludeDeletedPages, getNearestPageIndex, listPagesByNotebook } from './pageOrder';

const DETAIL_TABLES = { book: books, notebook: notebooks, handout: handouts, media: mediaItems };

/** Every table that a `LibraryItem` is read from, for `useLocalQuery`. */
export const LIBRARY_TABLES = [
  libraryItems,
  readingPositions,
  bookContents,
  notebookPages,
  ...Object.values(DETAIL_TABLES),
];

type ItemsByType = {
  [Type in LibraryItemType]: typeof libraryItems.$inferSelect &
    (typeof DETAIL_TABLES)[Type]['$inferSelect'] & {
      type: Type;
      /** The reading position. Both are `null` until the item is first opened. */
      pageIndex: number | null;
      openedAt: number | null;
      /** The printed label of `pageIndex`, for a book whose page list is on the device. */
      pageLabel?: string | null;
    } & (Type extends 'notebook' ? { pageCount: number } : unknown);
};

export type LibraryItem<Type extends LibraryItemType = LibraryItemType> = ItemsByType[Type];

/** An item that opens in the Reader. */
export type ReadableItem = LibraryItem<'book' | 'notebook' | 'handout'>;

interface ItemQuery {
  condition?: SQL;
  order?: SQL;
  limit?: number;
}

const isNotDeleted = isNull(libraryItems.deletedAt);

const pageLabel = sql<string | null>`(
  select ${bookContents.content} ->> ('$.pages[' || ${readingPositions.pageId} || '].label')
  from ${bookContents} where ${bookContents.id} = ${readingPositions.itemId})`;

type NotebookRow = typeof notebooks.$inferSelect & { pageId: string | null };

/** A notebook's `pageCount` and `pageIndex` follow from its page order. */
async function addPageFields(database: Queryable, rows: NotebookRow[]): Promise<unknown[]> {
  const pageLists = await listPagesByNotebook(database, rows);
  return rows.map(({ pageId, ...notebook }, index) => {
    const allPages = pageLists[index] ?? [];
    const pageIndex = pageId === null ? null : getNearestPageIndex(allPages, pageId);
    return { ...notebook, pageCount: excludeDeletedPages(allPages).length, pageIndex };
  });
}

async function selectItems<Type extends LibraryItemType>(
  database: Queryable,
  type: Type,
  { condition, order = desc(libraryItems.createdAt), limit = -1 }: ItemQuery,
): Promise<LibraryItem<Type>[]> {
  const detailTable: (typeof DETAIL_TABLES)[LibraryItemType] = DETAIL_TABLES[type];
  const rows: unknown[] = await database
    .select({
      ...getTableColumns(detailTable),
      ...getTableColumns(libraryItems),
      pageIndex: sql`cast(${readingPositions.pageId} as integer)`,
      ...(type === 'notebook' && { pageId: readingPositions.pageId }),
      openedAt: readingPositions.openedAt,
      ...(type === 'book' && { pageLabel }),
    })
    .from(libraryItems)
    .innerJoin(detailTable, eq(detailTable.id, libraryItems.id))
    .leftJoin(readingPositions, eq(readingPositions.itemId, libraryItems.id))
    .where(and(eq(libraryItems.type, type), condition))
    .orderBy(order)
    .limit(limit);
  // Drizzle cannot infer the columns of a table that is selected by a type parameter.
  const items = type === 'notebook' ? await addPageFields(database, rows as NotebookRow[]) : rows;
  return items as LibraryItem<Type>[];
}

/** Returns the items that are neither deleted nor hidden, newest first. */
export function listItems<Type extends LibraryItemType>(database: Queryable, type: Type) {
  return selectItems(database, type, { condition: isNotDeleted });
}

/** Returns deleted items or hidden books, the most recently removed first. */
export function listDeletedItems<Type extends LibraryItemType>(database: Queryable, type: Type) {
  const { deletedAt } = libraryItems;
  return selectItems(database, type, {
    condition: ne(deletedAt, PURGE_REQUESTED),
    order: desc(deletedAt),
  });
}

/** Also finds a deleted item or a hidden book. */
export async function findItem<Type extends LibraryItemType>(
  database: Queryable,
  type: Type,
  itemId: string,
): Promise<LibraryItem<Type> | null> {
  const [item] = await selectItems(database, type, { condition: eq(libraryItems.id, itemId) });
  return item ?? null;
}

/** Returns the most recently opened items, followed by the newest unopened ones. */
export async function listRecentItems(
  database: Queryable,
  limit?: number,
): Promise<ReadableItem[]> {
  const query = { condition: isNotDeleted, order: desc(readingPositions.openedAt), limit };
  const types = ['book', 'notebook', 'handout'] as const;
  const itemLists = await Promise.all(types.map((type) => selectItems(database, type, query)));
  return itemLists
    .flat()
    .sort((a, b) => (b.openedAt ?? 0) - (a.openedAt ?? 0) || b.createdAt - a.createdAt)
    .slice(0, limit);
}

export async function countItemsByType(
  database: Queryable,
): Promise<Partial<Record<LibraryItemType, number>>> {
  const rows = await database
    .select({ type: libraryItems.type, itemCount: count() })
    .from(libraryItems)
    .where(isNotDeleted)
    .groupBy(libraryItems.type);
  return Object.fromEntries(rows.map(({ type, itemCount }) => [type, itemCount]));
}

export async function updateItem(
  database: Queryable,
  itemId: string,
  changes: Partial<Pick<LibraryItem, 'title' | 'collectionId' | 'deletedAt'>>,
): Promise<void> {
  await database.update(libraryItems).set(changes).where(eq(libraryItems.id, itemId));
}

/** Permanently removes the item and its annotations. Its files are the caller's to remove. */
export async function purgeItemRows(transaction: Queryable, itemId: string): Promise<void> {
  await transaction.delete(annotations).where(eq(annotations.itemId, itemId));
  await transaction.delete(annotationTombstones).where(eq(annotationTombstones.itemId, itemId));
  await transaction.delete(readingPositions).where(eq(readingPositions.itemId, itemId));
  await transaction.delete(bookmarks).where(eq(bookmarks.itemId, itemId));
  await transaction.delete(notebookPages).where(eq(notebookPages.itemId, itemId));
  await transaction.delete(pageTexts).where(eq(pageTexts.itemId, itemId));
  await transaction.delete(libraryItems).where(eq(libraryItems.id, itemId));
}
