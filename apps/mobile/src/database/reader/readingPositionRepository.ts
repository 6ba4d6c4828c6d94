import { eq } from 'drizzle-orm';

import type { Database, Queryable } from '@/database/database';
import { getNearestPageIndex, listAllPages } from '@/database/library/pageOrder';
import { readingPositions } from '@/database/schema/library';
import { getSyncState, runUntracked } from '@/database/sync/stateRepository';

/** Returns `defaultIndex` for an item that was never opened. */
export async function getLastPageIndex(
  database: Queryable,
  itemId: string,
  defaultIndex = 0,
): Promise<number> {
  const [position] = await database
    .select()
    .from(readingPositions)
    .where(eq(readingPositions.itemId, itemId));
  if (!position) return defaultIndex;
  const allPages = await listAllPages(database, itemId);
  return allPages.length > 0
    ? getNearestPageIndex(allPages, position.pageId)
    : Number(position.pageId);
}

export async function saveReadingPosition(
  database: Queryable,
  itemId: string,
  pageId: string,
): Promise<void> {
  const position = { pageId, openedAt: Date.now() };
  await database
    .insert(readingPositions)
    .values({ itemId, ...position })
    .onConflictDoUpdate({ target: readingPositions.itemId, set: position });
}

/** Not synced: the stored `pageId` may be a default, or older than another device's. */
export async function markItemOpened(
  database: Database,
  itemId: string,
  pageId: string,
): Promise<void> {
  const { knownVersion } = await getSyncState(database);
  const openedAt = Date.now();
  await runUntracked(database, knownVersion, async (transaction) => {
    await transaction
      .insert(readingPositions)
      .values({ itemId, pageId, openedAt })
      .onConflictDoUpdate({ target: readingPositions.itemId, set: { openedAt } });
  });
}
