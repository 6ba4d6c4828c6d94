import { defineMessage } from '@formatjs/intl';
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
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { getIntl } from '@/i18n/intl';
import {
  createDraftAttachment,
  type AttachableItem,
} from '@/services/messages/attachments/snapshotAttachments';
import { spacing } from '@/theme';
import { createTextMatcher } from '@/utils/search/searchText';

const SEARCH_MIN_ITEM_COUNT = 7;

const EMPTY_STATES = {
  notebook: {
    icon: 'journal-outline',
    title: defineMessage({ id: 'messages.picker.noNotebooks', defaultMessage: 'No notebooks yet' }),
    hint: defineMessage({
      id: 'messages.picker.noNotebooksHint',
      defaultMessage: 'Make one in My Library.',
    }),
  },
  handout: {
    icon: 'document-text-outline',
    title: defineMessage({ id: 'messages.picker.noHandouts', defaultMessage: 'No handouts yet' }),
    hint: defineMessage({
      id: 'messages.picker.noHandoutsHint',
      defaultMessage: 'Import a PDF, such as a worksheet, from this device.',
    }),
  },
  book: {
    icon: 'book-outline',
    title: defineMessage({ id: 'messages.picker.noBooks', defaultMessage: 'No books yet' }),
    hint: defineMessage({
      id: 'messages.picker.noBooksHint',
      defaultMessage: 'Redeem a code in My Library.',
    }),
  },
  media: {
    icon: 'musical-notes-outline',
    title: defineMessage({
      id: 'messages.picker.noMedia',
      defaultMessage: 'No audio or video yet',
    }),
    hint: defineMessage({
      id: 'messages.picker.noMediaHint',
      defaultMessage: 'Record your voice, or import a file in My Library.',
    }),
  },
} as const;

export type PickableItem = AttachableItem | LibraryItem<'book'>;

function describeItem(item: PickableItem, attachment: DraftAttachment | undefined) {
  if (item.type === 'book') {
    return {
      ...ATTACHMENT_FORMATS.book,
      caption:
        attachment?.title ??
        getIntl().formatMessage({
          id: 'messages.picker.choosePages',
          defaultMessage: 'Choose pages',
        }),
    };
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
  const { formatMessage } = useIntl();
  const [query, setQuery] = useState('');
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['attachableItems', type],
    tables: LIBRARY_TABLES,
    read: (database): Promise<PickableItem[]> => listItems(database, type),
  });
  const items = error ? [] : (data ?? []);

  function renderPlaceholder() {
    if (error)
      return (
        <ErrorState
          title={formatMessage({
            id: 'messages.picker.loadError',
            defaultMessage: 'Your library did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      );
    if (!data) return <SkeletonRows rowCount={2} />;
    if (data.length === 0) {
      const { icon, title, hint } = EMPTY_STATES[type];
      return (
        <LibrarySyncGate>
          <EmptyState icon={icon} title={formatMessage(title)} hint={formatMessage(hint)} />
        </LibrarySyncGate>
      );
    }
    return (
      <EmptyState
        icon="search-outline"
        title={formatMessage({ id: 'messages.picker.noResults', defaultMessage: 'Nothing found' })}
        hint={formatMessage({
          id: 'messages.picker.noResultsHint',
          defaultMessage: 'Try another word.',
        })}
      />
    );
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
            <SearchField
              label={formatMessage({ id: 'messages.picker.search', defaultMessage: 'Search' })}
              value={query}
              onChangeText={setQuery}
            />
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
