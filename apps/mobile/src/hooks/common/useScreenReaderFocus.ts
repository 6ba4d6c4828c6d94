import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type Text } from 'react-native';

import { MOTION_DURATION_MS } from '@/theme';

/** Moves the screen reader to the referenced title once its panel has finished appearing. */
export function useScreenReaderFocus() {
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    if (Platform.OS !== 'ios' && Platform.OS !== 'android') return;
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return titleRef;
}
