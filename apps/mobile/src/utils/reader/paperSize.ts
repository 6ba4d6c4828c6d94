import { LIMITS, type Schemas } from '@deskleaf/api-client';

type PageSize = Schemas['PageSize'];

export const A4_SIZE: PageSize = { width: 595, height: 842 };

/** Returns a notebook's page size in points. */
export function getPaperSize(pageHeight: number | null | undefined): PageSize {
  return { width: A4_SIZE.width, height: pageHeight ?? A4_SIZE.height };
}

/** Returns the `pageHeight` of paper that has room for each of `pageSizes` at the same width. */
export function getPaperHeight(pageSizes: PageSize[] | null | undefined): number | null {
  if (!pageSizes?.length) return null;
  const heights = pageSizes.map(({ width, height }) => Math.ceil((height * A4_SIZE.width) / width));
  return Math.min(Math.max(...heights), LIMITS.notebookMaxPageHeight);
}
