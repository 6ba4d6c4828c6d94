import { defineMessage } from '@formatjs/intl';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { QUERY_MAX_LENGTH } from '@/database/search/searchRepository';
import { useIntl } from '@/hooks/common/useIntl';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { SearchResults } from './SearchResults';
import type { SearchResult } from './useSearchResults';

export const SEARCH_LABEL = defineMessage({
  id: 'search.field.library',
  defaultMessage: 'Search books and notes',
});

export function SearchScreen({ navigation }: RootScreenProps<'Search'>) {
  const { formatMessage } = useIntl();
  const [query, setQuery] = useState('');

  function openResult(result: SearchResult): void {
    Keyboard.dismiss();
    if ('snippet' in result) {
      const { itemType, itemId, pageIndex } = result;
      navigation.navigate('Reader', { itemType, itemId, pageIndex });
    } else if (result.type === 'media') {
      navigation.popTo('Tabs', { screen: 'Library', params: { tab: 'media' } });
    } else {
      navigation.navigate('Reader', { itemType: result.type, itemId: result.id });
    }
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.column}>
        <View style={styles.header}>
          <IconButton
            icon="chevron-back"
            label={formatMessage({ id: 'common.back', defaultMessage: 'Back' })}
            onPress={() => navigation.goBack()}
          />
          <SearchField
            autoFocus
            label={formatMessage(SEARCH_LABEL)}
            value={query}
            maxLength={QUERY_MAX_LENGTH}
            containerStyle={styles.field}
            onChangeText={setQuery}
          />
        </View>
        <View style={styles.results}>
          {query.trim() ? (
            <SearchResults query={query.trim()} onOpen={openResult} />
          ) : (
            <EmptyState
              icon="search-outline"
              title={formatMessage({
                id: 'search.prompt.title',
                defaultMessage: 'What are you looking for?',
              })}
              hint={formatMessage({
                id: 'search.prompt.libraryHint',
                defaultMessage:
                  'Find a title, a word in a downloaded book or one of your notes. It works offline too.',
              })}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 760 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingEnd: spacing.md,
  },
  field: { flex: 1 },
  results: { flex: 1, paddingHorizontal: spacing.md },
});
