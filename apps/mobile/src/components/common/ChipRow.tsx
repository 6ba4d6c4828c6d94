import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

interface ChipRowProps {
  children: ReactNode;
  /** Padding inside the scrolled content, so chips can scroll to the screen's edge. */
  horizontalPadding?: number;
  ref?: Ref<ScrollView>;
}

export function ChipRow({ children, horizontalPadding = 0, ref }: ChipRowProps) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, { paddingHorizontal: horizontalPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: 'center', gap: spacing.sm },
});
