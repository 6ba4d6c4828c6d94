import { eq } from 'drizzle-orm';

import type { Queryable } from './database';
import { readingPositions } from './schema/library';

/** Returns 0 for an item that was never opened. */
export async function getLastPageIndex(database: Queryable, itemId: string): Promise<number> {
  const [position] = await database
    .select()
    .from(readingPositions)
    .where(eq(readingPositions.itemId, itemId));
  return position?.pageIndex ?? 0;
}

export async function saveReadingPosition(
  database: Queryable,
  itemId: string,
  pageIndex: number,
): Promise<void> {
  const position = { pageIndex, openedAt: Date.now() };
  await database
    .insert(readingPositions)
    .values({ itemId, ...position })
    .onConflictDoUpdate({ target: readingPositions.itemId, set: position });
}
