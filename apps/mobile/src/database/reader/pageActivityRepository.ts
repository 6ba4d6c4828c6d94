import { and, eq, max, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { addPageIndexes, getPageOrder } from '@/database/library/pageOrder';
import { annotations } from '@/database/schema/annotations';

/** Returns a value that changes with the page's annotations, without parsing any of them. */
export async function getPageRevision(
  database: Queryable,
  itemId: string,
  pageId: string,
): Promise<string> {
  const [row] = await database
    .select({ revision: sql<string>`count(*) || ':' || coalesce(sum(${annotations.editedAt}), 0)` })
    .from(annotations)
    .where(and(eq(annotations.itemId, itemId), eq(annotations.pageId, pageId)));
  return row?.revision ?? '';
}

/**
 * Lists, in order, the pages that were annotated at or after `sinceMs`. A page whose annotations
 * all lack `editedAt` may have been, so it is included.
 */
export async function listPageIdsAnnotatedSince(
  database: Queryable,
  itemId: string,
  sinceMs = -Infinity,
): Promise<string[]> {
  const rows = await database
    .select({ pageId: annotations.pageId, editedAt: max(annotations.editedAt) })
    .from(annotations)
    .where(eq(annotations.itemId, itemId))
    .groupBy(annotations.pageId);
  return addPageIndexes(await getPageOrder(database, itemId), rows)
    .filter(({ editedAt }) => editedAt === null || editedAt >= sinceMs)
    .map(({ pageId }) => pageId);
}
