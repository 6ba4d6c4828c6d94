import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getPageRect, type PageLayout, type Size } from '@/screens/reader/viewport/geometry';
import type { Camera } from '@/screens/reader/viewport/useCamera';

interface PageFrameProps extends ViewProps {
  page: PageLayout;
  viewport: Size;
  camera: Camera;
}

/** A view of the page's size at 100% that follows the camera on the UI thread. */
export function PageFrame({ page, viewport, camera, style, ...props }: PageFrameProps) {
  const { zoom, position } = camera;
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, width } = getPageRect(page, viewport, zoom.get(), position.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: width / page.width }] };
  });
  const size = { width: page.width, height: page.height };
  return <Animated.View style={[styles.frame, size, style, transformStyle]} {...props} />;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, left: 0, transformOrigin: '0% 0%' },
});
