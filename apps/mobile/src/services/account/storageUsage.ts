import { unwrap } from '@deskleaf/api-client';

import { getDatabaseBytes } from '@/database/account/storageRepository';
import { listItems, type LibraryItem } from '@/database/library/libraryRepository';
import { getQueuedFileKeys } from '@/database/sync/sendQueueRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { getBookDirectoryPath } from '@/services/common/filePaths';
import { getItemFilePath } from '@/services/library/itemFiles';

export interface DownloadedBook {
  book: LibraryItem<'book'>;
  sizeBytes: number;
}

function sumSizes(items: { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export async function fetchServerStorage({ api }: AccountContext) {
  const { usedBytes, handouts, media } = await unwrap(api.GET('/library'));
  return {
    usedBytes,
    handoutBytes: sumSizes(handouts),
    mediaBytes: sumSizes(media),
    fileKeys: new Set([...handouts, ...media].map(({ fileKey }) => fileKey)),
  };
}

export async function measureDeviceStorage({
  adapters: { files },
  database,
  directoryPath,
}: AccountContext) {
  const books: DownloadedBook[] = [];
  for (const book of await listItems(database, 'book')) {
    const sizeBytes = await files.getDirectorySize(getBookDirectoryPath(book.id));
    if (sizeBytes > 0) books.push({ book, sizeBytes });
  }
  const fileBytes = await files.getDirectorySize(directoryPath);
  const databaseBytes = await getDatabaseBytes(database);
  return {
    books: books.sort((first, second) => second.sizeBytes - first.sizeBytes),
    fileBytes,
    databaseBytes,
    usedBytes: sumSizes(books) + fileBytes + databaseBytes,
    availableBytes: await files.getAvailableBytes(),
  };
}

/** Removes only the files that the server confirms it has now. Returns the bytes freed. */
export async function removeBackedUpFiles(context: AccountContext): Promise<number> {
  const { adapters, database } = context;
  const { fileKeys: serverKeys } = await fetchServerStorage(context);
  const queuedKeys = await getQueuedFileKeys(database);
  const items = [
    ...(await listItems(database, 'handout')),
    ...(await listItems(database, 'media')),
  ];
  let freedBytes = 0;
  for (const item of items) {
    if (!serverKeys.has(item.fileKey) || queuedKeys.has(item.fileKey)) continue;
    const path = getItemFilePath(context, item);
    freedBytes += (await adapters.files.getSize(path)) ?? 0;
    await adapters.files.remove(path);
  }
  return freedBytes;
}
