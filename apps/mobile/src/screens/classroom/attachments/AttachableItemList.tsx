import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ATTACHMENT_FORMATS,
  describeAttachment,
} from '../../../components/attachments/attachmentFormats';
import { CheckMark } from '../../../components/CheckMark';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { SkeletonRows } from '../../../components/Skeleton';
import { LIBRARY_TABLES, listItems } from '../../../database/libraryRepository';
import type { DraftAttachment } from '../../../database/schema/messaging';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import {
  createDraftAttachment,
  type AttachableItem,
} from '../../../services/attachments/freezeAttachments';
import { spacing } from '../../../theme';
import { createTextMatcher } from '../../../utils/searchText';

const SEARCH_MIN_ITEM_COUNT = 7;

const EMPTY_STATES = {
  notebook: { icon: 'journal-outline', title: 'No notebooks yet', hint: 'Make one in My Library.' },
  handout: {
    icon: 'document-text-outline',
    title: 'No handouts yet',
    hint: 'Import a PDF in My Library.',
  },
  media: {
    icon: 'musical-notes-outline',
    title: 'No audio or video yet',
    hint: 'Record your voice, or import a file in My Library.',
  },
} as const;

interface AttachableItemListProps {
  type: AttachableItem['type'];
  selectedItemIds: string[];
  /** When true, items can only be deselected. */
  isFull: boolean;
  onToggle: (attachment: DraftAttachment) => void;
}

export function AttachableItemList(props: AttachableItemListProps) {
  const { type, selectedItemIds, isFull, onToggle } = props;
  const [query, setQuery] = useState('');
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['attachableItems', type],
    tables: LIBRARY_TABLES,
    read: async (database) => (await listItems(database, type)).map(createDraftAttachment),
  });
  if (error)
    return <ErrorState title="Your library did not load" error={error} onRetry={refetch} />;
  if (!data) return <SkeletonRows />;
  if (data.length === 0) return <EmptyState {...EMPTY_STATES[type]} />;

  function renderRow({ item }: { item: DraftAttachment }) {
    const isSelected = selectedItemIds.includes(item.itemId);
    const { icon, tone } = ATTACHMENT_FORMATS[item.type];
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        title={item.title}
        subtitle={describeAttachment(item)}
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
    <View style={styles.container}>
      {data.length >= SEARCH_MIN_ITEM_COUNT && (
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      )}
      <FlashList
        data={data.filter(({ title }) => matchesQuery(title))}
        renderItem={renderRow}
        keyExtractor={({ itemId }) => itemId}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="Nothing found" hint="Try another word." />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.gap },
  row: { marginBottom: spacing.sm },
});
