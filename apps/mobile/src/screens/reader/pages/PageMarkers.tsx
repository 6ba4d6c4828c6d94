import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getMarkerOrigin, type PageLayout, type Size } from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';
import { MIN_TOUCH_SIZE } from '@/theme';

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
    const { x, y } = getMarkerOrigin(page, viewport, zoom.get(), position.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.markers, { height: page.height }, transformStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  markers: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: MIN_TOUCH_SIZE,
    pointerEvents: 'none',
  },
});
