import { useMemo } from 'react';
import { I18nManager, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, MIN_TOUCH_SIZE, radii } from '@/theme';

export const DIVIDER_WIDTH = 12;
/** At the narrowest split window, a third still holds the page controls. */
const MIN_RATIO = 1 / 3;
const MAX_RATIO = 1 - MIN_RATIO;
const RATIO_STEP = 1 / 12;
const DIRECTION = I18nManager.isRTL ? -1 : 1;

interface PaneDividerProps {
  /** The first pane's fraction of `totalWidth`. */
  ratio: number;
  totalWidth: number;
  onChange: (ratio: number) => void;
}

/** The panes resize at the end of a drag, because each new width renders their pages and ink again. */
export function PaneDivider({ ratio, totalWidth, onChange }: PaneDividerProps) {
  const { formatMessage, formatNumber } = useIntl();
  const styles = useStyles();
  const draggedRatio = useSharedValue<number | null>(null);
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(0)
        .onUpdate(({ translationX }) => {
          'worklet';
          const targetRatio = ratio + (DIRECTION * translationX) / totalWidth;
          draggedRatio.set(clamp(targetRatio, MIN_RATIO, MAX_RATIO));
        })
        .onFinalize(() => {
          'worklet';
          scheduleOnRN(onChange, draggedRatio.get() ?? ratio);
          draggedRatio.set(null);
        }),
    [ratio, totalWidth, draggedRatio, onChange],
  );
  const dragStyle = useAnimatedStyle(() => {
    const offset = ((draggedRatio.get() ?? ratio) - ratio) * totalWidth;
    return { transform: [{ translateX: DIRECTION * offset }] };
  });
  const lineStyle = useAnimatedStyle(() => ({ opacity: draggedRatio.get() === null ? 0 : 1 }));
  const start = ratio * totalWidth + (DIVIDER_WIDTH - MIN_TOUCH_SIZE) / 2;

  return (
    <Animated.View style={[styles.track, { start }, dragStyle]}>
      <Animated.View style={[styles.line, lineStyle]} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={formatMessage({
            id: 'reader.workspace.divider',
            defaultMessage: 'Width of the first item',
          })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(ratio * 100)}
          aria-valuetext={formatNumber(ratio, { style: 'percent' })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          collapsable={false}
          style={styles.handle}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            const step = actionName === 'increment' ? RATIO_STEP : -RATIO_STEP;
            onChange(clamp(ratio + step, MIN_RATIO, MAX_RATIO));
          }}
        >
          <View style={styles.grip} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  handle: { width: MIN_TOUCH_SIZE, height: 72, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 5, height: 48, borderRadius: radii.pill, backgroundColor: colors.mutedText },
}));
