import { and, eq, gte, isNull, or, sql } from 'drizzle-orm';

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
 * Lists, in order, the pages that were annotated at or after `sinceMs`. A page with an annotation
 * that lacks `editedAt` may have been, so it is included.
 */
export async function listPageIdsAnnotatedSince(
  database: Queryable,
  itemId: string,
  sinceMs = 0,
): Promise<string[]> {
  const { editedAt } = annotations;
  const rows = await database
    .selectDistinct({ pageId: annotations.pageId })
    .from(annotations)
    .where(and(eq(annotations.itemId, itemId), or(isNull(editedAt), gte(editedAt, sinceMs))));
  return addPageIndexes(await getPageOrder(database, itemId), rows).map(({ pageId }) => pageId);
}
