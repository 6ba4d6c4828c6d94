import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { usePreferencesStore } from '@/stores/common/preferencesStore';
import { ThemeContext, themes } from '@/theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemScheme : appearance];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
