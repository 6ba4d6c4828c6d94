import { Fragment, type ReactNode } from 'react';

import type { MenuItem } from '@/components/common/MenuSheet';
import { useExtrasSlots } from './useExtrasSlots';
import { useReadingSlots } from './readingSupport/useReadingSlots';
import { useStudySlots } from './study/useStudySlots';
import { useHomeworkSlots } from './homeworkBars/useHomeworkSlots';
import type { ReaderDocument, ReaderItemType } from './document/readerDocument';

export interface ReaderSlotContext {
  itemType: ReaderItemType;
  itemId: string;
  document: ReaderDocument;
  pageIndex: number;
  /** The printed label, or else the page number. */
  /** Empty while a book's page is being read from SQLite. */
  pageLabel: string;
  goToPage: (pageIndex: number) => void;
  /** Like `goToPage`, but shows the page only once the reading position is committed. */
  jumpToPage: (pageIndex: number) => Promise<void>;
}

/** Where other features appear in the Reader. */
export interface ReaderSlots {
  /** A column as tall as the page, at its right edge. It keeps its size at every zoom. */
  pageMarkers?: ReactNode;
  /** Inside the current page, for screen readers. */
  pageText?: ReactNode;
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

function joinSlots(features: ReaderSlots[], name: 'topBarButtons' | 'overlay'): ReactNode {
  return features.map((slots, index) => <Fragment key={index}>{slots[name]}</Fragment>);
}

/** Features share the top bar, the menu and the overlay. Every other slot has one owner. */
export function useReaderSlots(context: ReaderSlotContext): ReaderSlots {
  const features = [
    useHomeworkSlots(context),
    useReadingSlots(context),
    useStudySlots(context),
    useExtrasSlots(context),
  ];
  return {
    ...features.reduce((merged, slots) => ({ ...merged, ...slots })),
    topBarButtons: joinSlots(features, 'topBarButtons'),
    overlay: joinSlots(features, 'overlay'),
    menuItems: features.flatMap((slots) => slots.menuItems ?? []),
  };
}
