import { StyleSheet } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

import { Text } from './Text';

/** A shorter list fits on about one screen. */
export const MIN_ROW_COUNT_FOR_SEARCH = 12;

export const SEARCHABLE_LIST_PROPS = {
  keyExtractor: ({ id }: { id: string }) => id,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // Anchoring would follow a row that a search or a new message moves.
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** Explains a list without rows. */
export function ListHint({
  searchText = '',
  emptyText,
}: {
  searchText?: string;
  emptyText?: string;
}) {
  const { formatMessage } = useIntl();
  return (
    <Text color="mutedText" align="center" style={styles.hint}>
      {searchText.trim() === ''
        ? emptyText
        : formatMessage(
            {
              id: 'common.search.noNameMatches',
              defaultMessage: 'No name matches “{searchText}”.',
            },
            { searchText: searchText.trim() },
          )}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xl },
});
