import { waitFor } from '@testing-library/react-native';

import { findPageText } from '@/database/reader/pageTextRepository';
import { hasBookContent } from '@/database/reader/readerRepository';
import { getBookFilePath } from '@/services/common/filePaths';
import { createTestAdapters } from '@test/createTestAdapters';
import { addLicence, createLicence, installBookServer } from '@test/libraryFixtures';
import { createTestContext } from '@test/testAccount';

import { startBookTextDownloads } from './bookTexts';
import { startBookDownloads } from './startBookDownloads';

const licence = createLicence();
const bookId = licence.book.id;
const PAGE_TEXT = 'The water cycle';

let server;

beforeEach(() => {
  server = installBookServer([licence]);
});

async function openDevice(options = {}) {
  const context = await createTestContext(options);
  const bookDownloads = startBookDownloads(context);
  startBookTextDownloads({ ...context, bookDownloads });
  await addLicence(context.database, licence);
  const expectText = (text) =>
    waitFor(async () => expect(await findPageText(context.database, bookId, 0)).toBe(text), {
      timeout: 5000,
    });
  return { ...context, bookDownloads, expectText };
}

it('stores the text with the download', async () => {
  const { bookDownloads, expectText } = await openDevice();

  await bookDownloads.startDownload(bookId);

  await expectText(PAGE_TEXT);
});

it('stores the text and page list of a book that another account downloaded', async () => {
  const adapters = createTestAdapters();
  await adapters.files.write(getBookFilePath(bookId, 'screen-0'), 'image');

  const { database, expectText } = await openDevice({ adapters });

  await expectText(PAGE_TEXT);
  expect(await hasBookContent(database, bookId)).toBe(true);
});

it('stores the text when the connection returns', async () => {
  const { bookDownloads, connectivity, expectText } = await openDevice();
  server.isOnline = false;
  await bookDownloads.startDownload(bookId);
  await waitFor(() => expect(connectivity.getState().isOnline).toBe(false));

  server.isOnline = true;
  connectivity.setState({ isOnline: true });

  await expectText(PAGE_TEXT);
});

it('removes the text with the download', async () => {
  const { bookDownloads, expectText } = await openDevice();
  await bookDownloads.startDownload(bookId);
  await expectText(PAGE_TEXT);

  await bookDownloads.removeDownload(bookId);

  await expectText(null);
});
