import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import type { BookPage } from '@/database/reader/readerRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookDownloadState, useBookFileUri } from '@/hooks/library/useBookDownloads';

/** Offers Retry for a page that failed to download. The page itself takes no presses. */
export function DownloadFailureBanner({ bookId, page }: { bookId: string; page: BookPage }) {
  const { formatMessage } = useIntl();
  const { bookDownloads } = useAccount();
  const isOnline = useIsOnline();
  const status = useBookDownloadState(bookId)?.status;
  const isStored = useBookFileUri(bookId, page.imageKey) !== null;
  if (isStored || !isOnline || (status !== 'failed' && status !== 'deviceFull')) return null;

  const retryDownload = () => void bookDownloads.startDownload(bookId).catch(showErrorToast);
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={
        status === 'failed'
          ? formatMessage({
              id: 'reader.download.stopped',
              defaultMessage: 'The download of this book stopped.',
            })
          : formatMessage({
              id: 'reader.download.deviceFull',
              defaultMessage: 'This device is full. Free some space to continue the download.',
            })
      }
      action={
        <Button
          label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
          variant="link"
          onPress={retryDownload}
        />
      }
    />
  );
}
