import type { Queryable } from '@/database/database';
import { findBookContent } from '@/database/library/bookRepository';
import { getPageSourceId } from '@/database/messages/attachmentRepository';
import { bookContents } from '@/database/schema/library';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';

async function readBookIndex(database: Queryable, itemId: string) {
  const content = await findBookContent(database, await getPageSourceId(database, itemId));
  return { outline: content?.outline ?? [], labels: content?.pages.map((page) => page.label) };
}

/** Returns an item's outline and page labels. Only a book has an outline and printed labels. */
export function useBookIndex(itemId: string) {
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['bookIndex', itemId],
    tables: [bookContents],
    read: (database) => readBookIndex(database, itemId),
  });
  return {
    outline: data?.outline,
    error,
    refetch,
    getPageLabel: (pageIndex: number) =>
      data ? (data.labels?.[pageIndex] ?? String(pageIndex + 1)) : '…',
  };
}
