import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { annotations, annotationTombstones, type Annotation } from '@/database/schema/annotations';

/** One edit of one page. */
export interface AnnotationChange {
  pageIndex: number;
  added: Annotation[];
  removed: Annotation[];
}

function selectAnnotations(database: Queryable, condition?: SQL): Promise<Annotation[]> {
  const { id, pageIndex, zIndex, content } = annotations;
  return database
    .select({ id, pageIndex, zIndex, content })
    .from(annotations)
    .where(condition)
    .orderBy(pageIndex, zIndex, id);
}

/** Returns the page's annotations in drawing order. */
export function listPageAnnotations(database: Queryable, itemId: string, pageIndex: number) {
  return selectAnnotations(
    database,
    and(eq(annotations.itemId, itemId), eq(annotations.pageIndex, pageIndex)),
  );
}

export function listItemAnnotations(database: Queryable, itemId: string) {
  return selectAnnotations(database, eq(annotations.itemId, itemId));
}

export async function listAnnotatedPageIndexes(
  database: Queryable,
  itemId: string,
): Promise<number[]> {
  const rows = await database
    .selectDistinct({ pageIndex: annotations.pageIndex })
    .from(annotations)
    .where(eq(annotations.itemId, itemId));
  return rows.map((row) => row.pageIndex);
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
export function listAnnotatedPages(database: Queryable, itemId: string): Promise<AnnotatedPage[]> {
  const { content, pageIndex, zIndex } = annotations;
  const isNote = sql`${content} ->> 'kind' = 'note'`;
  return database
    .select({
      pageIndex,
      strokeCount: sql<number>`count(*) filter (where not ${isNote})`,
      noteTexts: sql`json_group_array(${content} ->> 'text' order by ${zIndex})
        filter (where ${isNote})`.mapWith((json: string) => JSON.parse(json) as string[]),
    })
    .from(annotations)
    .where(eq(annotations.itemId, itemId))
    .groupBy(pageIndex)
    .orderBy(pageIndex);
}
