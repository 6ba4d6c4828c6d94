import { use, useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Touchable } from '@/components/common/Touchable';
import type { Point, Rect } from '@/screens/reader/viewport/geometry';

import type { TargetArea } from './targetHitTest';
import { TargetRegistryContext } from './targetRegistry';

const ACTIVE_OPACITY = 0.65;

interface PageTargetProps {
  pageIndex: number;
  /** The area that takes pointers, in page units. `style` positions the view itself. */
  rect: Rect;
  space?: TargetArea['space'];
  label: string;
  /** Whether a tap of a drawing pointer presses it too, instead of drawing a dot. */
  isControl?: boolean;
  onPress: () => void;
  /** Lets a pointer hold and then drag the target. `onDrop` receives the distance in page units. */
  drag?: { pointsPerUnit: number; onDrop: (offset: Point) => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Something on a page that can be pressed. It takes no pointers itself: the page's gesture routes
 * them, so a stroke, swipe or pinch may start on it. Screen readers and keyboards see a button.
 */
export function PageTarget(props: PageTargetProps) {
  const { pageIndex, space = 'page', isControl = false, onPress, drag } = props;
  const { x, y, width, height } = props.rect;
  const id = useId();
  const registry = use(TargetRegistryContext);
  const isDraggable = drag !== undefined;
  const handlePress = useEffectEvent(() => onPress());
  const handleDrop = useEffectEvent((offset: Point) => drag?.onDrop(offset));
  useEffect(
    () =>
      registry?.registerTarget(
        { id, pageIndex, space, isControl, isDraggable, rect: { x, y, width, height } },
        { onPress: () => handlePress(), onDrop: (offset) => handleDrop(offset) },
      ),
    [registry, id, pageIndex, space, isControl, isDraggable, x, y, width, height],
  );

  const active = registry?.shared.active;
  const pointsPerUnit = drag?.pointsPerUnit ?? 0;
  const activeStyle = useAnimatedStyle(() => {
    const target = active?.get();
    const offset = target?.id === id ? target.offset : null;
    return {
      opacity: offset ? ACTIVE_OPACITY : 1,
      transform: [
        { translateX: (offset?.x ?? 0) * pointsPerUnit },
        { translateY: (offset?.y ?? 0) * pointsPerUnit },
      ],
    };
  });
  return (
    <Animated.View style={[styles.inert, props.style, activeStyle]}>
      <Touchable
        aria-label={props.label}
        style={styles.button}
        onPress={onPress}
        onAccessibilityTap={onPress}
      >
        {props.children}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  button: { flexGrow: 1, pointerEvents: 'none' },
});
