import { defineMessage } from '@formatjs/intl';
import { useQuery } from '@tanstack/react-query';

import { Icon } from '@/components/common/Icon';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import {
  measureDeviceStorage,
  removeBackedUpFiles,
  type DownloadedBook,
} from '@/services/account/storageUsage';
import { confirmAction, showToast } from '@/stores/common/overlayStore';
import { formatBytes } from '@/utils/common/format';

import { StoragePlaceholder } from './StoragePlaceholder';
import { UsageSummary } from './UsageSummary';

const CAPTION = defineMessage({ id: 'account.storage.device', defaultMessage: 'On this device' });

export function DeviceStorage() {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['deviceStorage'],
    queryFn: () => measureDeviceStorage(account),
  });

  const removeBook = useAction(async ({ book }: DownloadedBook) => {
    const isConfirmed = await confirmAction({
      title: formatMessage(
        {
          id: 'account.storage.removeBookTitle',
          defaultMessage: 'Remove the download of {title}?',
        },
        { title: book.title },
      ),
      message: formatMessage({
        id: 'account.storage.removeBookMessage',
        defaultMessage:
          'Your notes stay. Anyone who opens the book here will need the internet again.',
      }),
      confirmLabel: formatMessage({
        id: 'account.storage.removeBookAction',
        defaultMessage: 'Remove download',
      }),
    });
    if (!isConfirmed) return;
    await account.bookDownloads.removeDownload(book.id);
    await refetch();
  });

  const removeFiles = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: formatMessage({
        id: 'account.storage.freeUpTitle',
        defaultMessage: 'Free up space on this device?',
      }),
      message: formatMessage({
        id: 'account.storage.freeUpMessage',
        defaultMessage:
          'Handouts and shared media stay in your library, but need the internet to open. Files that are only on this device are kept.',
      }),
      confirmLabel: formatMessage({
        id: 'account.storage.freeUpAction',
        defaultMessage: 'Free up space',
      }),
    });
    if (!isConfirmed) return;
    const freedBytes = await removeBackedUpFiles(account);
    showToast({
      message:
        freedBytes > 0
          ? formatMessage(
              { id: 'account.storage.freed', defaultMessage: '{size} freed' },
              { size: formatBytes(freedBytes) },
            )
          : formatMessage({
              id: 'account.storage.nothingFreed',
              defaultMessage: 'Nothing to remove',
            }),
    });
    await refetch();
  });

  if (error || !data)
    return <StoragePlaceholder caption={formatMessage(CAPTION)} error={error} onRetry={refetch} />;

  const removeIcon = <Icon name="trash-outline" size={20} color="mutedText" />;
  return (
    <SettingsGroup caption={formatMessage(CAPTION)}>
      <UsageSummary
        label={formatMessage({
          id: 'account.storage.deviceUsage',
          defaultMessage: 'Device space used',
        })}
        usedBytes={data.usedBytes}
        availableBytes={data.availableBytes}
      />
      <SettingsRow
        icon="create-outline"
        label={formatMessage({
          id: 'account.storage.database',
          defaultMessage: 'Notes and messages',
        })}
        value={formatBytes(data.databaseBytes)}
      />
      <SettingsRow
        icon="folder-outline"
        label={formatMessage({ id: 'account.storage.files', defaultMessage: 'Handouts and media' })}
        aria-label={formatMessage(
          {
            id: 'account.storage.filesLabel',
            defaultMessage: 'Remove backed-up files. Handouts and media use {size}',
          },
          { size: formatBytes(data.fileBytes) },
        )}
        value={formatBytes(data.fileBytes)}
        trailing={removeIcon}
        onPress={() => removeFiles.mutate()}
      />
      {data.books.map((download) => (
        <SettingsRow
          key={download.book.id}
          icon="book-outline"
          label={download.book.title}
          aria-label={formatMessage(
            {
              id: 'account.storage.bookLabel',
              defaultMessage: 'Remove the download of {title}, {size}',
            },
            { title: download.book.title, size: formatBytes(download.sizeBytes) },
          )}
          value={formatBytes(download.sizeBytes)}
          trailing={removeIcon}
          onPress={() => removeBook.mutate(download)}
        />
      ))}
    </SettingsGroup>
  );
}
