import type { LibraryItem, ReadableItem } from '@/database/library/libraryRepository';
import type { Paper } from '@/database/schema/library';
import type { BookDownloadState } from '@/services/library/books/bookDownloads';
import { formatBytes, formatCount, formatDuration } from '@/utils/common/format';

export const PAPER_LABELS: Record<Paper, string> = { ruled: 'Ruled', squared: 'Squared' };

function listItemFacts(item: LibraryItem): string[] {
  switch (item.type) {
    case 'book':
      // A book that was imported from a bare PDF has grade 0.
      return item.grade > 0 ? [item.subject, `Grade ${item.grade}`] : [item.subject];
    case 'notebook':
      return [formatCount(item.pageCount, 'page'), PAPER_LABELS[item.paper]];
    case 'handout':
      return [formatCount(item.pageCount, 'page'), formatBytes(item.sizeBytes)];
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
  const { type, pageIndex, pageLabel, pageCount } = item;
  if (pageIndex === null) return 'Not started';
  const pageNumber = String(pageIndex + 1);
  if (type !== 'book' || pageLabel === pageNumber) return `Page ${pageNumber} of ${pageCount}`;
  // `pageCount` includes the front matter, so it is no total for a printed label.
  return pageLabel ? `Page ${pageLabel}` : `${Math.ceil(100 * getReadFraction(item))}% read`;
}

/** Returns `null` when there is nothing to report: the book is on the device, or is not a book. */
export function describeDownload(state: BookDownloadState | undefined) {
  switch (state?.status) {
    case 'notDownloaded':
      return {
        label: 'Not downloaded',
        icon: 'cloud-download-outline',
        color: 'mutedText',
      } as const;
    case 'downloading':
      return {
        label: `Downloading ${state.percent}%`,
        icon: 'arrow-down',
        color: 'primary',
      } as const;
    case 'waiting':
      return {
        label: 'Waiting for connection',
        icon: 'cloud-offline-outline',
        color: 'warning',
      } as const;
    case 'deviceFull':
      return { label: 'This device is full', icon: 'alert', color: 'error' } as const;
    case 'failed':
      return { label: 'Download failed', icon: 'alert', color: 'error' } as const;
    default:
      return null;
  }
}
