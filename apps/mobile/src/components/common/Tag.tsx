import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/theme';

import { Text } from './Text';

/** A short status such as "Overdue". */
export function Tag({ label, tone }: { label: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
