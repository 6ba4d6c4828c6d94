import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Palette } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a stylesheet once per theme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
