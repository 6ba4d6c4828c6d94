import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { showErrorToast } from '../../hooks/useAction';
import type { Account } from '../../services/account';
import type { BookExtra } from '../../services/extras/extraFiles';

// Deeper outline entries name parts of a page, such as an exercise.
const LESSON_DEPTH = 1;

export interface BookExtras {
  /** In page order. */
  extras: BookExtra[];
  /** Returns the printed label, or else the page number. */
  getPageLabel: (pageIndex: number) => string;
  /** Returns the title of the section that contains the page. */
  getSectionTitle: (pageIndex: number) => string | undefined;
}

async function loadBookExtras(account: Account, bookId: string): Promise<BookExtras> {
  const { extras, pages, outline } = await account.bookDownloads.loadBookContent(bookId);
  return {
    extras: extras
      .map((extra) => ({ ...extra, bookId }))
      .sort((first, second) => first.pageIndex - second.pageIndex),
    getPageLabel: (pageIndex) => pages[pageIndex]?.label ?? String(pageIndex + 1),
    getSectionTitle: (pageIndex) =>
      outline.filter((entry) => entry.pageIndex <= pageIndex && entry.depth <= LESSON_DEPTH).pop()
        ?.title,
  };
}

/** Loads a book's extras, and checks which are on the device whenever the screen gains focus. */
export function useBookExtras(bookId: string | null): BookExtras | undefined {
  const account = useAccount();
  const { data } = useQuery({
    queryKey: ['bookExtras', bookId],
    queryFn: bookId === null ? skipToken : () => loadBookExtras(account, bookId),
    staleTime: Infinity,
  });
  useFocusEffect(
    useCallback(() => {
      if (data) account.extraDownloads.inspect(data.extras).catch(showErrorToast);
    }, [account, data]),
  );
  return data;
}
