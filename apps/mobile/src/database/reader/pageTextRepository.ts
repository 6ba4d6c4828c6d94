import type { Schemas } from '@deskleaf/api-client';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { pageTexts } from '@/database/schema/study';

const PAGES_PER_INSERT = 100;

/** Returns `null` while the item's text is not stored, and '' for a page that has no text. */
export async function findPageText(
  database: Queryable,
  itemId: string,
  pageIndex: number,
): Promise<string | null> {
  const [row] = await database
    .select({ text: pageTexts.text })
    .from(pageTexts)
    .where(and(eq(pageTexts.itemId, itemId), eq(pageTexts.pageIndex, pageIndex)));
  return row?.text ?? null;
}

export async function hasPageTexts(database: Queryable, itemId: string): Promise<boolean> {
  return (await database.$count(pageTexts, eq(pageTexts.itemId, itemId))) > 0;
}

export async function deletePageTexts(database: Queryable, itemId: string): Promise<void> {
  await database.delete(pageTexts).where(eq(pageTexts.itemId, itemId));
}

/** Writes several statements, so `transaction` must be one. `pages` is in page order. */
export async function replacePageTexts(
  transaction: Queryable,
  itemId: string,
  pages: Schemas['PageText'][],
): Promise<void> {
  await deletePageTexts(transaction, itemId);
  const rows = pages.map(({ index, text }) => ({ itemId, pageIndex: index, text }));
  for (let offset = 0; offset < rows.length; offset += PAGES_PER_INSERT) {
    await transaction.insert(pageTexts).values(rows.slice(offset, offset + PAGES_PER_INSERT));
  }
}
