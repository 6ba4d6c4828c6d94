import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Selection } from './selection';
import { IDENTITY_TRANSFORM } from './selectionTransform';

interface SelectionFollowerProps {
  selection: Selection;
  annotationId: string;
  /** The parent view has the page's size at this scale. */
  pointsPerUnit: number;
  children: ReactNode;
}

/** Moves an annotation's view with the lasso's drag, on the UI thread, while it is selected. */
export function SelectionFollower(props: SelectionFollowerProps) {
  const { annotationId, pointsPerUnit, children } = props;
  const { store, transform } = props.selection;
  const isSelected = useStore(store, ({ selected }) =>
    Boolean(selected?.annotations.some(({ id }) => id === annotationId)),
  );
  const transformStyle = useAnimatedStyle(() => {
    const { scale, offset } = isSelected ? transform.get() : IDENTITY_TRANSFORM;
    const [translateX, translateY] = [offset.x * pointsPerUnit, offset.y * pointsPerUnit];
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, styles.frame, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { transformOrigin: '0% 0%' } });
