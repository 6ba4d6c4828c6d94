import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/common/useLayout';
import { createStyles } from '@/theme';

import { MiniPlayerSlot } from './MiniPlayerSlot';
import { ToastArea } from './overlay/ToastArea';

interface ScreenProps {
  children: ReactNode;
  /** False for a screen that places its own `MiniPlayerSlot`. */
  hasMiniPlayerSlot?: boolean;
}

/** A screen's background, clear of the safe-area edges that the tab bar does not already cover. */
export function Screen({ children, hasMiniPlayerSlot = true }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, screenPadding } = useLayout();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingLeft: isInTabs && isWide ? 0 : insets.left,
    paddingBottom: isInTabs && !isWide ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.content}>
        <ToastArea />
        {children}
      </View>
      {hasMiniPlayerSlot && <MiniPlayerSlot horizontalMargin={screenPadding} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
