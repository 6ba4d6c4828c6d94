import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { LARGE_FONT_SCALE, spacing, ThemeContext, themes } from '@/theme';

interface ViewerScreenProps {
  title: string;
  /** Shown at the end of the bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The full-screen frame of a gallery, video or game. It is dark in both themes. */
export function ViewerScreen({ title, actions, children }: ViewerScreenProps) {
  const { formatMessage } = useIntl();
  const navigation = useNavigation();
  return (
    <ThemeContext value={themes.dark}>
      <SafeAreaView style={styles.screen}>
        <StatusBar style="light" />
        <View style={styles.bar}>
          <IconButton
            icon="close"
            label={formatMessage({ id: 'common.close', defaultMessage: 'Close' })}
            onPress={() => navigation.goBack()}
          />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            style={styles.fill}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {title}
          </Text>
          {actions}
        </View>
        <View style={styles.fill}>{children}</View>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  fill: { flex: 1 },
});
