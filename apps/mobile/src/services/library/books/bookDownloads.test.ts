import { waitFor } from '@testing-library/react-native';

import { listPendingDownloadIds } from '@/database/library/bookRepository';
import type { AccountOptions } from '@/services/common/accountContext';
import {
  getBookCoverPath,
  getBookDirectoryPath,
  getBookFilePath,
} from '@/services/common/filePaths';
import { createTestAdapters } from '@test/createTestAdapters';
import { createErrorResponse } from '@test/fakeServer';
import {
  addLicence,
  BOOK_FILE_BYTES,
  createLicence,
  installBookServer,
} from '@test/libraryFixtures';
import { createTestContext, createTestSession } from '@test/testAccount';

import type { BookDownloadState } from './bookDownloads';
import { MAX_CONCURRENT_DOWNLOADS } from './downloadQueue';
import { startBookDownloads } from './startBookDownloads';

const licence = createLicence({ pageCount: 3 });
const bookId = licence.book.id;
const FILE_COUNT = 9;

let server: ReturnType<typeof installBookServer>;

beforeEach(() => {
  server = installBookServer([licence]);
});

async function openDownloads(options: Partial<AccountOptions> = {}) {
  const context = await createTestContext(options);
  await addLicence(context.database, licence);
  const downloads = startBookDownloads(context);
  return {
    context,
    downloads,
    listFileNames: () => context.adapters.files.listFileNames(getBookDirectoryPath(bookId)),
    waitForStatus: (status: BookDownloadState['status']) =>
      waitFor(() => expect(downloads.store.getState()[bookId]?.status).toBe(status), {
        timeout: 5000,
      }),
  };
}

async function openDownloadedBook(options: Partial<AccountOptions> = {}) {
  const device = await openDownloads(options);
  await device.downloads.startDownload(bookId);
  await device.waitForStatus('downloaded');
  return device;
}

/** Holds every file request until the returned function is called. */
function holdFileRequests() {
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  const onFileRequest = jest.fn(() => release);
  server.files.onFileRequest = onFileRequest;
  return { releaseRequests, onFileRequest };
}

function dropZoomRequests() {
  server.files.onFileRequest = (fileKey) => {
    if (fileKey.startsWith('zoom')) throw new TypeError('Network request failed');
  };
}

it('downloads the current page, then screen resolution, thumbnails and zoom resolution', async () => {
  const { downloads, waitForStatus } = await openDownloads();

  downloads.setCurrentPage(bookId, 2);
  await waitForStatus('downloaded');

  expect(server.files.servedKeys).toEqual(
    ['screen', 'thumbnail', 'zoom'].flatMap((kind) => [`${kind}-2`, `${kind}-1`, `${kind}-0`]),
  );
});

it('downloads a requested file before the queued ones', async () => {
  const { downloads, waitForStatus } = await openDownloads();
  const { releaseRequests, onFileRequest } = holdFileRequests();
  await downloads.startDownload(bookId);
  await waitFor(() => expect(onFileRequest).toHaveBeenCalled());

  downloads.requestFile({ bookId, fileKey: 'zoom-2', path: getBookFilePath(bookId, 'zoom-2') });
  releaseRequests();
  await waitForStatus('downloaded');

  expect(server.files.servedKeys[MAX_CONCURRENT_DOWNLOADS]).toBe('zoom-2');
});

it('downloads the current page before the covers that were requested earlier', async () => {
  const { downloads, waitForStatus } = await openDownloads();
  await downloads.loadBookContent(bookId);
  const { releaseRequests, onFileRequest } = holdFileRequests();
  for (const fileKey of ['cover-a', 'cover-b', 'cover-c']) {
    downloads.requestFile({ bookId: null, fileKey, path: getBookCoverPath(fileKey) });
  }
  await waitFor(() => expect(onFileRequest).toHaveBeenCalledTimes(MAX_CONCURRENT_DOWNLOADS));

  downloads.setCurrentPage(bookId, 1);
  await waitForStatus('downloading');
  releaseRequests();
  await waitForStatus('downloaded');

  expect(server.files.servedKeys[MAX_CONCURRENT_DOWNLOADS]).toBe('screen-1');
});

it('fetches the page list once for concurrent callers', async () => {
  const { downloads } = await openDownloads();

  await Promise.all([downloads.loadBookContent(bookId), downloads.loadBookContent(bookId)]);

  expect(server.requests).toHaveLength(1);
});

it('has at most two requests in progress', async () => {
  const { downloads } = await openDownloads();
  const { releaseRequests, onFileRequest } = holdFileRequests();

  await downloads.startDownload(bookId);

  await waitFor(() => expect(onFileRequest).toHaveBeenCalled());
  const requestCount = onFileRequest.mock.calls.length;
  releaseRequests();
  expect(requestCount).toBe(2);
});

it('does not download a book until it is asked to', async () => {
  const { downloads } = await openDownloads();

  await downloads.inspectBook(bookId);

  expect(downloads.store.getState()[bookId]).toEqual({ status: 'notDownloaded', percent: 0 });
  expect(server.requests).toEqual([]);
});

