import { Image } from 'expo-image';
import { PixelRatio, StyleSheet } from 'react-native';

import { PageSketchView } from '@/components/reader/PageSketchView';
import { fitThumbnail, ThumbnailFrame } from '@/components/reader/ThumbnailFrame';
import type { PageSize } from '@/database/schema/library';
import { useBookFileUri } from '@/hooks/library/useBookDownloads';
import type { PageInfo } from '@/hooks/reader/usePageInfo';
import { PdfThumbnail } from '@/screens/reader/bars/PdfThumbnail';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

function BookThumbnail({ bookId, fileKey }: { bookId: string; fileKey: string }) {
  const uri = useBookFileUri(bookId, fileKey);
  return (
    uri && (
      <Image
        accessibilityLabel=""
        source={{ uri }}
        recyclingKey={fileKey}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

interface PagePreviewProps {
  itemId: string;
  document: ReaderDocument;
  info: PageInfo | null;
  bounds: PageSize;
  isHighlighted: boolean;
}

/** A page with its annotations, fitted within `bounds`. */
export function PagePreview({ itemId, document, info, bounds, isHighlighted }: PagePreviewProps) {
  const { source, pageIds, baseAnnotations } = document;
  const size = info ? fitThumbnail(info.size, bounds) : bounds;
  const pageId = info && pageIds[info.pageIndex];
  // The keys keep a recycled cell from showing the previous page.
  return (
    <ThumbnailFrame size={size} isHighlighted={isHighlighted}>
      {source.kind === 'book' && info?.bookPage && (
        <BookThumbnail bookId={source.bookId} fileKey={info.bookPage.thumbnailKey} />
      )}
      {source.kind === 'pdf' && info && (
        <PdfThumbnail
          key={`pdf-${pageId}`}
          uri={source.uri}
          pageIndex={info.pageIndex}
          longSidePixels={PixelRatio.getPixelSizeForLayoutSize(bounds.height)}
        />
      )}
      {pageId && (
        <PageSketchView
          key={pageId}
          itemId={itemId}
          pageId={pageId}
          paper={info.paper}
          baseAnnotations={baseAnnotations}
          {...size}
        />
      )}
    </ThumbnailFrame>
  );
}
