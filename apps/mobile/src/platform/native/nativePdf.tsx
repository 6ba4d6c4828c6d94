import { requireNativeModule } from 'expo';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfInspector, PdfPageViewProps } from '@/platform/pdf';

const FIT_BOTH = 2;

/**
 * Implemented in modules/pdf-inspector. react-native-pdf cannot supply these values: with
 * `singlePage` it reports one page on Android, and the last page's size on iOS.
 */
export const nativePdfInspector = requireNativeModule<PdfInspector>('PdfInspector');

export function NativePdfPageView(props: PdfPageViewProps) {
  const { uri, pageIndex, width, height, onLoad, onError } = props;
  return (
    <Pdf
      key={uri}
      source={{ uri }}
      page={pageIndex + 1}
      singlePage
      fitPolicy={FIT_BOTH}
      spacing={0}
      // After a resize, iOS fits the page again only if a scale prop differs from its default.
      maxScale={1}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      renderActivityIndicator={() => <View />}
      style={[styles.page, { width, height }]}
      onLoadComplete={() => onLoad?.()}
      onError={(cause) => onError?.(new Error(`Loading pageIndex ${pageIndex} failed`, { cause }))}
    />
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: 'white', pointerEvents: 'none' },
});
