import { and, eq, sql, type SQL } from 'drizzle-orm';
import { differenceBy, intersectionBy } from 'es-toolkit';

import type { Queryable } from '@/database/database';
import { addPageIndexes, getPageOrder } from '@/database/library/pageOrder';
import { annotations, annotationTombstones, type Annotation } from '@/database/schema/annotations';
import { notebookPages } from '@/database/schema/library';

/** One edit of one page. An ID that is both removed and added is updated in place. */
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

/** Includes deleted pages. */
export async function listAnnotatedPageIds(database: Queryable, itemId: string): Promise<string[]> {
  const rows = await database
    .selectDistinct({ pageId: annotations.pageId })
    .from(annotations)
    .where(eq(annotations.itemId, itemId));
  return rows.map(({ pageId }) => pageId);
}

export async function listAnnotatedPageIndexes(
  database: Queryable,
  itemId: string,
): Promise<number[]> {
  const rows = (await listAnnotatedPageIds(database, itemId)).map((pageId) => ({ pageId }));
  return addPageIndexes(await getPageOrder(database, itemId), rows).map((row) => row.pageIndex);
}

export async function hasAnnotations(database: Queryable, itemId: string): Promise<boolean> {
  return (await database.$count(annotations, eq(annotations.itemId, itemId))) > 0;
}

/** One statement for any number of rows. It skips those that another device has erased. */
async function updateAnnotationRows(transaction: Queryable, updates: Annotation[]): Promise<void> {
  if (updates.length === 0) return;
  await transaction
    .update(annotations)
    .set({
      editedAt: Date.now(),
      zIndex: sql`entry.value ->> 'zIndex'`,
      content: sql`entry.value -> 'content'`,
      revision: sql`${annotations.revision} + 1`,
    })
    .from(sql`json_each(${JSON.stringify(updates)}) as entry`)
    .where(sql`${annotations.id} = entry.value ->> 'id'`);
}

/** The Reader can still show a page that a pull has deleted, and writing on it brings it back. */
async function restoreDeletedPage(transaction: Queryable, itemId: string, pageId: string) {
  const isDeletedPage = and(
    eq(notebookPages.itemId, itemId),
    eq(notebookPages.id, pageId),
    eq(notebookPages.isDeleted, true),
  );
  // Even an update of no rows would notify the table's subscribers, at every stroke.
  if ((await transaction.$count(notebookPages, isDeletedPage)) === 0) return;
  await transaction.update(notebookPages).set({ isDeleted: false }).where(isDeletedPage);
}

/** Writes several statements, so `transaction` must be one. Repeating a change is harmless. */
export async function saveAnnotationChange(
  transaction: Queryable,
  itemId: string,
  { added, removed }: AnnotationChange,
): Promise<void> {
  if (added[0]) await restoreDeletedPage(transaction, itemId, added[0].pageId);
  const getId = ({ id }: Annotation) => id;
  await updateAnnotationRows(transaction, intersectionBy(added, removed, getId));
  for (const { id } of differenceBy(removed, added, getId)) {
    await transaction.delete(annotations).where(eq(annotations.id, id));
    await transaction
      .insert(annotationTombstones)
      .values({ annotationId: id, itemId })
      .onConflictDoNothing();
  }
  for (const annotation of differenceBy(added, removed, getId)) {
    await transaction
      .insert(annotations)
      .values({ ...annotation, itemId, editedAt: Date.now() })
      .onConflictDoNothing();
  }
}

export interface AnnotatedPage {
  pageIndex: number;
  strokeCount: number;
  /** Clips included. */
  pictureCount: number;
  noteTexts: string[];
}

/** Summarises the item's pages without reading any stroke into JavaScript. */
export async function listAnnotatedPages(
  database: Queryable,
  itemId: string,
): Promise<AnnotatedPage[]> {
  const { content, pageId, zIndex } = annotations;
  const isNote = sql`${content} ->> 'kind' in ('note', 'text')`;
  const rows = await database
    .select({
      pageId,
      strokeCount: sql<number>`count(*) filter (where ${content} ->> 'kind' in ('pen', 'highlighter'))`,
      pictureCount: sql<number>`count(*) filter (where ${content} ->> 'kind' in ('picture', 'clip'))`,
      noteTexts: sql`json_group_array(${content} ->> 'text' order by ${zIndex})
        filter (where ${isNote})`.mapWith((json: string) => JSON.parse(json) as string[]),
    })
    .from(annotations)
    .where(eq(annotations.itemId, itemId))
    .groupBy(pageId);
  return addPageIndexes(await getPageOrder(database, itemId), rows);
}
