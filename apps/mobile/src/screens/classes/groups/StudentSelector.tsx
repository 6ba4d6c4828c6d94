import type { Schemas } from '@deskleaf/api-client';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { CheckMark } from '@/components/common/CheckMark';
import { ListRow } from '@/components/common/ListRow';
import { ListHint, SEARCHABLE_LIST_PROPS } from '@/components/common/searchableList';
import { SearchField } from '@/components/common/SearchField';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { spacing } from '@/theme';
import { createTextMatcher } from '@/utils/search/searchText';

interface StudentSelectorProps {
  students: Schemas['ClassStudent'][];
  selectedIds: string[];
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  onChange: (selectedIds: string[]) => void;
}

export function StudentSelector({ students, selectedIds, header, onChange }: StudentSelectorProps) {
  const { formatMessage } = useIntl();
  const { screenPadding } = useLayout();
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<Schemas['ClassStudent']>>(null);
  const [searchFieldOffset, setSearchFieldOffset] = useState(0);
  const matchesSearch = createTextMatcher(searchText);

  // On a phone, the fields above the search and the keyboard leave no room for its results.
  function scrollToSearchField(): void {
    listRef.current?.scrollToOffset({ offset: searchFieldOffset, animated: true });
  }

  function renderStudent({ item: { id, displayName, email } }: { item: Schemas['ClassStudent'] }) {
    const isSelected = selectedIds.includes(id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        variant="plain"
        title={displayName}
        subtitle={email}
        leading={<Avatar name={displayName} size={40} />}
        trailing={<CheckMark isChecked={isSelected} />}
        onPress={() =>
          onChange(isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])
        }
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      {...SEARCHABLE_LIST_PROPS}
      data={students.filter(({ displayName }) => matchesSearch(displayName))}
      contentContainerStyle={{ paddingHorizontal: screenPadding - spacing.gap }}
      renderItem={renderStudent}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View onLayout={({ nativeEvent }) => setSearchFieldOffset(nativeEvent.layout.y)}>
            <SearchField
              label={formatMessage({ id: 'classes.roster.title', defaultMessage: 'Students' })}
              placeholder={formatMessage({
                id: 'classes.roster.search',
                defaultMessage: 'Find a student',
              })}
              isLabelHidden={false}
              value={searchText}
              onChangeText={setSearchText}
              onFocus={scrollToSearchField}
            />
          </View>
        </View>
      }
      ListEmptyComponent={<ListHint searchText={searchText} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gap,
    paddingBottom: spacing.xs,
  },
});
