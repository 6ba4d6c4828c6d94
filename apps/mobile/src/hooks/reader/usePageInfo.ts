import { useMemo } from 'react';

import { listBookPages, type BookPage } from '@/database/reader/readerRepository';
import { bookContents, type PageSize, type Paper } from '@/database/schema/library';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';
import { A4_SIZE, getPaperSize } from '@/utils/reader/paperSize';

const PAGES_PER_QUERY = 32;
const UNUSED_PAGES_TIMEOUT_MS = 2000;

export interface PageInfo {
  pageIndex: number;
  /** The printed label, or else the page number. */
  label: string;
  size: PageSize;
  bookPage?: BookPage;
  paper?: Paper;
}

/** Returns `null` outside the document, and while a book's page is being read from SQLite. */
export function usePageInfo({ source, pageCount }: ReaderDocument, pageIndex: number) {
  const isInRange = pageIndex >= 0 && pageIndex < pageCount;
  const bookId = source.kind === 'book' ? source.bookId : '';
  const startIndex = pageIndex - (pageIndex % PAGES_PER_QUERY);
  const { data: bookPages } = useLocalQuery({
    queryKey: ['bookPages', bookId, startIndex],
    tables: [bookContents],
    read: (database) => listBookPages(database, bookId, startIndex, PAGES_PER_QUERY),
    enabled: isInRange && source.kind === 'book',
    gcTime: UNUSED_PAGES_TIMEOUT_MS,
  });
  const bookPage = bookPages?.[pageIndex - startIndex];

  return useMemo((): PageInfo | null => {
    if (!isInRange) return null;
    if (source.kind === 'book') {
      return bookPage ? { pageIndex, label: bookPage.label, size: bookPage, bookPage } : null;
    }
    const size =
      source.kind === 'pdf' ? source.pageSizes?.[pageIndex] : getPaperSize(source.pageHeight);
    const paper = source.kind === 'paper' ? source.papers[pageIndex] : undefined;
    return { pageIndex, label: String(pageIndex + 1), size: size ?? A4_SIZE, paper };
  }, [isInRange, source, pageIndex, bookPage]);
}
