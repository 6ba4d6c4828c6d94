import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { handouts, libraryItems, mediaItems } from '@/database/schema/library';
import { sendQueueEntries } from '@/database/schema/sendQueue';

export async function getDatabaseBytes(database: Queryable): Promise<number> {
  const [row] = await database.values<[number]>(
    sql`select page_count * page_size from pragma_page_count(), pragma_page_size()`,
  );
  return row?.[0] ?? 0;
}

/** Counts the handouts and media items whose file is not on the server. */
export async function countLocalOnlyFiles(database: Queryable): Promise<number> {
  let fileCount = 0;
  for (const table of [handouts, mediaItems]) {
    const rows = await database
      .select({ id: table.id })
      .from(table)
      .innerJoin(libraryItems, eq(libraryItems.id, table.id))
      .where(and(isNull(libraryItems.deletedAt), ne(table.uploadState, 'synced')));
    fileCount += rows.length;
  }
  return fileCount;
}

export function listQueueStates(database: Queryable) {
  const { kind, failure } = sendQueueEntries;
  return database.select({ kind, failure }).from(sendQueueEntries);
}
