import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { useBookIndex } from '@/hooks/library/useBookIndex';
import { showToast } from '@/stores/common/overlayStore';

import { PageList, type PageListProps } from './PageList';
import { useBookmarks } from './useBookmarks';

export function BookmarkList(props: PageListProps) {
  const { query, addPage, removePage } = useBookmarks(props.itemId);
  const { getPageLabel } = useBookIndex(props.itemId);

  function removeWithUndo(pageIndex: number): void {
    const action = { label: 'Undo', onPress: () => addPage(pageIndex) };
    removePage(pageIndex, { onSuccess: () => showToast({ message: 'Bookmark removed', action }) });
  }

  return (
    <PageList
      {...props}
      query={query}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title="No bookmarks yet"
          hint="Tap the bookmark above a page to find it again here."
        />
      }
      createRow={(pageIndex) => ({
        pageIndex,
        leading: <IconTile icon="bookmark" tone="primary" />,
        trailingAction: (
          <IconButton
            icon="trash-outline"
            label={`Remove bookmark on page ${getPageLabel(pageIndex)}`}
            color="mutedText"
            onPress={() => removeWithUndo(pageIndex)}
          />
        ),
      })}
    />
  );
}
