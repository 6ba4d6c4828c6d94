import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useLayout } from '@/hooks/common/useLayout';
import { MAX_FORM_WIDTH, spacing } from '@/theme';

interface FormScrollViewProps {
  children: ReactNode;
  isVerticallyCentered?: boolean;
}

/** A centred, scrolling column that keeps the focused field and its error above the keyboard. */
export function FormScrollView({ children, isVerticallyCentered = false }: FormScrollViewProps) {
  const { screenPadding } = useLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[{ padding: screenPadding }, isVerticallyCentered && styles.centered]}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  column: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', gap: spacing.md },
});
