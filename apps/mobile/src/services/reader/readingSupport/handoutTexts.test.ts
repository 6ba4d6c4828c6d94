import { waitFor } from '@testing-library/react-native';

import { findPageText } from '@/database/reader/pageTextRepository';
import { handouts, libraryItems } from '@/database/schema/library';
import { storedAttachments } from '@/database/schema/messaging';
import { installFakeServer } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { startHandoutTextDownloads } from './handoutTexts';
import { loadPageText } from './loadPageText';

const SOURCE = { kind: 'handout', itemId: 'item' };
const PAGES = [
  { index: 0, text: 'Piove.' },
  { index: 1, text: '' },
];

async function receiveWorksheet() {
  const server = installFakeServer({
    'GET /files/key/text': () => ({ language: 'it', pages: PAGES }),
  });
  const context = await createTestContext();
  startHandoutTextDownloads(context);
  const data = { type: 'handout', fileKey: 'key' };
  await context.database
    .insert(storedAttachments)
    .values({ id: 'item', messageId: 'message', senderName: 'Teacher', data });
  await waitFor(async () => expect(await findPageText(context.database, 'item', 0)).toBe('Piove.'));
  server.isOnline = false;
  return context;
}

it.each([
  [0, { paragraphs: ['Piove.'], language: 'it' }],
  [1, { missingReason: 'noText' }],
  [2, { missingReason: 'notExtracted' }],
])('loads pageIndex %i of a received worksheet offline as %j', async (pageIndex, expected) => {
  const context = await receiveWorksheet();

  expect(await loadPageText(context, SOURCE, pageIndex)).toMatchObject(expected);
});

it('deletes the text of a worksheet that is taken away', async () => {
  const { database } = await receiveWorksheet();

  await database.delete(storedAttachments);

  await waitFor(async () => expect(await findPageText(database, 'item', 0)).toBeNull());
});

it('reports a handout that is not uploaded yet', async () => {
  const context = await createTestContext();
  const item = { id: 'item', type: 'handout', title: 'Sheet', createdAt: 0 };
  const file = { fileKey: 'key', sizeBytes: 1, pageCount: 1, pageSizes: [] };
  await context.database.insert(libraryItems).values(item);
  await context.database.insert(handouts).values({ id: 'item', ...file, uploadState: 'uploading' });

  expect(await loadPageText(context, SOURCE, 0)).toMatchObject({ missingReason: 'notUploaded' });
});
