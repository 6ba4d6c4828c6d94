import { useWindowDimensions } from 'react-native';

import type { PageInfo } from '@/hooks/reader/usePageInfo';
import { MIN_SCALE, type PageLayout } from '@/screens/reader/viewport/geometry';
import type { PageSource } from '@/services/reader/document/readerDocument';

import { BookPageImage } from './BookPageImage';
import { PaperBackground } from './PaperBackground';
import { PdfPage } from './PdfPage';
import { SupersampledView } from './SupersampledView';

/** A book's ordinary page image is 1,600 pixels long, and looks blurred beyond this length. */
const MAX_SCREEN_IMAGE_PIXELS = 2400;

interface PageContentProps {
  source: PageSource;
  info: PageInfo;
  page: PageLayout;
  /** The zoom at which the page came to rest. */
  scale: number;
  /** False for the neighbours of the current spread. */
  isVisible: boolean;
}

/** Everything of a page that lies under the annotations. */
export function PageContent({
  source,
  info: { bookPage, paper },
  page,
  scale,
  isVisible,
}: PageContentProps) {
  const { scale: pixelRatio } = useWindowDimensions();
  const isLarge = Math.max(page.width, page.height) * pixelRatio > MAX_SCREEN_IMAGE_PIXELS;
  switch (source.kind) {
    case 'book':
      return (
        bookPage && (
          <BookPageImage
            bookId={source.bookId}
            page={bookPage}
            isZoomed={scale > MIN_SCALE || (isLarge && isVisible)}
          />
        )
      );
    case 'pdf':
      return <PdfPage uri={source.uri} page={page} scale={scale} />;
    case 'paper':
      return (
        paper && (
          <SupersampledView size={page} factor={scale}>
            <PaperBackground
              paper={paper}
              width={page.width * scale}
              height={page.height * scale}
            />
          </SupersampledView>
        )
      );
  }
}
