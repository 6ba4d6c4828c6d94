import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import type { BookPage } from '@/database/reader/readerRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { showErrorToast } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';

import { useIsImageUnreadable } from './unreadableImages';

/** Offers a new download of a page whose image is corrupt. The page itself takes no presses. */
export function UnreadablePageBanner({ bookId, page }: { bookId: string; page: BookPage }) {
  const { formatMessage } = useIntl();
  const { bookDownloads } = useAccount();
  if (!useIsImageUnreadable(page.imageKey)) return null;

  const redownloadPage = () =>
    void bookDownloads.redownloadPage(bookId, page.index).catch(showErrorToast);
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      message={formatMessage({
        id: 'reader.page.damaged',
        defaultMessage: 'This page is damaged.',
      })}
      action={
        <Button
          label={formatMessage({
            id: 'reader.page.downloadAgain',
            defaultMessage: 'Download again',
          })}
          variant="link"
          onPress={redownloadPage}
        />
      }
    />
  );
}
