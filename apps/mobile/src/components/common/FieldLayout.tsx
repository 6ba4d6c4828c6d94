import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldLayoutProps {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A form control between its label and its hint or error. */
export function FieldLayout({ label, hint, error, style, children }: FieldLayoutProps) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {label && (
        <Text variant="label" color="mutedText">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function useFieldBoxStyle(state: { isInvalid: boolean; isFocused?: boolean }) {
  const styles = useStyles();
  return [styles.box, state.isFocused && styles.focusedBox, state.isInvalid && styles.invalidBox];
}

const useStyles = createStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.gap,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
}));
