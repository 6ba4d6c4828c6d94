import type { ReactNode } from 'react';

import type { MenuItem } from '../../components/MenuSheet';
import { useExtrasSlots } from '../extras/useExtrasSlots';
import type { ReaderDocument } from './document/readerDocument';

export interface ReaderSlotContext {
  document: ReaderDocument;
  pageIndex: number;
  /** The printed label, or else the page number. */
  pageLabel: string;
  goToPage: (pageIndex: number) => void;
}

/** Where other features appear in the Reader. */
export interface ReaderSlots {
  /** A column as tall as the page, at its right edge. It keeps its size at every zoom. */
  pageMarkers?: ReactNode;
  /** Between the page and the bottom bar, beside `sidePanel`. */
  pageFooter?: ReactNode;
  /** The last control of the bottom bar. */
  bottomBarButton?: ReactNode;
  /** Docked to the right of the page; it sets its own width. */
  sidePanel?: ReactNode;
  /** Covers the whole screen, above the bars. */
  overlay?: ReactNode;
  /** Icon buttons before the menu button. */
  topBarButtons?: ReactNode;
  menuItems?: MenuItem[];
}

export function useReaderSlots(context: ReaderSlotContext): ReaderSlots {
  return useExtrasSlots(context);
}
