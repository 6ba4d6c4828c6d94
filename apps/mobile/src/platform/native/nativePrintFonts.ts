import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { loadData, Skia } from '@shopify/react-native-skia';

import type { LoadPrintFonts } from '@/platform/printFonts';

export const loadNativePrintFonts: LoadPrintFonts = async () => {
  const typeface = await loadData(Inter_400Regular, (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  return typeface ? [typeface] : [];
};
