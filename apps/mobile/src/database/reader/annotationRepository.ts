import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { addPageIndexes, getPageOrder } from '@/database/library/pageOrder';
import { annotations, annotationTombstones, type Annotation } from '@/database/schema/annotations';

/** One edit of one page. */
export interface AnnotationChange {
  pageId: string;
  added: Annotation[];
  removed: Annotation[];
}

function selectAnnotations(database: Queryable, condition?: SQL): Promise<Annotation[]> {
  const { id, pageId, zIndex, content } = annotations;
  return database
    .select({ id, pageId, zIndex, content })
    .from(annotations)
    .where(condition)
    .orderBy(pageId, zIndex, id);
}

/** Returns the page's annotations in drawing order. */
export function listPageAnnotations(database: Queryable, itemId: string, pageId: string) {
  return selectAnnotations(
    database,
    and(eq(annotations.itemId, itemId), eq(annotations.pageId, pageId)),
  );
}

/** Includes the annotations of deleted pages. */
export function listItemAnnotations(database: Queryable, itemId: string) {
  return selectAnnotations(database, eq(annotations.itemId, itemId));
}

export async function listAnnotatedPageIndexes(
  database: Queryable,
  itemId: string,
): Promise<number[]> {
  const rows = await database
    .selectDistinct({ pageId: annotations.pageId })
    .from(annotations)
    .where(eq(annotations.itemId, itemId));
  return addPageIndexes(await getPageOrder(database, itemId), rows).map((row) => row.pageIndex);
}

export async function hasAnnotations(database: Queryable, itemId: string): Promise<boolean> {
  return (await database.$count(annotations, eq(annotations.itemId, itemId))) > 0;
}

/** Writes several statements, so `transaction` must be one. Repeating a change is harmless. */
export async function saveAnnotationChange(
  transaction: Queryable,
  itemId: string,
  { added, removed }: AnnotationChange,
): Promise<void> {
  for (const { id } of removed) {
    await transaction.delete(annotations).where(eq(annotations.id, id));
    await transaction
      .insert(annotationTombstones)
      .values({ annotationId: id, itemId })
      .onConflictDoNothing();
  }
  for (const annotation of added) {
    await transaction
      .insert(annotations)
      .values({ ...annotation, itemId })
      .onConflictDoNothing();
  }
}

export interface AnnotatedPage {
  pageIndex: number;
  strokeCount: number;
  noteTexts: string[];
}

/** Summarises the item's pages without reading any stroke into JavaScript. */
export async function listAnnotatedPages(
  database: Queryable,
  itemId: string,
): Promise<AnnotatedPage[]> {
  const { content, pageId, zIndex } = annotations;
  const isNote = sql`${content} ->> 'kind' = 'note'`;
  const rows = await database
    .select({
      pageId,
      strokeCount: sql<number>`count(*) filter (where not ${isNote})`,
      noteTexts: sql`json_group_array(${content} ->> 'text' order by ${zIndex})
        filter (where ${isNote})`.mapWith((json: string) => JSON.parse(json) as string[]),
    })
    .from(annotations)
    .where(eq(annotations.itemId, itemId))
    .groupBy(pageId);
  return addPageIndexes(await getPageOrder(database, itemId), rows);
}
