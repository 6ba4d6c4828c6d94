import { formatPageName } from '@/components/library/describeItem';
import { getIntl } from '@/i18n/intl';
import { EXTRA_KIND_TITLES } from '@/screens/extras/extraFormats';
import type { BookExtras } from '@/screens/extras/useBookExtras';
import type { BookExtra } from '@/services/extras/extraFiles';

export interface ExtrasSection {
  title: string;
  extras: BookExtra[];
  /** The page that the section's heading offers to open. */
  linkedPageIndex?: number;
}

export function formatPageTitle(book: BookExtras, pageIndex: number): string {
  const parts = [formatPageName(book.getPageLabel(pageIndex)), book.getSectionTitle(pageIndex)];
  return parts.filter(Boolean).join(' · ');
}

export function groupByKind(book: BookExtras, pageIndex: number): ExtrasSection[] {
  return Object.entries(EXTRA_KIND_TITLES)
    .map(([kind, title]) => ({
      title: getIntl().formatMessage(title),
      extras: book.extras.filter((extra) => extra.pageIndex === pageIndex && extra.kind === kind),
    }))
    .filter(({ extras }) => extras.length > 0);
}

export function groupByPage(book: BookExtras): ExtrasSection[] {
  return [...new Set(book.extras.map((extra) => extra.pageIndex))].map((pageIndex) => ({
    title: formatPageTitle(book, pageIndex),
    extras: book.extras.filter((extra) => extra.pageIndex === pageIndex),
    linkedPageIndex: pageIndex,
  }));
}
