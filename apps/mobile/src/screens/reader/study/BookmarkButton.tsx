import { IconButton } from '@/components/common/IconButton';
import { useIntl } from '@/hooks/common/useIntl';

import { useBookmarks } from './useBookmarks';

export function BookmarkButton({ itemId, pageIndex }: { itemId: string; pageIndex: number }) {
  const { formatMessage } = useIntl();
  const { query, addPage, removePage } = useBookmarks(itemId);
  const isBookmarked = query.data?.includes(pageIndex);
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={
        isBookmarked
          ? formatMessage({ id: 'reader.bookmark.remove', defaultMessage: 'Remove bookmark' })
          : formatMessage({ id: 'reader.bookmark.add', defaultMessage: 'Bookmark this page' })
      }
      color={isBookmarked ? 'primary' : 'text'}
      onPress={() => (isBookmarked ? removePage : addPage)(pageIndex)}
    />
  );
}
