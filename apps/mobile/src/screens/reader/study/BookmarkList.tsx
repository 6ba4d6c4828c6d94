import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookIndex } from '@/hooks/library/useBookIndex';
import { showToast } from '@/stores/common/overlayStore';

import { PageList, type PageListProps } from './PageList';
import { useBookmarks } from './useBookmarks';

export function BookmarkList(props: PageListProps) {
  const { formatMessage } = useIntl();
  const { query, addPage, removePage } = useBookmarks(props.itemId);
  const { getPageLabel } = useBookIndex(props.itemId);

  function removeWithUndo(pageIndex: number): void {
    const action = {
      label: formatMessage({ id: 'common.undo', defaultMessage: 'Undo' }),
      onPress: () => addPage(pageIndex),
    };
    const message = formatMessage({
      id: 'reader.bookmark.removed',
      defaultMessage: 'Bookmark removed',
    });
    removePage(pageIndex, { onSuccess: () => showToast({ message, action }) });
  }

  return (
    <PageList
      {...props}
      query={query}
      emptyState={
        <EmptyState
          icon="bookmark-outline"
          title={formatMessage({ id: 'reader.bookmark.empty', defaultMessage: 'No bookmarks yet' })}
          hint={formatMessage({
            id: 'reader.bookmark.emptyHint',
            defaultMessage: 'Tap the bookmark above a page to find it again here.',
          })}
        />
      }
      createRow={(pageIndex) => ({
        pageIndex,
        leading: <IconTile icon="bookmark" tone="primary" />,
        trailingAction: (
          <IconButton
            icon="trash-outline"
            label={formatMessage(
              {
                id: 'reader.bookmark.removeOnPage',
                defaultMessage: 'Remove bookmark on page {pageLabel}',
              },
              { pageLabel: getPageLabel(pageIndex) },
            )}
            color="mutedText"
            onPress={() => removeWithUndo(pageIndex)}
          />
        ),
      })}
    />
  );
}
