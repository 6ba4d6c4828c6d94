import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useRootNavigation } from '@/navigation/routes';
import { createStyles, radii, spacing } from '@/theme';

import { SEARCH_LABEL } from './SearchScreen';

/** Opens the search. It looks like a search field wherever there is space for one. */
export function SearchButton() {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { isCompact } = useLayout();
  const openSearch = () => navigation.navigate('Search');
  if (isCompact) {
    return (
      <IconButton icon="search-outline" label={formatMessage(SEARCH_LABEL)} onPress={openSearch} />
    );
  }
  return (
    <Touchable style={styles.field} onPress={openSearch}>
      <Icon name="search-outline" size={20} color="mutedText" />
      <Text color="mutedText" numberOfLines={1} style={styles.label}>
        {formatMessage(SEARCH_LABEL)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '36%',
    maxWidth: 320,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
