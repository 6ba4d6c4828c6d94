import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useAccount } from '@/hooks/common/useAccount';
import { getBookCoverPath, getBookFilePath } from '@/services/common/filePaths';
import type { BookDownloadState } from '@/services/library/books/bookDownloads';
import type { PublisherFile } from '@/services/library/books/bookFiles';

function usePublisherFileUri({ bookId, fileKey, path }: PublisherFile): string | null {
  const { bookDownloads, adapters } = useAccount();
  const isStored = useStore(bookDownloads.store, () => bookDownloads.hasFile(path));
  useEffect(
    () => (isStored ? undefined : bookDownloads.requestFile({ bookId, fileKey, path })),
    [bookDownloads, isStored, bookId, fileKey, path],
  );
  return isStored ? adapters.files.getUri(path) : null;
}

/** Returns `null` until the book's WebP image is on the device, and downloads it ahead of others. */
export function useBookFileUri(bookId: string, fileKey: string): string | null {
  return usePublisherFileUri({ bookId, fileKey, path: getBookFilePath(bookId, fileKey) });
}

export function useBookCoverUri(coverKey: string): string | null {
  return usePublisherFileUri({ bookId: null, fileKey: coverKey, path: getBookCoverPath(coverKey) });
}

/**
 * Re-renders only when this book's status or whole percent changes. Returns `undefined` until its
 * files have been listed, and when `bookId` is `null`.
 */
export function useBookDownloadState(bookId: string | null): BookDownloadState | undefined {
  const { bookDownloads } = useAccount();
  const state = useStore(
    bookDownloads.store,
    useShallow((states) => (bookId === null ? undefined : states[bookId])),
  );
  const isInspected = state !== undefined;
  useEffect(() => {
    // The only failure is a database that closed at sign-out.
    if (bookId !== null && !isInspected) bookDownloads.inspectBook(bookId).catch(() => undefined);
  }, [bookDownloads, bookId, isInspected]);
  return state;
}
