import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAdapters } from '@/hooks/common/useAdapters';
import { useIntl } from '@/hooks/common/useIntl';
import type { PageLayout } from '@/screens/reader/viewport/geometry';

import { PageMessage } from './PageMessage';
import { SupersampledView } from './SupersampledView';

/** Larger bitmaps exceed the texture limit of some Android tablets, and the patched tile limit. */
const MAX_RENDER_PIXELS = 4096;

export function PdfPage({ uri, page, scale }: { uri: string; page: PageLayout; scale: number }) {
  const { formatMessage } = useIntl();
  const { PdfPageView } = useAdapters();
  const { scale: pixelRatio } = useWindowDimensions();
  const [failedPageIndex, setFailedPageIndex] = useState<number | null>(null);
  if (failedPageIndex === page.pageIndex) {
    return (
      <PageMessage
        icon="alert-circle-outline"
        title={formatMessage({
          id: 'reader.page.failed',
          defaultMessage: 'This page did not open',
        })}
      />
    );
  }
  const maxFactor = MAX_RENDER_PIXELS / (Math.max(page.width, page.height) * pixelRatio);
  // Whole steps keep small changes of zoom from rendering the page again.
  const factor = Math.min(Math.ceil(scale), maxFactor);
  return (
    // PDFKit would give a screen reader the page's text a second time.
    <SupersampledView aria-hidden size={page} factor={factor}>
      <PdfPageView
        uri={uri}
        pageIndex={page.pageIndex}
        width={page.width * factor}
        height={page.height * factor}
        onError={() => setFailedPageIndex(page.pageIndex)}
      />
    </SupersampledView>
  );
}
