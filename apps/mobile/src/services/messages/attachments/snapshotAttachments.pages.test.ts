import { randomUUID } from 'node:crypto';

import { findItem } from '@/database/library/libraryRepository';
import {
  deleteNotebookPage,
  insertNotebookPage,
  moveNotebookPage,
} from '@/database/library/notebookPageRepository';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount } from '@test/testAccount';

import { getSnapshotPath, listAttachmentPapers, readSnapshot } from './attachmentFiles';
import { createDraftAttachment, snapshotAttachments, writeSnapshot } from './snapshotAttachments';

const TEXT_BOX = { kind: 'text', width: 900, height: 90, fontSize: 80, color: '#000000' };

let account;

function addAnnotation(pageId: string, text: string, fields = {}) {
  const content = { kind: 'note', x: 0, y: 0, text, ...fields };
  const added = [{ id: randomUUID(), pageId, zIndex: 1, content }];
  return saveAnnotationChange(account.database, 'item', { pageId, added, removed: [] });
}

async function attachNotebook() {
  const draft = createDraftAttachment(await findItem(account.database, 'notebook', 'item'));
  const [attachment] = await snapshotAttachments(account, [draft]);
  return attachment;
}

async function readNotes(attachment) {
  const { annotations } = await readSnapshot(account, attachment);
  return annotations.map(({ pageId, content }) => [pageId, content.text]);
}

async function readVersion({ snapshotKey }) {
  return JSON.parse(await account.adapters.files.readText(getSnapshotPath(account, snapshotKey)))
    .version;
}

function insertSquaredPage() {
  return insertNotebookPage(account.database, 'item', {
    pageId: 'new',
    pageIndex: 1,
    paper: 'squared',
  });
}

beforeEach(async () => {
  installFakeServer().isOnline = false;
  account = await createTestAccount();
  await addNotebook(account.database, { id: 'item', pageCount: 2 });
  await addAnnotation('0', 'Question');
  await addAnnotation('1', 'Answer');
});

it('numbers the pages of a sent notebook in their current order', async () => {
  await moveNotebookPage(account.database, 'item', '1', 0);

  expect(await readNotes(await attachNotebook())).toEqual([
    ['0', 'Answer'],
    ['1', 'Question'],
  ]);
});

it('sends neither a deleted page nor its annotations', async () => {
  await deleteNotebookPage(account.database, 'item', '0');

  const attachment = await attachNotebook();

  expect(attachment.pageCount).toBe(1);
  expect(await readNotes(attachment)).toEqual([['0', 'Answer']]);
});

it("sends each page's paper", async () => {
  await insertSquaredPage();

  const attachment = await attachNotebook();

  const papers = listAttachmentPapers(attachment, await readSnapshot(account, attachment));
  expect(papers).toEqual(['ruled', 'squared', 'ruled']);
});

it('keeps the papers in a corrected copy', async () => {
  await insertSquaredPage();
  const base = await readSnapshot(account, await attachNotebook());

  const snapshotKey = await writeSnapshot(account, 'attachment', { base });

  expect((await readSnapshot(account, { snapshotKey })).papers).toEqual(base.papers);
});

it.each([
  [1, 'reordered pages', () => moveNotebookPage(account.database, 'item', '1', 0)],
  [2, 'mixed papers', insertSquaredPage],
  [2, 'a text box', () => addAnnotation('0', 'Typed', TEXT_BOX)],
])('writes snapshot version %i for %s', async (expectedVersion, _description, editNotebook) => {
  await editNotebook();

  expect(await readVersion(await attachNotebook())).toBe(expectedVersion);
});
