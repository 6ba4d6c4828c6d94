import {
  addBookmark,
  listBookmarkedPages,
  removeBookmark,
} from '@/database/reader/bookmarkRepository';
import { notebookPages } from '@/database/schema/library';
import { bookmarks } from '@/database/schema/study';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';

export function useBookmarks(itemId: string) {
  const { database } = useAccount();
  const query = useLocalQuery({
    queryKey: ['bookmarks', itemId],
    tables: [bookmarks, notebookPages],
    read: (queryable) => listBookmarkedPages(queryable, itemId),
  });
  const add = useAction((pageIndex: number) => addBookmark(database, itemId, pageIndex));
  const remove = useAction((pageIndex: number) => removeBookmark(database, itemId, pageIndex));
  return { query, addPage: add.mutate, removePage: remove.mutate };
}
