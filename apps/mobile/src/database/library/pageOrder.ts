import { eq, inArray } from 'drizzle-orm';
import { groupBy, range, sortBy, unionBy } from 'es-toolkit';

import type { Queryable } from '@/database/database';
import { notebookPages, notebooks } from '@/database/schema/library';

export type NotebookPage = Omit<typeof notebookPages.$inferSelect, 'itemId'>;
type Notebook = Pick<typeof notebooks.$inferSelect, 'id' | 'paper' | 'numberedPageCount'>;

/** Converts between the indexes and the IDs of an item's pages. */
export interface PageOrder {
  getPageId(pageIndex: number): string | undefined;
  /** Returns `null` for a deleted or unknown page. */
  findPageIndex(pageId: string): number | null;
}

/** The order of every item but a notebook. */
export const NUMBERED_PAGE_ORDER: PageOrder = { getPageId: String, findPageIndex: Number };

export function createNumberedPageIds(pageCount: number): string[] {
  return range(pageCount).map(String);
}

export function createPageOrder(pageIds: string[]): PageOrder {
  const indexesById = new Map(pageIds.map((pageId, index) => [pageId, index]));
  return {
    getPageId: (pageIndex) => pageIds[pageIndex],
    findPageIndex: (pageId) => indexesById.get(pageId) ?? null,
  };
}

/** Every device derives the same page. In a fractional index, "d" starts a four-digit integer. */
function createNumberedPage({ paper }: Notebook, id: string): NotebookPage {
  return { id, sortKey: `d${id.padStart(4, '0')}`, paper, isDeleted: false };
}

/** Returns all pages of each notebook in order, deleted ones included. */
export async function listPagesByNotebook(
  database: Queryable,
  notebookRows: Notebook[],
): Promise<NotebookPage[][]> {
  const itemIds = notebookRows.map(({ id }) => id);
  const rows = await database
    .select()
    .from(notebookPages)
    .where(inArray(notebookPages.itemId, itemIds));
  const rowsByItemId = groupBy(rows, ({ itemId }) => itemId);
  return notebookRows.map((notebook) => {
    const numberedPages = createNumberedPageIds(notebook.numberedPageCount).map((id) =>
      createNumberedPage(notebook, id),
    );
    const pages = unionBy<NotebookPage, string>(
      rowsByItemId[notebook.id] ?? [],
      numberedPages,
      ({ id }) => id,
    );
    return sortBy(pages, ['sortKey', 'id']);
  });
}

/** Includes deleted pages. An item that is not a notebook has none. */
export async function listAllPages(database: Queryable, itemId: string): Promise<NotebookPage[]> {
  const notebookRows = await database.select().from(notebooks).where(eq(notebooks.id, itemId));
  if (notebookRows.length === 0) return [];
  return (await listPagesByNotebook(database, notebookRows)).flat();
}

/** Two devices can delete all pages between them. One stays until the server has rejected that. */
export function excludeDeletedPages(allPages: NotebookPage[]): NotebookPage[] {
  const pages = allPages.filter(({ isDeleted }) => !isDeleted);
  return pages.length > 0 ? pages : allPages.slice(0, 1);
}

/** Returns the page's index, or for a deleted page the index of the page that has replaced it. */
export function getNearestPageIndex(allPages: NotebookPage[], pageId: string): number {
  const precedingCount = Math.max(
    0,
    allPages.findIndex(({ id }) => id === pageId),
  );
  const pageIndex = allPages.slice(0, precedingCount).filter(({ isDeleted }) => !isDeleted).length;
  return Math.min(pageIndex, excludeDeletedPages(allPages).length - 1);
}

export async function getPageOrder(database: Queryable, itemId: string): Promise<PageOrder> {
  const pages = excludeDeletedPages(await listAllPages(database, itemId));
  return pages.length > 0 ? createPageOrder(pages.map(({ id }) => id)) : NUMBERED_PAGE_ORDER;
}

/** Adds each row's `pageIndex` and sorts by it. The rows of deleted pages are left out. */
export function addPageIndexes<Row extends { pageId: string }>(
  order: PageOrder,
  rows: Row[],
): (Row & { pageIndex: number })[] {
  return rows
    .flatMap((row) => {
      const pageIndex = order.findPageIndex(row.pageId);
      return pageIndex === null ? [] : [{ ...row, pageIndex }];
    })
    .sort((first, second) => first.pageIndex - second.pageIndex);
}
