import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../theme';

const ACTIVATION_DISTANCE = 10;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Moves a panel with a downward drag. It springs back, because `onClose` may ask before closing. */
export function useDragToClose(isEnabled: boolean, onClose: () => void) {
  const offsetY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      offsetY.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      const isPastThreshold = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (isCompleted && isPastThreshold) scheduleOnRN(onClose);
    });
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return { gesture, style };
}
