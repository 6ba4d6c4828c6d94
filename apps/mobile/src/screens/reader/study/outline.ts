import type { Schemas } from '@deskleaf/api-client';

/**
 * Returns the index of the entry that contains the page, or -1 before the first entry. Of several
 * that start on that very page it is the first, because its heading is the one at the top.
 */
export function findOutlineIndex(outline: Schemas['OutlineEntry'][], pageIndex: number): number {
  const startingIndex = outline.findIndex((entry) => entry.pageIndex === pageIndex);
  if (startingIndex >= 0) return startingIndex;
  // A PDF's outline need not be in page order.
  const earlierPages = outline.map((entry) => entry.pageIndex).filter((start) => start < pageIndex);
  return outline.map((entry) => entry.pageIndex).lastIndexOf(Math.max(...earlierPages));
}
