import type { SkTypeface } from '@shopify/react-native-skia';

/**
 * Resolves to the typefaces that Skia sets exported text in, in order of preference. On a phone,
 * Skia takes every character that they lack from the system's fonts.
 */
export type LoadPrintFonts = () => Promise<SkTypeface[]>;
