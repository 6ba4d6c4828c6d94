import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ListHint, SEARCHABLE_LIST_PROPS } from '@/components/common/searchableList';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { SkeletonRows } from '@/components/common/Skeleton';
import { ATTACHMENT_FORMATS } from '@/components/messages/attachments/attachmentFormats';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import { LIBRARY_TABLES } from '@/database/library/libraryRepository';
import { ATTACHMENT_TABLES } from '@/database/messages/attachmentRepository';
import { listOpenableItems, type OpenableItem } from '@/database/reader/openableItemRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { spacing } from '@/theme';
import { createTextMatcher } from '@/utils/search/searchText';

import type { PaneItem } from './workspaceStore';

const SEARCH_MIN_ITEM_COUNT = 7;

interface OpenBesideSheetProps {
  title: string;
  excludedItemId: string;
  onSelect: (item: PaneItem) => void;
  onClose: () => void;
}

export function OpenBesideSheet(props: OpenBesideSheetProps) {
  const { title, excludedItemId, onSelect, onClose } = props;
  const { formatMessage } = useIntl();
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['openableItems'],
    tables: [...LIBRARY_TABLES, ...ATTACHMENT_TABLES],
    read: (database) => listOpenableItems(database),
    gcTime: 0,
  });
  const items = data?.filter(({ id }) => id !== excludedItemId) ?? [];

  function renderPlaceholder() {
    if (error) {
      return (
        <ErrorState
          title={formatMessage({
            id: 'reader.workspace.loadError',
            defaultMessage: 'Your library did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      );
    }
    if (!data) return <SkeletonRows rowCount={3} />;
    if (items.length > 0) return <ListHint searchText={searchText} />;
    return (
      <LibrarySyncGate>
        <EmptyState
          icon="journal-outline"
          title={formatMessage({
            id: 'reader.workspace.empty',
            defaultMessage: 'Nothing else to open yet',
          })}
          hint={formatMessage({
            id: 'reader.workspace.emptyHint',
            defaultMessage: 'Make a notebook or add a book in My Library.',
          })}
        />
      </LibrarySyncGate>
    );
  }

  function renderRow({ item }: { item: OpenableItem }) {
    const { name, icon, tone } = ATTACHMENT_FORMATS[item.contentType];
    return (
      <ListRow
        title={item.title}
        subtitle={[formatMessage(name), item.senderName].filter(Boolean).join(' · ')}
        leading={<IconTile icon={icon} tone={tone} />}
        style={styles.row}
        onPress={() => {
          onClose();
          onSelect({ itemType: item.itemType, itemId: item.id });
        }}
      />
    );
  }

  const matchesSearch = createTextMatcher(searchText);
  return (
    <Sheet title={title} hasOwnList onClose={onClose}>
      {items.length >= SEARCH_MIN_ITEM_COUNT && (
        <SearchField
          label={formatMessage({ id: 'reader.study.search', defaultMessage: 'Search' })}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FlashList
        {...SEARCHABLE_LIST_PROPS}
        data={items.filter((item) => matchesSearch(item.title))}
        renderItem={renderRow}
        ListEmptyComponent={renderPlaceholder()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
