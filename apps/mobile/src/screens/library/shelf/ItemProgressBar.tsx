import { ProgressBar } from '@/components/common/ProgressBar';
import { getReadFraction } from '@/components/library/describeItem';
import type { ReadableItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import type { BookDownloadState } from '@/services/library/books/bookDownloads';

interface ItemProgressBarProps {
  item: ReadableItem;
  download: BookDownloadState | undefined;
}

/** Shows an unfinished download's progress, and otherwise the reading position. */
export function ItemProgressBar({ item, download }: ItemProgressBarProps) {
  const { formatMessage } = useIntl();
  if (!download || download.status === 'downloaded' || download.status === 'notDownloaded') {
    return (
      <ProgressBar
        label={formatMessage({
          id: 'library.item.readingProgress',
          defaultMessage: 'Reading progress',
        })}
        fraction={getReadFraction(item)}
      />
    );
  }
  const tone = download.status === 'downloading' ? 'primary' : 'warning';
  return (
    <ProgressBar
      label={formatMessage({
        id: 'library.download.progress',
        defaultMessage: 'Download progress',
      })}
      tone={tone}
      fraction={download.percent / 100}
    />
  );
}
