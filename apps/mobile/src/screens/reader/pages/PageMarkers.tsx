import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getPageRect, type PageLayout, type Size } from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';
import { spacing } from '@/theme';

interface PageMarkersProps {
  page: PageLayout;
  viewport: Size;
  camera: Camera;
  children: ReactNode;
}

/** Keeps its children along the right edge of the page's visible part, at a constant size. */
export function PageMarkers({ page, viewport, camera, children }: PageMarkersProps) {
  const { zoom, position } = camera;
  const transformStyle = useAnimatedStyle(() => {
    const { x, width } = getPageRect(page, viewport, zoom.get(), page.pageIndex);
    const swipeOffset = (page.pageIndex - position.get()) * viewport.width;
    const translateX = Math.min(0, x + width - viewport.width) + swipeOffset;
    return { transform: [{ translateX }] };
  });
  const bounds = { top: (viewport.height - page.height) / 2, height: page.height };
  return (
    <Animated.View pointerEvents="box-none" style={[styles.markers, bounds, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  markers: {
    position: 'absolute',
    right: spacing.xs,
  },
});
