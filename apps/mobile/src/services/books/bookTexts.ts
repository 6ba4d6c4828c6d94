import { isTransientError, unwrap } from '@deskleaf/api-client';
import { getTableName } from 'drizzle-orm';

import { listItems, type LibraryItem } from '../../database/libraryRepository';
import { deletePageTexts, hasPageTexts, replacePageTexts } from '../../database/pageTextRepository';
import { hasBookContent } from '../../database/readerRepository';
import { books, libraryItems } from '../../database/schema/library';
import type { AccountContext } from '../accountContext';
import { getBackoffDelayMs } from '../backoff';
import { subscribeToForeground, subscribeToReconnect } from '../connectivity';
import { createTrigger } from '../createTrigger';
import { getBookDirectoryPath } from '../filePaths';
import type { BookDownloads } from './bookDownloads';

type BookTextContext = AccountContext & { bookDownloads: BookDownloads };

const WATCHED_TABLE_NAMES = [books, libraryItems].map(getTableName);

/** Stores the text of every page of the book, unless it is already stored. */
export async function ensureBookText(
  { api, database }: Pick<AccountContext, 'api' | 'database'>,
  bookId: string,
): Promise<void> {
  if (await hasPageTexts(database, bookId)) return;
  const { pages } = await unwrap(api.GET('/books/{id}/text', { params: { path: { id: bookId } } }));
  await database.runTransaction((transaction) => replacePageTexts(transaction, bookId, pages));
}

async function reconcileBookText(context: BookTextContext, book: LibraryItem<'book'>) {
  // The files decide, because any account on the device can download or remove them.
  const fileNames = await context.adapters.files.listFileNames(getBookDirectoryPath(book.id));
  if (book.isDownloadPending || fileNames.length > 0) {
    // Without its page list, a search hit in the book could not open offline.
    if (!(await hasBookContent(context.database, book.id))) {
      await context.bookDownloads.loadBookContent(book.id);
    }
    await ensureBookText(context, book.id);
  } else if (await hasPageTexts(context.database, book.id)) {
    await deletePageTexts(context.database, book.id);
  }
}

/** Keeps the text of exactly those books that are downloaded or being downloaded. */
export function startBookTextDownloads(context: BookTextContext): void {
  const { connectivity, database, signal } = context;
  const queueRun = createTrigger(context, reconcileBooks);
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function reconcileBooks(): Promise<void> {
    clearTimeout(retryTimer);
    const errors: unknown[] = [];
    for (const book of await listItems(database, 'book')) {
      await reconcileBookText(context, book).catch((error: unknown) => errors.push(error));
    }
    failureCount = errors.some(isTransientError) ? failureCount + 1 : 0;
    // While offline, the reconnect is the retry.
    if (failureCount > 0 && connectivity.getState().isOnline && !signal.aborted) {
      retryTimer = setTimeout(queueRun, getBackoffDelayMs(failureCount));
    }
  }

  database.subscribe((tableNames) => {
    if (WATCHED_TABLE_NAMES.some((name) => tableNames.has(name))) queueRun();
  });
  subscribeToReconnect(connectivity, signal, queueRun);
  subscribeToForeground(signal, queueRun);
  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  queueRun();
}
