import { ProgressBar } from '@/components/common/ProgressBar';
import { getReadFraction } from '@/components/library/describeItem';
import type { ReadableItem } from '@/database/library/libraryRepository';
import type { BookDownloadState } from '@/services/library/books/bookDownloads';

interface ItemProgressBarProps {
  item: ReadableItem;
  download: BookDownloadState | undefined;
}

/** Shows an unfinished download's progress, and otherwise the reading position. */
export function ItemProgressBar({ item, download }: ItemProgressBarProps) {
  if (!download || download.status === 'downloaded' || download.status === 'notDownloaded') {
    return <ProgressBar label="Reading progress" fraction={getReadFraction(item)} />;
  }
  const tone = download.status === 'downloading' ? 'primary' : 'warning';
  return <ProgressBar label="Download progress" tone={tone} fraction={download.percent / 100} />;
}
