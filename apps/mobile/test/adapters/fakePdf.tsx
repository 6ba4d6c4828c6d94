import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { PdfInspection, PdfInspector, PdfPageViewProps } from '@/platform/pdf';

export function FakePdfPageView({ pageIndex, width, height, onLoad }: PdfPageViewProps) {
  const reportLoad = useEffectEvent(() => onLoad?.());
  useEffect(() => reportLoad(), [pageIndex]);
  return <View testID={`pdf-page-${pageIndex}`} style={{ width, height }} />;
}

const A4_INSPECTION: PdfInspection = { status: 'opened', pageSizes: [{ width: 595, height: 842 }] };

/** Gives `inspection` for every file. A rendered page is the file itself. */
export function createFakePdfInspector(inspection: PdfInspection = A4_INSPECTION): PdfInspector {
  return { inspect: async () => inspection, renderPage: async (uri) => uri };
}
