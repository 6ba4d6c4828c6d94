import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme';

const STEP_SCALE = 2.5;
const MAX_SCALE = 4;
const TIMING = { duration: MOTION_DURATION_MS };

export interface ZoomProps {
  size: { width: number; height: number };
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms by pinch, double tap or `isZoomed`. It pans only while zoomed, so swipes reach the list. */
export function ZoomableView({
  size: { width, height },
  isZoomed,
  onZoomChange,
  children,
}: ZoomProps & { children: ReactNode }) {
  const scale = useSharedValue(1);
  // The point at the centre of the view, relative to the centre of the unscaled content.
  const centerX = useSharedValue(0);
  const centerY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1, TIMING));
    else if (scale.get() === 1) scale.set(withTiming(STEP_SCALE, TIMING));
  }, [isZoomed, scale]);

  function clampCenter(center: number, length: number): number {
    'worklet';
    const maxCenter = (length / 2) * (1 - 1 / scale.get());
    return clamp(center, -maxCenter, maxCenter);
  }

  function centerOn(x: number, y: number): void {
    'worklet';
    if (scale.get() > 1) return;
    centerX.set(x - width / 2);
    centerY.set(y - height / 2);
  }

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => centerOn(focalX, focalY))
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      centerX.set(clampCenter(centerX.get() - changeX / scale.get(), width));
      centerY.set(clampCenter(centerY.get() - changeY / scale.get(), height));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      centerOn(x, y);
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: -clampCenter(centerX.get(), width) },
      { translateY: -clampCenter(centerY.get(), height) },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
