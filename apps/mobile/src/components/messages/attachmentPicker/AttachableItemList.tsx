import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/common/CheckMark';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SEARCHABLE_LIST_PROPS } from '@/components/common/searchableList';
import { SearchField } from '@/components/common/SearchField';
import { SkeletonRows } from '@/components/common/Skeleton';
import {
  ATTACHMENT_FORMATS,
  describeAttachment,
} from '@/components/messages/attachments/attachmentFormats';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import { LIBRARY_TABLES, listItems, type LibraryItem } from '@/database/library/libraryRepository';
import type { DraftAttachment } from '@/database/schema/messaging';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import {
  createDraftAttachment,
  type AttachableItem,
} from '@/services/messages/attachments/snapshotAttachments';
import { spacing } from '@/theme';
import { createTextMatcher } from '@/utils/search/searchText';

const SEARCH_MIN_ITEM_COUNT = 7;

const EMPTY_STATES = {
  notebook: { icon: 'journal-outline', title: 'No notebooks yet', hint: 'Make one in My Library.' },
  handout: {
    icon: 'document-text-outline',
    title: 'No handouts yet',
    hint: 'Import a PDF, such as a worksheet, from this device.',
  },
  book: { icon: 'book-outline', title: 'No books yet', hint: 'Redeem a code in My Library.' },
  media: {
    icon: 'musical-notes-outline',
    title: 'No audio or video yet',
    hint: 'Record your voice, or import a file in My Library.',
  },
} as const;

export type PickableItem = AttachableItem | LibraryItem<'book'>;

function describeItem(item: PickableItem, attachment: DraftAttachment | undefined) {
  if (item.type === 'book') {
    return { ...ATTACHMENT_FORMATS.book, caption: attachment?.title ?? 'Choose pages' };
  }
  const content = createDraftAttachment(item);
  return { ...ATTACHMENT_FORMATS[content.type], caption: describeAttachment(content) };
}

interface AttachableItemListProps {
  type: PickableItem['type'];
  attachments: DraftAttachment[];
  /** When true, items can only be deselected. */
  isFull: boolean;
  /** Scrolls with the list, and stays mounted in each of its states. */
  header: ReactNode;
  onToggle: (item: PickableItem) => void;
}

export function AttachableItemList(props: AttachableItemListProps) {
  const { type, attachments, isFull, header, onToggle } = props;
  const [query, setQuery] = useState('');
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['attachableItems', type],
    tables: LIBRARY_TABLES,
    read: (database): Promise<PickableItem[]> => listItems(database, type),
  });
  const items = error ? [] : (data ?? []);

  function renderPlaceholder() {
    if (error)
      return <ErrorState title="Your library did not load" error={error} onRetry={refetch} />;
    if (!data) return <SkeletonRows rowCount={2} />;
    if (data.length === 0)
      return (
        <LibrarySyncGate>
          <EmptyState {...EMPTY_STATES[type]} />
        </LibrarySyncGate>
      );
    return <EmptyState icon="search-outline" title="Nothing found" hint="Try another word." />;
  }

  function renderRow({ item }: { item: PickableItem }) {
    const attachment = attachments.find(({ itemId }) => itemId === item.id);
    const isSelected = !!attachment;
    const { icon, tone, caption } = describeItem(item, attachment);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={item.title}
        subtitle={caption}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<CheckMark isChecked={isSelected} />}
        disabled={isFull && !isSelected}
        style={styles.row}
        onPress={() => onToggle(item)}
      />
    );
  }

  const matchesQuery = createTextMatcher(query);
  return (
    <FlashList
      {...SEARCHABLE_LIST_PROPS}
      data={items.filter(({ title }) => matchesQuery(title))}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length >= SEARCH_MIN_ITEM_COUNT && (
            <SearchField label="Search" value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={renderPlaceholder()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  row: { marginBottom: spacing.sm },
});