it('continues a download that was requested offline when the connection returns', async () => {
  const { context, downloads, waitForStatus, listFileNames } = await openDownloads();
  server.isOnline = false;
  await downloads.startDownload(bookId);
  await waitForStatus('waiting');

  server.isOnline = true;
  context.connectivity.setState({ isOnline: true });
  await waitForStatus('downloaded');

  expect(await listFileNames()).toHaveLength(FILE_COUNT);
});

it('resumes after a restart without fetching a stored file again', async () => {
  const options = { session: createTestSession(), adapters: createTestAdapters() };
  const firstRun = await openDownloads(options);
  dropZoomRequests();
  await firstRun.downloads.startDownload(bookId);
  await firstRun.waitForStatus('waiting');
  firstRun.context.abort();
  await firstRun.context.database.close();
  server = installBookServer([licence]);

  await (await openDownloads(options)).waitForStatus('downloaded');

  expect(server.files.servedKeys).toEqual(['zoom-0', 'zoom-1', 'zoom-2']);
});

it('retries after a server error', async () => {
  const { downloads, waitForStatus, listFileNames } = await openDownloads();
  server.files.onFileRequest = jest
    .fn()
    .mockReturnValueOnce(createErrorResponse(500, 'internal_error'));

  await downloads.startDownload(bookId);
  await waitForStatus('downloaded');

  expect(await listFileNames()).toHaveLength(FILE_COUNT);
});

it('downloads the other files and reports a failure when one file is rejected', async () => {
  const { downloads, waitForStatus, listFileNames } = await openDownloads();
  server.files.onFileRequest = (fileKey) =>
    fileKey === 'screen-1' && createErrorResponse(404, 'not_found');

  await downloads.startDownload(bookId);
  await waitForStatus('failed');

  expect(await listFileNames()).toHaveLength(FILE_COUNT - 1);
});

it('reports a full device and completes when retried with free space', async () => {
  const { context, downloads, waitForStatus, listFileNames } = await openDownloads();
  const getAvailableBytes = jest
    .spyOn(context.adapters.files, 'getAvailableBytes')
    .mockResolvedValue(0);
  await downloads.startDownload(bookId);
  await waitForStatus('deviceFull');

  getAvailableBytes.mockRestore();
  await downloads.startDownload(bookId);
  await waitForStatus('downloaded');

  expect(await listFileNames()).toHaveLength(FILE_COUNT);
});

it('measures the stored files', async () => {
  const { downloads } = await openDownloadedBook();

  expect(await downloads.measureDownload(bookId)).toBe(FILE_COUNT * BOOK_FILE_BYTES);
});

it('removes the pages but keeps the cover', async () => {
  const { context, downloads, listFileNames } = await openDownloadedBook();
  await context.adapters.files.write(getBookCoverPath('cover'), 'image');

  await downloads.removeDownload(bookId);

  expect(downloads.store.getState()[bookId]).toEqual({ status: 'notDownloaded', percent: 0 });
  expect(await listFileNames()).toEqual([]);
  expect(await context.adapters.files.getSize(getBookCoverPath('cover'))).toBe(5);
});

it('leaves no file and nothing to resume when a running download is removed', async () => {
  const { context, downloads, listFileNames } = await openDownloads();
  const { releaseRequests, onFileRequest } = holdFileRequests();
  await downloads.startDownload(bookId);
  await waitFor(() => expect(onFileRequest).toHaveBeenCalled());

  const removal = downloads.removeDownload(bookId);
  releaseRequests();
  await removal;

  expect(await listFileNames()).toEqual([]);
  expect(await listPendingDownloadIds(context.database)).toEqual([]);
});

it('requests only the three images of a page that is downloaded again', async () => {
  const { downloads, waitForStatus } = await openDownloadedBook();
  const onFileRequest = jest.fn();
  server.files.onFileRequest = onFileRequest;

  await downloads.redownloadPage(bookId, 1);
  await waitForStatus('downloaded');

  expect(onFileRequest).toHaveBeenCalledTimes(3);
});

it('uses the files that another account downloaded', async () => {
  const adapters = createTestAdapters();
  await openDownloadedBook({ adapters });

  await openDownloadedBook({ adapters });

  expect(server.files.servedKeys).toHaveLength(FILE_COUNT);
});

it('shows a book as not downloaded after another account removed its files', async () => {
  const options = { session: createTestSession(), adapters: createTestAdapters() };
  const firstRun = await openDownloadedBook(options);
  firstRun.context.abort();
  await firstRun.context.database.close();
  await (await openDownloads({ adapters: options.adapters })).downloads.removeDownload(bookId);

  const { downloads } = await openDownloads(options);
  await downloads.inspectBook(bookId);

  expect(downloads.store.getState()[bookId]?.status).toBe('notDownloaded');
});

it('loads stored book content offline', async () => {
  const { downloads } = await openDownloads();
  await downloads.loadBookContent(bookId);
  server.isOnline = false;

  expect((await downloads.loadBookContent(bookId)).pages).toHaveLength(3);
});
