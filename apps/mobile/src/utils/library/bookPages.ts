import { LIMITS, type Schemas } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';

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
  const formatTitle = (title: string) =>
    firstLabel === lastLabel
      ? getIntl().formatMessage(
          { id: 'library.item.singlePageTitle', defaultMessage: '{title}, page {firstLabel}' },
          { title, firstLabel },
        )
      : getIntl().formatMessage(
          {
            id: 'library.item.pageRangeTitle',
            defaultMessage: '{title}, pages {firstLabel}–{lastLabel}',
          },
          { title, firstLabel, lastLabel },
        );
  const maxBookTitleLength = Math.max(1, LIMITS.titleMaxLength - formatTitle('').length);
  const title = formatTitle([...bookTitle].slice(0, maxBookTitleLength).join(''));
  return [...title].slice(0, LIMITS.titleMaxLength).join('');
}
