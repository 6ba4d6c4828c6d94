import { useQuery } from '@tanstack/react-query';

import type { MenuItem } from '@/components/common/MenuSheet';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookDownloadState } from '@/hooks/library/useBookDownloads';
import { confirmAction, showToast } from '@/stores/common/overlayStore';
import { formatBytes } from '@/utils/common/format';

function useDownloadSizes(bookId: string | null) {
  const { bookDownloads } = useAccount();
  const { data: storedBytes } = useQuery({
    queryKey: ['bookStoredBytes', bookId],
    queryFn: () => (bookId ? bookDownloads.measureDownload(bookId) : 0),
    gcTime: 0,
  });
  const { data: totalBytes } = useQuery({
    queryKey: ['bookTotalBytes', bookId],
    queryFn: async () => {
      const pages = bookId ? (await bookDownloads.loadBookContent(bookId)).pages : [];
      return pages.reduce((sum, page) => sum + page.sizeBytes, 0);
    },
  });
  return { storedBytes, totalBytes };
}

/** Returns the menu items that start, retry, cancel or remove a book's download. */
export function useDownloadMenuItems(bookId: string | null): MenuItem[] {
  const { formatMessage } = useIntl();
  const { bookDownloads } = useAccount();
  const status = useBookDownloadState(bookId)?.status;
  const { storedBytes, totalBytes } = useDownloadSizes(bookId);
  const start = useAction((id: string) => bookDownloads.startDownload(id));
  const remove = useAction(async (id: string) => {
    const isConfirmed = await confirmAction({
      title: formatMessage({
        id: 'library.download.removeTitle',
        defaultMessage: 'Remove this download?',
      }),
      message: formatMessage({
        id: 'library.download.removeMessage',
        defaultMessage:
          'Your notes stay. Everyone who reads this book on this device will need a connection to get its pages again.',
      }),
      confirmLabel: formatMessage({
        id: 'library.download.remove',
        defaultMessage: 'Remove download',
      }),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await bookDownloads.removeDownload(id);
    showToast({
      message: formatMessage({
        id: 'library.download.removedToast',
        defaultMessage: 'Download removed',
      }),
    });
  });
  if (bookId === null || status === undefined) return [];

  const startHint = formatMessage({
    id: 'library.download.startHint',
    defaultMessage: 'Read it offline',
  });
  const startItem: MenuItem = {
    label:
      status === 'notDownloaded'
        ? formatMessage({ id: 'library.download.start', defaultMessage: 'Download' })
        : formatMessage({ id: 'library.download.retry', defaultMessage: 'Retry download' }),
    icon: 'cloud-download-outline',
    description: totalBytes ? `${formatBytes(totalBytes)} · ${startHint}` : startHint,
    onPress: () => start.mutate(bookId),
  };
  const removeItem: MenuItem = {
    label:
      status === 'downloading' || status === 'waiting'
        ? formatMessage({ id: 'library.download.cancel', defaultMessage: 'Cancel download' })
        : formatMessage({ id: 'library.download.remove', defaultMessage: 'Remove download' }),
    icon: 'close-circle-outline',
    description: storedBytes
      ? formatMessage(
          { id: 'library.download.removeHint', defaultMessage: 'Frees {size} on this device' },
          { size: formatBytes(storedBytes) },
        )
      : undefined,
    onPress: () => remove.mutate(bookId),
  };
  const canStart = ['notDownloaded', 'failed', 'deviceFull'].includes(status);
  const canRemove = status !== 'notDownloaded' || !!storedBytes;
  return [...(canStart ? [startItem] : []), ...(canRemove ? [removeItem] : [])];
}
