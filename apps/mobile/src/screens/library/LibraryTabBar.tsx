import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import type { LibraryTab } from '@/navigation/routes';
import { createStyles, LARGE_FONT_SCALE, spacing } from '@/theme';

import { LIBRARY_TAB_ORDER, LIBRARY_TABS } from './libraryTabs';

// The largest scale at which the four labels fit on one line of a phone.
const COMPACT_MAX_FONT_SCALE = 1.2;

interface LibraryTabBarProps {
  selectedTab: LibraryTab;
  onSelect: (tab: LibraryTab) => void;
}

export function LibraryTabBar({ selectedTab, onSelect }: LibraryTabBarProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { isCompact, screenPadding } = useLayout();
  return (
    <View style={{ marginHorizontal: screenPadding }}>
      <View style={styles.divider} />
      <View role="tablist" style={[styles.tabs, isCompact && styles.spreadTabs]}>
        {LIBRARY_TAB_ORDER.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            style={[styles.tab, tab === selectedTab && styles.selectedTab]}
            onPress={() => onSelect(tab)}
          >
            <Text
              variant="bodyStrong"
              color={tab === selectedTab ? 'primary' : 'mutedText'}
              maxFontSizeMultiplier={isCompact ? COMPACT_MAX_FONT_SCALE : LARGE_FONT_SCALE}
            >
              {formatMessage(LIBRARY_TABS[tab].label)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  divider: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 1,
    backgroundColor: colors.border,
  },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  spreadTabs: { justifyContent: 'space-between', columnGap: spacing.xs },
  tab: { justifyContent: 'center', borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: colors.primary },
}));
