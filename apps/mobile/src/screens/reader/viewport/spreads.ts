'worklet';

// A spread is what one swipe shows: a page, or two facing pages of a book. The first page of a
// book has no facing page, as in print.

import type { FitMode } from '@/services/reader/toolSettings/pageViews';

export function getSpreadIndex(pageIndex: number, mode: FitMode): number {
  return mode === 'twoPages' ? Math.ceil(pageIndex / 2) : pageIndex;
}

/** The result is out of range for a spread that is. */
export function getFirstPageIndex(spreadIndex: number, mode: FitMode): number {
  return mode === 'twoPages' && spreadIndex > 0 ? 2 * spreadIndex - 1 : spreadIndex;
}

/** Returns the first page of the next (1) or previous (-1) spread, which may be out of range. */
export function getAdjacentPageIndex(pageIndex: number, direction: number, mode: FitMode): number {
  return getFirstPageIndex(getSpreadIndex(pageIndex, mode) + direction, mode);
}
