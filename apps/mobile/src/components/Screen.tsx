import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../hooks/useLayout';
import { createStyles } from '../theme';

/** A screen's background, clear of the safe-area edges that the tab bar does not already cover. */
export function Screen({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isInTabs && isWide ? 0 : insets.left,
    paddingBottom: isInTabs && !isWide ? 0 : insets.bottom,
  };
  return <View style={[styles.screen, padding]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
