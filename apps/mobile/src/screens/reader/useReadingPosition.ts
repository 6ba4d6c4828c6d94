import { useCallback, useEffect, useState } from 'react';

import { saveReadingPosition } from '../../database/readingPositionRepository';
import { useAccount } from '../../hooks/useAccount';
import type { ReaderDocument } from './document/readerDocument';

/** Returns a function that stores the page for the next visit and downloads it first. */
export function useReadingPosition(
  itemId: string,
  { source }: ReaderDocument,
  initialPageIndex: number,
): (pageIndex: number) => Promise<void> {
  const { database, bookDownloads } = useAccount();
  const bookId = source.kind === 'book' ? source.bookId : null;
  const savePosition = useCallback(
    (pageIndex: number) => {
      const saving = saveReadingPosition(database, itemId, pageIndex);
      if (bookId) bookDownloads.setCurrentPage(bookId, pageIndex);
      return saving.catch((error: unknown) =>
        console.error(`Saving pageIndex ${pageIndex} failed`, error),
      );
    },
    [database, bookDownloads, itemId, bookId],
  );
  // A reloaded document has a new `initialPageIndex`, which the Reader does not show.
  const [openedPageIndex] = useState(initialPageIndex);
  useEffect(() => void savePosition(openedPageIndex), [savePosition, openedPageIndex]);
  return savePosition;
}
