import { eq } from 'drizzle-orm';

import type { Database, Queryable } from '@/database/database';
import { readingPositions } from '@/database/schema/library';
import { getSyncState, runUntracked } from '@/database/sync/stateRepository';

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

/** Not synced: the stored `pageIndex` may be a default, or older than another device's. */
export async function markItemOpened(database: Database, itemId: string): Promise<void> {
  const { knownVersion } = await getSyncState(database);
  const openedAt = Date.now();
  await runUntracked(database, knownVersion, async (transaction) => {
    await transaction
      .insert(readingPositions)
      .values({ itemId, pageIndex: 0, openedAt })
      .onConflictDoUpdate({ target: readingPositions.itemId, set: { openedAt } });
  });
}
