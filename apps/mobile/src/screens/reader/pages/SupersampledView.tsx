import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/screens/reader/viewport/geometry';

interface SupersampledViewProps {
  size: Size;
  factor: number;
  'aria-hidden'?: boolean;
  children: ReactNode;
}

/**
 * Lays its children out at `factor` times `size` and scales them back down. Under a zoom of the
 * same factor they are drawn pixel for pixel, and a new factor never moves them.
 */
export function SupersampledView({
  size,
  factor,
  'aria-hidden': isHidden,
  children,
}: SupersampledViewProps) {
  const width = size.width * factor;
  const height = size.height * factor;
  return (
    <View
      aria-hidden={isHidden}
      style={[styles.view, { width, height, transform: [{ scale: 1 / factor }] }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', transformOrigin: '0% 0%', pointerEvents: 'box-none' },
});
