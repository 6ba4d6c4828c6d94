import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useAdapters } from '@/hooks/common/useAdapters';
import { coverColors } from '@/theme';

// One render at a time, so that a page which has scrolled out of the strip is skipped.
const renderMutex = new Mutex();

interface PdfThumbnailProps {
  uri: string;
  pageIndex: number;
  longSidePixels: number;
}

/** Returns the URI of a temporary image that exists while the component is mounted. */
function useRenderedPage({ uri, pageIndex, longSidePixels }: PdfThumbnailProps): string | null {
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

/** Shows an icon until the page is rendered, and for a page that cannot be rendered. */
export function PdfThumbnail(props: PdfThumbnailProps) {
  const imageUri = useRenderedPage(props);
  if (!imageUri) return <Icon name="reorder-four" size={28} fixedColor={coverColors.paperLine} />;

  return (
    <Image
      accessibilityLabel=""
      testID={`pdf-thumbnail-${props.pageIndex}`}
      source={{ uri: imageUri }}
      contentFit="contain"
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
