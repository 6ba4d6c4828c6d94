import type { Schemas } from '@deskleaf/api-client';
import { eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { bookContents, notebooks } from '@/database/schema/library';

export type BookPage = Schemas['PageRef'];

export async function hasBookContent(database: Queryable, bookId: string): Promise<boolean> {
  return (await database.$count(bookContents, eq(bookContents.id, bookId))) > 0;
}

// SQLite selects the pages, so the page list of a long book never enters JavaScript.
async function selectBookPages(database: Queryable, bookId: string, condition: SQL) {
  const rows = await database.values<[string]>(sql`
    select page.value from ${bookContents}, json_each(${bookContents.content}, '$.pages') as page
    where ${bookContents.id} = ${bookId} and ${condition} order by page.key`);
  return rows.map(([json]) => JSON.parse(json) as BookPage);
}

export function listBookPages(
  database: Queryable,
  bookId: string,
  startIndex: number,
  pageCount: number,
): Promise<BookPage[]> {
  const condition = sql`page.key >= ${startIndex} and page.key < ${startIndex + pageCount}`;
  return selectBookPages(database, bookId, condition);
}

/** Returns the first page with this printed label, ignoring letter case. */
export async function findBookPageByLabel(
  database: Queryable,
  bookId: string,
  label: string,
): Promise<BookPage | undefined> {
  const condition = sql`json_extract(page.value, '$.label') = ${label} collate nocase`;
  return (await selectBookPages(database, bookId, condition))[0];
}

/** Returns the titles of the outline entries that start on the page. Only a book has any. */
export async function listOutlineTitles(
  database: Queryable,
  itemId: string,
  pageIndex: number,
): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    select entry.value ->> 'title'
    from ${bookContents}, json_each(${bookContents.content}, '$.outline') as entry
    where ${bookContents.id} = ${itemId} and entry.value ->> 'pageIndex' = ${pageIndex}`);
  return rows.map(([title]) => title);
}

export async function markNotebookUpdated(database: Queryable, notebookId: string): Promise<void> {
  await database
    .update(notebooks)
    .set({ updatedAt: Date.now() })
    .where(eq(notebooks.id, notebookId));
}
