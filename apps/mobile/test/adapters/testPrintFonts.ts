import { Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';

import type { LoadPrintFonts } from '@/platform/printFonts';

// CanvasKit has no system fonts, so the last two stand in for a phone's.
const FONT_MODULES = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  'twemoji-colr-font/twemoji.woff2',
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
];

export const loadTestPrintFonts: LoadPrintFonts = async () =>
  FONT_MODULES.map((name) =>
    Skia.Data.fromBytes(new Uint8Array(readFileSync(require.resolve(name)))),
  )
    .map((data) => Skia.Typeface.MakeFreeTypeFaceFromData(data))
    .filter((typeface) => typeface !== null);
