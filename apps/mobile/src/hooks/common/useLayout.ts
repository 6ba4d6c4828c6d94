import { useWindowDimensions } from 'react-native';

import { breakpoints, LARGE_FONT_SCALE, spacing } from '@/theme';

/** Layout decisions follow the window width, so split screen behaves like a smaller device. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width < breakpoints.medium;
  return {
    windowWidth: width,
    isCompact,
    isWide: width >= breakpoints.wide,
    /** Rows that are tight at the default text size wrap or stack. */
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
    screenPadding: isCompact ? spacing.md : spacing.xl,
  };
}
