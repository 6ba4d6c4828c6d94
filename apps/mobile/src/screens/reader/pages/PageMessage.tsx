import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { LARGE_FONT_SCALE, spacing, ThemeContext, themes } from '@/theme';

interface PageMessageProps {
  title: string;
  hint?: string;
  /** Without an icon, the message shows a spinner. */
  icon?: IconName;
}

/** Stands in for a page's content. The page is white in both themes. */
export function PageMessage({ title, hint, icon }: PageMessageProps) {
  return (
    <ThemeContext value={themes.light}>
      <View style={styles.message}>
        {icon ? (
          <Icon name={icon} size={40} color="mutedText" />
        ) : (
          <ActivityIndicator aria-hidden color={themes.light.colors.primary} />
        )}
        <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
          {title}
        </Text>
        {hint && (
          <Text
            variant="detail"
            color="mutedText"
            align="center"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {hint}
          </Text>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Clears the markers at the page's edge.
    padding: spacing.xxl,
    overflow: 'hidden',
  },
});
