import { defineMessages, type MessageDescriptor } from '@formatjs/intl';

import type { LibraryItem, ReadableItem } from '@/database/library/libraryRepository';
import type { Paper } from '@/database/schema/library';
import { getIntl } from '@/i18n/intl';
import type { BookDownloadState } from '@/services/library/books/bookDownloads';
import { formatBytes, formatDuration } from '@/utils/common/format';

export const PAPER_LABELS: Record<Paper, MessageDescriptor> = defineMessages({
  ruled: { id: 'library.item.ruled', defaultMessage: 'Ruled' },
  squared: { id: 'library.item.squared', defaultMessage: 'Squared' },
});

function formatPageCount(count: number): string {
  return getIntl().formatMessage(
    {
      id: 'library.item.pageCount',
      defaultMessage: '{count, plural, one {# page} other {# pages}}',
    },
    { count },
  );
}

export function formatPageName(pageLabel: string): string {
  return getIntl().formatMessage(
    { id: 'library.item.page', defaultMessage: 'Page {pageLabel}' },
    { pageLabel },
  );
}

function listItemFacts(item: LibraryItem): string[] {
  switch (item.type) {
    case 'book':
      // A book that was imported from a bare PDF has grade 0.
      return item.grade > 0
        ? [
            item.subject,
            getIntl().formatMessage(
              { id: 'library.item.grade', defaultMessage: 'Grade {grade, number}' },
              { grade: item.grade },
            ),
          ]
        : [item.subject];
    case 'notebook':
      return [formatPageCount(item.pageCount), getIntl().formatMessage(PAPER_LABELS[item.paper])];
    case 'handout':
      return [formatPageCount(item.pageCount), formatBytes(item.sizeBytes)];
    case 'media':
      return [formatDuration(item.durationSec), formatBytes(item.sizeBytes)];
  }
}

export function describeItem(item: LibraryItem): string {
  return listItemFacts(item).join(' · ');
}

export function getReadFraction({ pageIndex, pageCount }: ReadableItem): number {
  return pageIndex === null ? 0 : (pageIndex + 1) / pageCount;
}

export function describePosition(item: ReadableItem): string {
  const { formatMessage } = getIntl();
  const { type, pageIndex, pageLabel, pageCount } = item;
  if (pageIndex === null)
    return formatMessage({ id: 'library.item.notStarted', defaultMessage: 'Not started' });
  const pageNumber = String(pageIndex + 1);
  if (type !== 'book' || pageLabel === pageNumber) {
    return formatMessage(
      { id: 'library.item.pageOfTotal', defaultMessage: 'Page {pageNumber} of {pageCount}' },
      { pageNumber, pageCount },
    );
  }
  // `pageCount` includes the front matter, so it is no total for a printed label.
  if (pageLabel) return formatPageName(pageLabel);
  return formatMessage(
    { id: 'library.item.percentRead', defaultMessage: '{percent, number}% read' },
    { percent: Math.ceil(100 * getReadFraction(item)) },
  );
}

/** Returns `null` when there is nothing to report: the book is on the device, or is not a book. */
export function describeDownload(state: BookDownloadState | undefined) {
  const { formatMessage } = getIntl();
  switch (state?.status) {
    case 'notDownloaded':
      return {
        label: formatMessage({
          id: 'library.download.notDownloaded',
          defaultMessage: 'Not downloaded',
        }),
        icon: 'cloud-download-outline',
        color: 'mutedText',
      } as const;
    case 'downloading':
      return {
        label: formatMessage(
          { id: 'library.download.downloading', defaultMessage: 'Downloading {percent, number}%' },
          { percent: state.percent },
        ),
        icon: 'arrow-down',
        color: 'primary',
      } as const;
    case 'waiting':
      return {
        label: formatMessage({
          id: 'library.download.waiting',
          defaultMessage: 'Waiting for connection',
        }),
        icon: 'cloud-offline-outline',
        color: 'warning',
      } as const;
    case 'deviceFull':
      return {
        label: formatMessage({
          id: 'library.download.deviceFull',
          defaultMessage: 'This device is full',
        }),
        icon: 'alert',
        color: 'error',
      } as const;
    case 'failed':
      return {
        label: formatMessage({ id: 'library.download.failed', defaultMessage: 'Download failed' }),
        icon: 'alert',
        color: 'error',
      } as const;
    default:
      return null;
  }
}
