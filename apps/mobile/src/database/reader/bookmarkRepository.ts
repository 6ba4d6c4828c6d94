import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { addPageIndexes, getPageOrder } from '@/database/library/pageOrder';
import { bookmarks } from '@/database/schema/study';

export async function listBookmarkedPages(database: Queryable, itemId: string): Promise<number[]> {
  const rows = await database.select().from(bookmarks).where(eq(bookmarks.itemId, itemId));
  return addPageIndexes(await getPageOrder(database, itemId), rows).map((row) => row.pageIndex);
}

export async function addBookmark(database: Queryable, itemId: string, pageIndex: number) {
  const pageId = (await getPageOrder(database, itemId)).getPageId(pageIndex);
  if (pageId === undefined) return;
  await database.insert(bookmarks).values({ itemId, pageId }).onConflictDoNothing();
}

export async function removeBookmark(database: Queryable, itemId: string, pageIndex: number) {
  const pageId = (await getPageOrder(database, itemId)).getPageId(pageIndex);
  if (pageId === undefined) return;
  await database
    .delete(bookmarks)
    .where(and(eq(bookmarks.itemId, itemId), eq(bookmarks.pageId, pageId)));
}
