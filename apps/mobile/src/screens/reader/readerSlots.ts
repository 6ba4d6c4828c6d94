import type { ReactNode } from 'react';

import type { MenuItem } from '@/components/common/MenuSheet';
import type { ReaderDocument, ReaderItemType } from '@/services/reader/document/readerDocument';

import type { PageLayout } from './viewport/geometry';

/** Below this window width, search and contents are menu items instead of `topBarButtons`. */
export const BAR_BUTTONS_MIN_WIDTH = 1000;

export interface ReaderSlotContext {
  itemType: ReaderItemType;
  itemId: string;
  document: ReaderDocument;
  pageIndex: number;
  /** The printed label, or else the page number. Empty while a book's page is being read. */
  pageLabel: string;
  goToPage: (pageIndex: number) => void;
  /** Like `goToPage`, but shows the page only once the reading position is committed. */
  jumpToPage: (pageIndex: number) => Promise<void>;
}

/** Where other features appear in the Reader. */
export interface ReaderSlots {
  /** A column as tall as the page, at its right edge. It keeps its size at every zoom. */
  pageMarkers?: (page: PageLayout) => ReactNode;
  /** Inside each visible page, for screen readers. */
  pageText?: (pageIndex: number) => ReactNode;
  /** Below the page and its controls, beside `sidePanel`. */
  pageFooter?: ReactNode;
  /** The last of the floating page controls. */
  pageControl?: ReactNode;
  /** Docked at the end side of the page; it sets its own width. */
  sidePanel?: ReactNode;
  /** Covers the whole screen, above the bars. */
  overlay?: ReactNode;
  /** Icon buttons before the menu button. */
  topBarButtons?: ReactNode;
  menuItems?: MenuItem[];
}
