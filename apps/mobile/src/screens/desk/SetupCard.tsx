import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useLayout } from '@/hooks/common/useLayout';
import { radii, spacing, useTheme, type Tone } from '@/theme';

interface SetupCardProps {
  title: string;
  hint: string;
  tone: Tone;
  illustration: ReactNode;
  /** The buttons that start the step. */
  children: ReactNode;
}

/** A first step that the Desk offers until it is done. */
export function SetupCard({ title, hint, tone, illustration, children }: SetupCardProps) {
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const align = isCompact ? 'center' : 'left';
  return (
    <View
      style={[
        styles.card,
        !isCompact && styles.wideCard,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      {illustration}
      <View style={isCompact ? styles.content : styles.wideContent}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align={align}>
          {title}
        </Text>
        <Text color="mutedText" align={align}>
          {hint}
        </Text>
        <View style={[styles.actions, !isCompact && styles.wideActions]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.gap, padding: spacing.md, borderRadius: radii.xl },
  wideCard: { flexDirection: 'row', gap: spacing.xl, padding: spacing.xl },
  content: { alignSelf: 'stretch', gap: spacing.xs },
  wideContent: { flex: 1, gap: spacing.xs },
  actions: { marginTop: spacing.gap, gap: spacing.sm },
  wideActions: { flexDirection: 'row', flexWrap: 'wrap' },
});
