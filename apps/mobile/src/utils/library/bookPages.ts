import { LIMITS, type Schemas } from '@deskleaf/api-client';

export type PageRange = Pick<Schemas['Attachment'], 'firstPageIndex' | 'pageCount'>;

export function isInPageRange(
  { firstPageIndex, pageCount }: PageRange,
  pageIndex: number,
): boolean {
  const offset = pageIndex - (firstPageIndex ?? 0);
  return offset >= 0 && offset < (pageCount ?? 0);
}

/** Returns a title such as "Science 6, pages 4–5". The book's title is shortened to fit. */
export function formatBookPagesTitle(
  bookTitle: string,
  firstLabel: string,
  lastLabel: string,
): string {
  const suffix =
    firstLabel === lastLabel ? `, page ${firstLabel}` : `, pages ${firstLabel}–${lastLabel}`;
  const prefix = [...bookTitle].slice(0, Math.max(1, LIMITS.titleMaxLength - suffix.length));
  return [...prefix, ...suffix].slice(0, LIMITS.titleMaxLength).join('');
}
