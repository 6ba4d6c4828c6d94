import { defineMessages } from '@formatjs/intl';
import { range } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import type { Size } from '@/screens/reader/viewport/geometry';
import { MIN_TOUCH_SIZE, palettes, radii, spacing } from '@/theme';

import { normalizeAngle, RULER_THICKNESS } from './rulerGeometry';
import type { RulerState } from './rulerState';
import { movePose, useRulerGestures } from './useRulerGestures';

const MAX_LENGTH = 720;
const TICK_SPACING = 8;
const MOVE_STEP = 20;
const ANGLE_STEP = 5;
// The page is white in both schemes.
const COLORS = palettes.light;

const MOVE_LABELS = defineMessages({
  moveUp: { id: 'reader.ruler.moveUp', defaultMessage: 'Move up' },
  moveDown: { id: 'reader.ruler.moveDown', defaultMessage: 'Move down' },
  moveLeft: { id: 'reader.ruler.moveLeft', defaultMessage: 'Move left' },
  moveRight: { id: 'reader.ruler.moveRight', defaultMessage: 'Move right' },
});

const ACTION_STEPS: Record<string, { x?: number; y?: number; angle?: number }> = {
  increment: { angle: ANGLE_STEP },
  decrement: { angle: -ANGLE_STEP },
  moveUp: { y: -MOVE_STEP },
  moveDown: { y: MOVE_STEP },
  moveLeft: { x: -MOVE_STEP },
  moveRight: { x: MOVE_STEP },
};

interface RulerProps {
  ruler: RulerState;
  viewport: Size;
}

function createTickPath(length: number): string {
  const ticks = range(1, Math.floor(length / TICK_SPACING)).map((index) => {
    const [x, height] = [index * TICK_SPACING, index % 5 === 0 ? 14 : 7];
    return `M${x} 0v${height}M${x} ${RULER_THICKNESS}v${-height}`;
  });
  return ticks.join('');
}

function RotationHandle({ gesture }: { gesture: PanGesture }) {
  return (
    <GestureDetector gesture={gesture}>
      <View testID="ruler-handle" collapsable={false} style={styles.handle}>
        <Icon name="sync" fixedColor={COLORS.primary} />
      </View>
    </GestureDetector>
  );
}

function VisibleRuler({ ruler: { pose }, viewport }: RulerProps) {
  const { formatMessage } = useIntl();
  const length = Math.min(MAX_LENGTH, viewport.width - 2 * spacing.md);
  const gestures = useRulerGestures(pose, viewport, (length - MIN_TOUCH_SIZE) / 2 - spacing.sm);
  const [angle, setAngle] = useState(0);

  // The ruler keeps its relative position when the viewport changes size.
  const previousViewportRef = useRef(viewport);
  useEffect(() => {
    const { width, height } = previousViewportRef.current;
    previousViewportRef.current = viewport;
    const current = pose.get() ?? { x: width / 2, y: height / 2, angle: 0 };
    const x = (current.x * viewport.width) / width;
    pose.set({ x, y: (current.y * viewport.height) / height, angle: current.angle, length });
  }, [pose, viewport, length]);
  useEffect(() => () => pose.set(null), [pose]);
  useAnimatedReaction(
    () => pose.get()?.angle ?? 0,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setAngle, current);
    },
  );
  const poseStyle = useAnimatedStyle(() => {
    const current = pose.get();
    return {
      opacity: current ? 1 : 0,
      transform: [
        { translateX: (current?.x ?? 0) - length / 2 },
        { translateY: (current?.y ?? 0) - RULER_THICKNESS / 2 },
        { rotate: `${-(current?.angle ?? 0)}deg` },
      ],
    };
  });

  function runAction(actionName: string): void {
    const current = pose.get();
    if (!current) return;
    const { x = 0, y = 0, angle: rotation = 0 } = ACTION_STEPS[actionName] ?? {};
    const nextPose = { ...movePose(current, { x, y }, viewport), angle: current.angle + rotation };
    pose.set(nextPose);
    setAngle(nextPose.angle);
  }

  const angleText = formatMessage(
    { id: 'reader.ruler.angle', defaultMessage: '{angle, number}°' },
    { angle: normalizeAngle(angle) },
  );
  const moveActions = Object.entries(MOVE_LABELS).map(([name, label]) => ({
    name,
    label: formatMessage(label),
  }));
  return (
    <Animated.View style={[styles.ruler, { width: length }, poseStyle]}>
      <View aria-hidden style={styles.face}>
        <Svg width={length} height={RULER_THICKNESS}>
          <Path d={createTickPath(length)} stroke={COLORS.mutedText} />
        </Svg>
      </View>
      <RotationHandle gesture={gestures.rotateLeftEnd} />
      <GestureDetector gesture={gestures.move}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={formatMessage({ id: 'reader.tools.ruler', defaultMessage: 'Ruler' })}
          aria-valuemin={0}
          aria-valuemax={179}
          aria-valuenow={normalizeAngle(angle)}
          aria-valuetext={angleText}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, ...moveActions]}
          collapsable={false}
          style={styles.grip}
          onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        >
          <View style={[styles.angle, { transform: [{ rotate: `${angle}deg` }] }]}>
            <Text maxFontSizeMultiplier={1.2} style={styles.angleText}>
              {angleText}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <RotationHandle gesture={gestures.rotateRightEnd} />
    </Animated.View>
  );
}

/** Its middle band takes pointers. Its edges leave them to the page, whose strokes they guide. */
export function Ruler(props: RulerProps) {
  const isVisible = useStore(props.ruler.store, (state) => state.isVisible);
  return isVisible && <VisibleRuler {...props} />;
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: RULER_THICKNESS,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  face: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.sm,
    backgroundColor: 'rgba(226, 234, 245, 0.8)',
    boxShadow: '0 0 0 1px rgba(17, 24, 39, 0.3)',
    pointerEvents: 'none',
  },
  handle: {
    ...CENTERED,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: COLORS.surface,
  },
  grip: { ...CENTERED, flex: 1, height: MIN_TOUCH_SIZE },
  angle: {
    ...CENTERED,
    width: 52,
    height: 52,
    borderRadius: radii.pill,
    backgroundColor: COLORS.surface,
    pointerEvents: 'none',
  },
  angleText: { color: COLORS.text, fontWeight: '600', userSelect: 'none' },
});
