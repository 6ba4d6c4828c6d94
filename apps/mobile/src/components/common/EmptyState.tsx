import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  hint: string;
  /** Drawn in a 180-point circle: an illustration, or else `icon`. */
  illustration?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  illustration,
  icon,
  tone = 'primary',
  children,
}: EmptyStateProps) {
  const { colors } = useTheme();
  const diameter = illustration ? 180 : 120;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <View
        aria-hidden
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors[`${tone}Tint`] },
        ]}
      >
        {illustration ?? (icon && <Icon name={icon} size={56} color={tone} />)}
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="mutedText" align="center" style={styles.hint}>
        {hint}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.gap,
    borderRadius: radii.pill,
  },
  hint: { maxWidth: 320 },
  actions: { marginTop: spacing.gap, gap: spacing.sm },
});
