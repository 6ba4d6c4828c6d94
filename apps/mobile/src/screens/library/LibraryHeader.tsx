import { defineMessage } from '@formatjs/intl';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { TabHeader } from '@/components/common/TabHeader';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { updatePreferences, usePreferencesStore } from '@/stores/common/preferencesStore';
import { spacing } from '@/theme';

import type { TabAction } from './useTabActions';

// Narrower windows have no space for a search field between the title and the buttons.
const MIN_WIDTH_FOR_INLINE_SEARCH = 800;

const VIEW_MODES = [
  {
    mode: 'grid',
    label: defineMessage({ id: 'library.header.gridView', defaultMessage: 'Grid view' }),
    icon: 'grid',
  },
  {
    mode: 'list',
    label: defineMessage({ id: 'library.header.listView', defaultMessage: 'List view' }),
    icon: 'list',
  },
] as const;

interface LibraryHeaderProps {
  actions: TabAction[];
  searchText: string;
  onSearch: (searchText: string) => void;
}

export function LibraryHeader({ actions, searchText, onSearch }: LibraryHeaderProps) {
  const { formatMessage } = useIntl();
  const { windowWidth, screenPadding } = useLayout();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const hasInlineSearch = windowWidth >= MIN_WIDTH_FOR_INLINE_SEARCH;
  const hasSearchRow = !hasInlineSearch && (isSearchOpen || searchText !== '');
  const searchProps = {
    label: formatMessage({ id: 'search.field.label', defaultMessage: 'Search' }),
    value: searchText,
    onChangeText: onSearch,
  };

  function toggleSearchRow(): void {
    setIsSearchOpen(!hasSearchRow);
    onSearch('');
  }

  return (
    <>
      <TabHeader
        title={formatMessage({ id: 'library.header.title', defaultMessage: 'My Library' })}
      >
        {hasInlineSearch ? (
          <SearchField containerStyle={styles.inlineSearch} {...searchProps} />
        ) : (
          <IconButton
            icon="search-outline"
            label={
              hasSearchRow
                ? formatMessage({
                    id: 'library.header.closeSearch',
                    defaultMessage: 'Close search',
                  })
                : formatMessage({ id: 'library.header.openSearch', defaultMessage: 'Open search' })
            }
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
  const { formatMessage } = useIntl();
  const { isCompact } = useLayout();
  const currentMode = usePreferencesStore((state) => state.libraryViewMode);
  const options = VIEW_MODES.filter(({ mode }) => !isCompact || mode !== currentMode);
  return options.map(({ mode, label, icon }) => (
    <IconButton
      key={mode}
      icon={mode === currentMode ? icon : `${icon}-outline`}
      label={formatMessage(label)}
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
