import { findItem } from '@/database/library/libraryRepository';
import { createNumberedPageIds } from '@/database/library/pageOrder';
import { hasBookContent } from '@/database/reader/readerRepository';

import type { ReaderDocumentLoader } from './readerDocument';
import { requireItem } from './requireItem';

export const loadBook: ReaderDocumentLoader = async ({ database, bookDownloads }, bookId) => {
  const { title, pageCount } = requireItem(await findItem(database, 'book', bookId));
  if (!(await hasBookContent(database, bookId))) await bookDownloads.loadBookContent(bookId);
  return {
    title,
    pageCount,
    pageIds: createNumberedPageIds(pageCount),
    source: { kind: 'book', bookId },
  };
};
