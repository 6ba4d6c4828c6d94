import { randomUUID } from 'node:crypto';

import { deleteNotebookPage } from '@/database/library/notebookPageRepository';
import { annotations } from '@/database/schema/annotations';
import { addNotebook } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { getPageRevision, listPageIdsAnnotatedSince } from './pageActivityRepository';

let database;
let itemId: string;

beforeEach(async () => {
  ({ database } = await createTestContext());
  itemId = (await addNotebook(database)).id;
});

function insertNote(pageId: string, editedAt: number | null) {
  const content = { kind: 'note', x: 0, y: 0, text: 'Answer' };
  return database
    .insert(annotations)
    .values({ id: randomUUID(), itemId, pageId, zIndex: 1, content, editedAt });
}

it('lists the pages whose latest annotation is not older than sinceMs', async () => {
  await insertNote('0', 999);
  await insertNote('10', 1000);
  await insertNote('2', 5);
  await insertNote('2', 2000);

  expect(await listPageIdsAnnotatedSince(database, itemId, 1000)).toEqual(['2', '10']);
});

it('lists a page whose annotations have no time', async () => {
  await insertNote('3', null);

  expect(await listPageIdsAnnotatedSince(database, itemId, 1000)).toEqual(['3']);
});

it('lists a page that has an old annotation and one without a time', async () => {
  await insertNote('3', 5);
  await insertNote('3', null);

  expect(await listPageIdsAnnotatedSince(database, itemId, 1000)).toEqual(['3']);
});

it('leaves out a deleted page', async () => {
  await insertNote('3', 2000);
  await deleteNotebookPage(database, itemId, '3');

  expect(await listPageIdsAnnotatedSince(database, itemId, 1000)).toEqual([]);
});

it('changes the revision when an annotation is replaced', async () => {
  await insertNote('0', 1000);
  const revision = await getPageRevision(database, itemId, '0');
  await database.delete(annotations);
  await insertNote('0', 2000);

  expect(await getPageRevision(database, itemId, '0')).not.toBe(revision);
});
