import { Mutex } from 'async-mutex';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/common/useAdapters';

// One render at a time, so that a page which has scrolled out of the strip is skipped.
const renderMutex = new Mutex();

export interface PageRenderRequest {
  uri: string;
  pageIndex: number;
  longSidePixels: number;
}

/** Returns the URI of a temporary image that exists while the component is mounted. */
export function useRenderedPage({
  uri,
  pageIndex,
  longSidePixels,
}: PageRenderRequest): string | null {
  const { pdfInspector, filePicker } = useAdapters();
  const [imageUri, setImageUri] = useState<string | null>(null);

  useEffect(() => {
    let isMounted = true;
    const rendering = renderMutex
      .runExclusive(() =>
        isMounted ? pdfInspector.renderPage(uri, pageIndex, longSidePixels) : null,
      )
      .catch(() => null);
    void rendering.then((renderedUri) => isMounted && setImageUri(renderedUri));
    return () => {
      isMounted = false;
      void rendering.then(
        (renderedUri) => renderedUri && filePicker.releaseTemporaryFile(renderedUri),
      );
    };
  }, [pdfInspector, filePicker, uri, pageIndex, longSidePixels]);

  return imageUri;
}
