import type { Schemas } from '@deskleaf/api-client';
import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import type { Account } from '@/services/account/account';
import type { BookExtra } from '@/services/extras/extraFiles';

export interface BookExtras {
  /** In page order. */
  extras: BookExtra[];
  /** Returns the printed label, or else the page number. */
  getPageLabel: (pageIndex: number) => string;
  /** Returns the title of the section that contains the page. */
  getSectionTitle: (pageIndex: number) => string | undefined;
}

/** Returns the first entry that starts on the page, or else the chapter that contains it. */
function findSection(outline: Schemas['OutlineEntry'][], pageIndex: number) {
  return (
    outline.find((entry) => entry.pageIndex === pageIndex) ??
    outline.filter((entry) => entry.depth === 0 && entry.pageIndex < pageIndex).pop()
  );
}

async function loadBookExtras(account: Account, bookId: string): Promise<BookExtras> {
  const { extras, pages, outline } = await account.bookDownloads.loadBookContent(bookId);
  return {
    extras: extras
      .map((extra) => ({ ...extra, bookId }))
      .sort((first, second) => first.pageIndex - second.pageIndex),
    getPageLabel: (pageIndex) => pages[pageIndex]?.label ?? String(pageIndex + 1),
    getSectionTitle: (pageIndex) => findSection(outline, pageIndex)?.title,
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
