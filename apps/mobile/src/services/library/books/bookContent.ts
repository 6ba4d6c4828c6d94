import { unwrap } from '@deskleaf/api-client';

import {
  findBookContent,
  insertBookContent,
  type BookContent,
} from '@/database/library/bookRepository';
import type { AccountContext } from '@/services/common/accountContext';

async function ensureBookContent(
  { api, database }: AccountContext,
  bookId: string,
): Promise<BookContent> {
  const storedContent = await findBookContent(database, bookId);
  if (storedContent) return storedContent;
  const { pages, outline, extras } = await unwrap(
    api.GET('/books/{id}', { params: { path: { id: bookId } } }),
  );
  await insertBookContent(database, bookId, { pages, outline, extras });
  return { pages, outline, extras };
}

/** Concurrent calls of the returned function for one `bookId` share a request. */
export function createBookContentLoader(context: AccountContext) {
  const loadsByBookId = new Map<string, Promise<BookContent>>();

  return (bookId: string): Promise<BookContent> => {
    const load =
      loadsByBookId.get(bookId) ??
      ensureBookContent(context, bookId).finally(() => loadsByBookId.delete(bookId));
    loadsByBookId.set(bookId, load);
    return load;
  };
}
