import type { LoadPrintFonts } from '@deskleaf/mobile/src/platform/printFonts';
import interAsset from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import { Skia } from '@shopify/react-native-skia';
import dejaVuAsset from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf';
import emojiAsset from 'twemoji-colr-font/twemoji.woff2';

/**
 * Skia cannot read a browser's fonts, so two fonts stand in for a phone's. They lack East and South
 * Asian scripts. They are fetched at once, since the preview may be offline later.
 */
export function createBrowserPrintFontLoader(): LoadPrintFonts {
  const filesPromise = Promise.allSettled(
    [interAsset, emojiAsset, dejaVuAsset].map((uri) => Skia.Data.fromURI(uri)),
  );
  return async () =>
    (await filesPromise).flatMap((file) => {
      if (file.status === 'rejected') throw file.reason;
      return Skia.Typeface.MakeFreeTypeFaceFromData(file.value) ?? [];
    });
}
