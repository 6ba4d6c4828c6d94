import type { TextStyle } from 'react-native';

// Android selects a bundled weight by family name, so styles never set fontWeight.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  legible: 'AtkinsonHyperlegible_400Regular',
  legibleBold: 'AtkinsonHyperlegible_700Bold',
  handwriting: 'Caveat_600SemiBold',
} as const;

export const textVariants = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
