import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { bookmarks } from '@/database/schema/study';

export async function listBookmarkedPages(database: Queryable, itemId: string): Promise<number[]> {
  const rows = await database
    .select({ pageIndex: bookmarks.pageIndex })
    .from(bookmarks)
    .where(eq(bookmarks.itemId, itemId))
    .orderBy(bookmarks.pageIndex);
  return rows.map(({ pageIndex }) => pageIndex);
}

export async function addBookmark(database: Queryable, itemId: string, pageIndex: number) {
  await database.insert(bookmarks).values({ itemId, pageIndex }).onConflictDoNothing();
}

export async function removeBookmark(database: Queryable, itemId: string, pageIndex: number) {
  await database
    .delete(bookmarks)
    .where(and(eq(bookmarks.itemId, itemId), eq(bookmarks.pageIndex, pageIndex)));
}
