import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { TabHeader } from '@/components/common/TabHeader';
import { useLayout } from '@/hooks/common/useLayout';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';
import { spacing } from '@/theme';

import type { TabAction } from './useTabActions';

// Narrower windows have no room for a search field between the title and the buttons.
const MIN_WIDTH_FOR_INLINE_SEARCH = 800;

const VIEW_MODES = [
  { mode: 'grid', label: 'Grid view', icon: 'grid' },
  { mode: 'list', label: 'List view', icon: 'list' },
] as const;

interface LibraryHeaderProps {
  actions: TabAction[];
  searchText: string;
  onSearch: (searchText: string) => void;
}

export function LibraryHeader({ actions, searchText, onSearch }: LibraryHeaderProps) {
  const { windowWidth, screenPadding } = useLayout();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasInlineSearch = windowWidth >= MIN_WIDTH_FOR_INLINE_SEARCH;
  const hasSearchRow = !hasInlineSearch && (isSearchOpen || searchText !== '');
  const searchProps = { label: 'Search', value: searchText, onChangeText: onSearch };

  function toggleSearchRow(): void {
    setIsSearchOpen(!hasSearchRow);
    onSearch('');
  }

  return (
    <>
      <TabHeader title="My Library">
        {hasInlineSearch ? (
          <SearchField containerStyle={styles.inlineSearch} {...searchProps} />
        ) : (
          <IconButton
            icon="search-outline"
            label={hasSearchRow ? 'Close search' : 'Open search'}
            variant={hasSearchRow ? 'tinted' : 'plain'}
            onPress={toggleSearchRow}
          />
        )}
        <ViewModeToggle />
        <ActionButtons actions={actions} />
      </TabHeader>
      {hasSearchRow && (
        <View style={{ paddingHorizontal: screenPadding, paddingBottom: spacing.xs }}>
          <SearchField autoFocus {...searchProps} />
        </View>
      )}
    </>
  );
}

/** Shows both modes on a tablet, and on a phone only the one that it switches to. */
function ViewModeToggle() {
  const { isCompact } = useLayout();
  const currentMode = usePreferencesStore((state) => state.libraryViewMode);
  const options = VIEW_MODES.filter(({ mode }) => !isCompact || mode !== currentMode);
  return options.map(({ mode, label, icon }) => (
    <IconButton
      key={mode}
      icon={mode === currentMode ? icon : `${icon}-outline`}
      label={label}
      aria-selected={mode === currentMode}
      variant={mode === currentMode ? 'tinted' : 'plain'}
      onPress={() => updatePreferences({ libraryViewMode: mode })}
    />
  ));
}

function ActionButtons({ actions }: Pick<LibraryHeaderProps, 'actions'>) {
  const { isCompact, hasLargeText } = useLayout();
  const [mainAction, ...otherActions] = actions;
  return (
    <>
      {otherActions.map((action) => (
        <IconButton key={action.label} variant="tinted" {...action} />
      ))}
      {mainAction &&
        (isCompact || hasLargeText ? (
          <IconButton variant="primary" {...mainAction} />
        ) : (
          <Button {...mainAction} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  inlineSearch: { width: '27%' },
});
