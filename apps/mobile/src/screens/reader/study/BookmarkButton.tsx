import { IconButton } from '@/components/common/IconButton';

import { useBookmarks } from './useBookmarks';

export function BookmarkButton({ itemId, pageIndex }: { itemId: string; pageIndex: number }) {
  const { query, addPage, removePage } = useBookmarks(itemId);
  const isBookmarked = query.data?.includes(pageIndex);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? 'Remove bookmark' : 'Bookmark this page'}
      color={isBookmarked ? 'primary' : 'text'}
      onPress={() => (isBookmarked ? removePage : addPage)(pageIndex)}
    />
  );
}
