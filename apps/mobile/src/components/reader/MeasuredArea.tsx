import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageSize } from '@/database/schema/library';

/** Fills its parent, and renders its children once its size is known. */
export function MeasuredArea({ children }: { children: (size: PageSize) => ReactNode }) {
  const [size, setSize] = useState<PageSize | null>(null);
  return (
    <View
      testID="measured-area"
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
