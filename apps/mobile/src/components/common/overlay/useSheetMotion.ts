import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '@/theme';

const TIMING = { duration: MOTION_DURATION_MS };
const ENTRANCE_DISTANCE = 24;
const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

interface SheetMotionOptions {
  isDraggable: boolean;
  /** Fades the panel out while it stays mounted. */
  isHidden: boolean;
  onClose: () => void;
}

/** Fades a panel in, and moves it with a downward drag of the view that gets `dragGesture`. */
export function useSheetMotion({ isDraggable, isHidden, onClose }: SheetMotionOptions) {
  const opacity = useSharedValue(0);
  const offsetY = useSharedValue(ENTRANCE_DISTANCE);
  useEffect(() => {
    opacity.set(withTiming(isHidden ? 0 : 1, TIMING));
    offsetY.set(withTiming(0, TIMING));
  }, [opacity, offsetY, isHidden]);

  const dragGesture = Gesture.Pan()
    .enabled(isDraggable)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // The panel always returns, because `onClose` may ask before it closes.
      offsetY.set(withTiming(0, TIMING));
      const isPastThreshold = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (isCompleted && isPastThreshold) scheduleOnRN(onClose);
    });
  const motionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: offsetY.get() }],
  }));
  return { dragGesture, motionStyle };
}
