import { LIMITS } from '@deskleaf/api-client';
import { and, eq } from 'drizzle-orm';
import { takeWhile } from 'es-toolkit';
import { generateKeyBetween } from 'fractional-indexing';

import type { Queryable } from '@/database/database';
import { listPageAnnotations, saveAnnotationChange } from '@/database/reader/annotationRepository';
import { markNotebookUpdated } from '@/database/reader/readerRepository';
import { notebookPages, type Paper } from '@/database/schema/library';
import { lowerPageBaseVersion } from '@/database/sync/stateRepository';

import { excludeDeletedPages, listAllPages, type NotebookPage } from './pageOrder';

// The functions that write run several statements, so `transaction` must be one.

/** Returns the pages in order, without the deleted ones. */
export async function listNotebookPages(
  database: Queryable,
  notebookId: string,
): Promise<NotebookPage[]> {
  return excludeDeletedPages(await listAllPages(database, notebookId));
}

/** The update is a statement of its own, so that sync sends only the fields in `changes`. */
async function updatePage(
  transaction: Queryable,
  itemId: string,
  pageId: string,
  changes: Partial<Omit<NotebookPage, 'id'>>,
): Promise<void> {
  const page = (await listAllPages(transaction, itemId)).find(({ id }) => id === pageId);
  if (!page) throw new Error(`pageId ${pageId} is not in notebookId ${itemId}`);
  await transaction
    .insert(notebookPages)
    .values({ ...page, itemId })
    .onConflictDoNothing();
  await transaction
    .update(notebookPages)
    .set(changes)
    .where(and(eq(notebookPages.itemId, itemId), eq(notebookPages.id, pageId)));
  await markNotebookUpdated(transaction, itemId);
}

/**
 * Returns a key that sorts before `pages[pageIndex]` and after its predecessor. Pages that two
 * devices inserted at one index have equal keys, so those after `pageIndex` get new ones.
 */
async function allocateSortKey(
  transaction: Queryable,
  notebookId: string,
  pages: NotebookPage[],
  pageIndex: number,
): Promise<string> {
  const lowerKey = pages.slice(0, pageIndex).at(-1)?.sortKey;
  const tiedPages = takeWhile(pages.slice(pageIndex), ({ sortKey }) => sortKey === lowerKey);
  let upperKey = pages[pageIndex + tiedPages.length]?.sortKey;
  for (const { id } of tiedPages.reverse()) {
    upperKey = generateKeyBetween(lowerKey, upperKey);
    await updatePage(transaction, notebookId, id, { sortKey: upperKey });
  }
  return generateKeyBetween(lowerKey, upperKey);
}

/**
 * Inserts a blank page, by default at the end and with the paper of the page before it. Returns
 * `null` when the notebook is full. A merge or a restoration can exceed that limit.
 */
export async function insertNotebookPage(
  transaction: Queryable,
  notebookId: string,
  { pageId, ...options }: { pageId: string; pageIndex?: number; paper?: Paper },
): Promise<{ pageId: string; pageIndex: number } | null> {
  const pages = await listNotebookPages(transaction, notebookId);
  if (pages.length >= LIMITS.notebookMaxPages) return null;
  const pageIndex = Math.min(options.pageIndex ?? pages.length, pages.length);
  const paper = options.paper ?? pages[Math.max(pageIndex - 1, 0)]?.paper;
  if (!paper) throw new Error(`notebookId ${notebookId} is not a notebook`);
  const sortKey = await allocateSortKey(transaction, notebookId, pages, pageIndex);
  await transaction
    .insert(notebookPages)
    .values({ itemId: notebookId, id: pageId, sortKey, paper, isDeleted: false });
  await markNotebookUpdated(transaction, notebookId);
  return { pageId, pageIndex };
}

/** Inserts a copy after the page, or returns `null`. Call `waitForAnnotations` first. */
export async function duplicateNotebookPage(
  transaction: Queryable,
  notebookId: string,
  pageId: string,
  createId: () => string,
) {
  const pages = await listNotebookPages(transaction, notebookId);
  const pageIndex = pages.findIndex(({ id }) => id === pageId) + 1;
  if (pageIndex === 0) throw new Error(`pageId ${pageId} is not in notebookId ${notebookId}`);
  const copy = await insertNotebookPage(transaction, notebookId, { pageId: createId(), pageIndex });
  if (!copy) return null;
  const added = (await listPageAnnotations(transaction, notebookId, pageId)).map(
    ({ content }, index) => ({ id: createId(), pageId: copy.pageId, zIndex: index + 1, content }),
  );
  await saveAnnotationChange(transaction, notebookId, { pageId: copy.pageId, added, removed: [] });
  return copy;
}

/** `pageIndex` is the page's index after the move. */
export async function moveNotebookPage(
  transaction: Queryable,
  notebookId: string,
  pageId: string,
  pageIndex: number,
): Promise<void> {
  const pages = await listNotebookPages(transaction, notebookId);
  const otherPages = pages.filter(({ id }) => id !== pageId);
  // Without a neighbour, the new key would be outside the range that the server accepts.
  if (otherPages.length === 0) return;
  const sortKey = await allocateSortKey(transaction, notebookId, otherPages, pageIndex);
  await updatePage(transaction, notebookId, pageId, { sortKey });
}

/** Returns false, and deletes nothing, when it is the notebook's only page. */
export async function deleteNotebookPage(
  transaction: Queryable,
  notebookId: string,
  pageId: string,
): Promise<boolean> {
  const pages = await listNotebookPages(transaction, notebookId);
  if (pages.every(({ id }) => id === pageId)) return false;
  await updatePage(transaction, notebookId, pageId, { isDeleted: true });
  await lowerPageBaseVersion(transaction, notebookId, pageId);
  return true;
}

export function restoreNotebookPage(transaction: Queryable, notebookId: string, pageId: string) {
  return updatePage(transaction, notebookId, pageId, { isDeleted: false });
}

export function setNotebookPagePaper(
  transaction: Queryable,
  notebookId: string,
  pageId: string,
  paper: Paper,
) {
  return updatePage(transaction, notebookId, pageId, { paper });
}
