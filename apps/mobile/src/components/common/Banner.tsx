import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useVoiceOverAnnouncement } from '@/hooks/common/useVoiceOverAnnouncement';
import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconName;
  /** Spans its pane from edge to edge, without rounded corners. */
  isFullWidth?: boolean;
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone, icon, isFullWidth = false, action, style }: BannerProps) {
  const { colors } = useTheme();
  useVoiceOverAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: colors[`${tone}Tint`] },
        style,
      ]}
    >
      <Icon name={icon} size={20} color={tone} />
      <Text variant="detail" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  rounded: { borderRadius: radii.lg },
  message: { flex: 1, paddingVertical: 10 },
  // With large text, a long label wraps instead of pushing the message aside.
  action: { maxWidth: '50%' },
});
