import { useWindowDimensions } from 'react-native';

import { breakpoints, spacing } from '../theme';

/** Layout decisions follow the window width, so split screen behaves like a smaller device. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const isCompact = width < breakpoints.medium;
  return {
    windowWidth: width,
    isCompact,
    isWide: width >= breakpoints.wide,
    screenPadding: isCompact ? spacing.md : spacing.xl,
  };
}
