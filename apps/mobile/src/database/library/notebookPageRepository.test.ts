import { LIMITS } from '@deskleaf/api-client';
import { randomUUID } from 'node:crypto';

import {
  listAnnotatedPages,
  listPageAnnotations,
  saveAnnotationChange,
} from '@/database/reader/annotationRepository';
import { addBookmark, listBookmarkedPages } from '@/database/reader/bookmarkRepository';
import { getLastPageIndex, saveReadingPosition } from '@/database/reader/readingPositionRepository';
import { notebookPages } from '@/database/schema/library';
import { searchNotes } from '@/database/search/searchRepository';
import { addNotebook } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { findItem } from './libraryRepository';
import {
  deleteNotebookPage,
  duplicateNotebookPage,
  insertNotebookPage,
  listNotebookPages,
  moveNotebookPage,
  restoreNotebookPage,
  setNotebookPagePaper,
} from './notebookPageRepository';

const NOTE = { kind: 'note', x: 0, y: 0, text: 'Pythagoras' };

let database;

async function listPageIds() {
  return (await listNotebookPages(database, 'item')).map(({ id }) => id);
}

function searchForNote() {
  return searchNotes(database, { query: 'Pythagoras', limit: 10 });
}

beforeEach(async () => {
  ({ database } = await createTestContext());
  await addNotebook(database, { id: 'item', pageCount: 3 });
  const added = [{ id: 'note', pageId: '1', zIndex: 1, content: NOTE }];
  await saveAnnotationChange(database, 'item', { pageId: '1', added, removed: [] });
  await addBookmark(database, 'item', 1);
  await saveReadingPosition(database, 'item', '1');
});

it('orders numbered pages by number', async () => {
  await addNotebook(database, { id: 'long', pageCount: 101 });

  const pages = await listNotebookPages(database, 'long');

  expect(pages.map(({ id }) => Number(id))).toEqual([...pages.keys()]);
});

it.each([
  [0, ['new', '0', '1', '2']],
  [2, ['0', '1', 'new', '2']],
  [undefined, ['0', '1', '2', 'new']],
])('inserts a page at pageIndex %s', async (pageIndex, expectedIds) => {
  await insertNotebookPage(database, 'item', { pageId: 'new', pageIndex });

  expect(await listPageIds()).toEqual(expectedIds);
});

it('inserts a page between pages with equal sort keys', async () => {
  const page = { itemId: 'item', sortKey: 'd0001V', paper: 'ruled', isDeleted: false };
  await database.insert(notebookPages).values(['a', 'b', 'c'].map((id) => ({ ...page, id })));

  await insertNotebookPage(database, 'item', { pageId: 'new', pageIndex: 3 });

  expect(await listPageIds()).toEqual(['0', '1', 'a', 'new', 'b', 'c', '2']);
});

it('inserts no page into a full notebook', async () => {
  await addNotebook(database, { id: 'full', pageCount: LIMITS.notebookMaxPages });

  expect(await insertNotebookPage(database, 'full', { pageId: 'new' })).toBeNull();
});

it('duplicates a page with its paper and annotations', async () => {
  await setNotebookPagePaper(database, 'item', '1', 'squared');

  const { pageId } = await duplicateNotebookPage(database, 'item', '1', randomUUID);

  expect((await listNotebookPages(database, 'item'))[2]).toMatchObject({
    id: pageId,
    paper: 'squared',
  });
  expect(await listPageAnnotations(database, 'item', pageId)).toMatchObject([{ content: NOTE }]);
});

it('moves the annotations, bookmark, position and search hits with their page', async () => {
  await moveNotebookPage(database, 'item', '1', 2);

  expect(await listAnnotatedPages(database, 'item')).toMatchObject([{ pageIndex: 2 }]);
  expect(await listBookmarkedPages(database, 'item')).toEqual([2]);
  expect(await getLastPageIndex(database, 'item')).toBe(2);
  expect(await searchForNote()).toMatchObject([{ pageIndex: 2 }]);
});

it("hides a deleted page's annotations, bookmark and search hits", async () => {
  await deleteNotebookPage(database, 'item', '1');

  expect(await listAnnotatedPages(database, 'item')).toEqual([]);
  expect(await listBookmarkedPages(database, 'item')).toEqual([]);
  expect(await searchForNote()).toEqual([]);
});

it('moves the position on a deleted last page to the page before it', async () => {
  for (const pageId of ['1', '2']) await deleteNotebookPage(database, 'item', pageId);

  expect(await findItem(database, 'notebook', 'item')).toMatchObject({
    pageCount: 1,
    pageIndex: 0,
  });
});

it('restores a page at its index with its annotations', async () => {
  await deleteNotebookPage(database, 'item', '1');

  await restoreNotebookPage(database, 'item', '1');

  expect(await listAnnotatedPages(database, 'item')).toMatchObject([{ pageIndex: 1 }]);
});

it('restores a deleted page that is annotated', async () => {
  await deleteNotebookPage(database, 'item', '2');
  const added = [{ id: 'late', pageId: '2', zIndex: 1, content: NOTE }];

  await saveAnnotationChange(database, 'item', { pageId: '2', added, removed: [] });

  expect(await listPageIds()).toEqual(['0', '1', '2']);
});

it('keeps the sort key of the only page when it is moved', async () => {
  await addNotebook(database, { id: 'short', pageCount: 1 });

  await moveNotebookPage(database, 'short', '0', 0);

  expect(await listNotebookPages(database, 'short')).toMatchObject([{ sortKey: 'd0000' }]);
});

it('does not delete the only page', async () => {
  await addNotebook(database, { id: 'short', pageCount: 1 });

  expect(await deleteNotebookPage(database, 'short', '0')).toBe(false);
});
