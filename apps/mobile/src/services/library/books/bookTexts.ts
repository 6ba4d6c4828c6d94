import { unwrap } from '@deskleaf/api-client';
import { getTableName } from 'drizzle-orm';

import { listItems, type LibraryItem } from '@/database/library/libraryRepository';
import {
  deletePageTexts,
  hasPageTexts,
  replacePageTexts,
} from '@/database/reader/pageTextRepository';
import { hasBookContent } from '@/database/reader/readerRepository';
import { books, libraryItems } from '@/database/schema/library';
import type { AccountContext } from '@/services/common/accountContext';
import { createTrigger } from '@/services/common/createTrigger';
import { getBookDirectoryPath } from '@/services/common/filePaths';

type BookTextContext = AccountContext & { bookDownloads: { requestText(bookId: string): void } };

const WATCHED_TABLE_NAMES = [books, libraryItems].map(getTableName);

/** Stores the text of every page of the book, unless it is already stored. */
export async function ensureBookText(
  { transferApi, database }: Pick<AccountContext, 'transferApi' | 'database'>,
  bookId: string,
  signal?: AbortSignal,
): Promise<void> {
  if (await hasPageTexts(database, bookId)) return;
  const options = { params: { path: { id: bookId } }, signal };
  const { pages } = await unwrap(transferApi.GET('/books/{id}/text', options));
  await database.runTransaction((transaction) => replacePageTexts(transaction, bookId, pages));
}

/** The files decide, because any account on the device can download or remove them. */
export async function isBookOnDevice(
  { adapters }: Pick<AccountContext, 'adapters'>,
  book: LibraryItem<'book'>,
): Promise<boolean> {
  if (book.isDownloadPending) return true;
  return (await adapters.files.listFileNames(getBookDirectoryPath(book.id))).length > 0;
}

async function reconcileBookText(context: BookTextContext, book: LibraryItem<'book'>) {
  const { database, bookDownloads } = context;
  const isOnDevice = await isBookOnDevice(context, book);
  const hasText = await hasPageTexts(database, book.id);
  if (isOnDevice) {
    if (!hasText || !(await hasBookContent(database, book.id))) bookDownloads.requestText(book.id);
  } else if (hasText) {
    await deletePageTexts(database, book.id);
  }
}

/** Keeps the text of exactly those books that are downloaded or being downloaded. */
export function startBookTextDownloads(context: BookTextContext): void {
  const { database } = context;
  const queueRun = createTrigger(context, async () => {
    for (const book of await listItems(database, 'book')) await reconcileBookText(context, book);
  });

  database.subscribe((tableNames) => {
    if (WATCHED_TABLE_NAMES.some((name) => tableNames.has(name))) queueRun();
  });
  queueRun();
}
