import type { PageSize } from '@/database/schema/library';

export interface PdfPageViewProps {
  uri: string;
  pageIndex: number;
  /** The page fills the view exactly when `width` and `height` have the page's aspect ratio. */
  width: number;
  height: number;
  onLoad?: () => void;
  onError?: (error: Error) => void;
}

export type PdfInspection =
  { status: 'opened'; pageSizes: PageSize[] } | { status: 'passwordRequired' | 'unreadable' };

/** Reads PDF files natively, so their bytes never enter JavaScript. */
export interface PdfInspector {
  /** Page sizes are in points, after each page's crop box and rotation. */
  inspect(uri: string): Promise<PdfInspection>;
  /** Renders a page to a temporary JPEG file and returns its URI. */
  renderPage(uri: string, pageIndex: number, longSidePixels: number): Promise<string>;
}
