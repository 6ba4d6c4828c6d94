import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import { useIntl } from '@/hooks/common/useIntl';
import { getColumnCount, getMediaColumnCount, useCoverGrid } from '@/hooks/library/useCoverGrid';
import type { TabAction } from '@/screens/library/useTabActions';
import { usePreferencesStore } from '@/stores/common/preferencesStore';

import { EmptyShelf, NoMatches } from './EmptyShelf';
import { HiddenBooksButton } from './HiddenBooksButton';
import { ItemDialogSheet, type ItemDialog } from './ItemDialogSheet';
import { ShelfList, ShelfSkeleton } from './ShelfList';
import { ShelfToolbar } from './ShelfToolbar';
import type { ShelfState } from './useShelf';

/** The content of one library tab, in each of its states. */
export function Shelf({ shelf, actions }: { shelf: ShelfState; actions: TabAction[] }) {
  const { formatMessage } = useIntl();
  const { tab, items, collections, collectionId, searchText } = shelf;
  const { grid, onLayout } = useCoverGrid(tab === 'media' ? getMediaColumnCount : getColumnCount);
  const isGrid = usePreferencesStore((state) => state.libraryViewMode === 'grid');
  const [dialog, setDialog] = useState<ItemDialog | null>(null);

  function renderContent() {
    if (shelf.error) {
      return (
        <ErrorState
          title={formatMessage({
            id: 'library.shelf.errorTitle',
            defaultMessage: 'Your library did not load',
          })}
          error={shelf.error}
          onRetry={shelf.refetch}
        />
      );
    }
    const skeleton = <ShelfSkeleton grid={isGrid ? grid : null} />;
    if (shelf.isEmpty)
      return (
        <LibrarySyncGate skeleton={skeleton}>
          <EmptyShelf tab={tab} actions={actions} />
        </LibrarySyncGate>
      );
    if (items?.length === 0)
      return <NoMatches searchText={searchText} onShowAll={shelf.clearFilters} />;
    if (!items || (isGrid && grid.coverWidth === 0)) return skeleton;
    // A new key returns the list to its top.
    const listKey = [tab, collectionId, shelf.sortOrder, isGrid].join();
    return (
      <ShelfList
        key={listKey}
        items={items}
        grid={isGrid ? grid : null}
        footer={tab === 'books' ? <HiddenBooksButton /> : null}
        onOpenDialog={setDialog}
      />
    );
  }

  return (
    <View testID="shelf" style={styles.shelf} onLayout={onLayout}>
      {!shelf.isEmpty && (
        <ShelfToolbar
          tab={tab}
          itemCount={items?.length}
          collections={collections}
          collectionId={collectionId}
          onSelectCollection={shelf.selectCollection}
        />
      )}
      {renderContent()}
      {dialog && <ItemDialogSheet dialog={dialog} onChange={setDialog} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flex: 1 },
});
