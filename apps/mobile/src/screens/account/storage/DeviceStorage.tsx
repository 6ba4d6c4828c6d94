import { useQuery } from '@tanstack/react-query';

import { Icon } from '@/components/common/Icon';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import {
  measureDeviceStorage,
  removeBackedUpFiles,
  type DownloadedBook,
} from '@/services/account/storageUsage';
import { confirmAction, showToast } from '@/stores/common/overlayStore';
import { formatBytes } from '@/utils/common/format';

import { StoragePlaceholder } from './StoragePlaceholder';
import { UsageSummary } from './UsageSummary';

const CAPTION = 'On this device';

export function DeviceStorage() {
  const account = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: ['deviceStorage'],
    queryFn: () => measureDeviceStorage(account),
  });

  const removeBook = useAction(async ({ book }: DownloadedBook) => {
    const isConfirmed = await confirmAction({
      title: `Remove the download of ${book.title}?`,
      message: 'Your notes stay. Anyone who opens the book here will need the internet again.',
      confirmLabel: 'Remove download',
    });
    if (!isConfirmed) return;
    await account.bookDownloads.removeDownload(book.id);
    await refetch();
  });

  const removeFiles = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Free up space on this device?',
      message:
        'Handouts and shared media stay in your library, but need the internet to open. Files that are only on this device are kept.',
      confirmLabel: 'Free up space',
    });
    if (!isConfirmed) return;
    const freedBytes = await removeBackedUpFiles(account);
    showToast({
      message: freedBytes > 0 ? `${formatBytes(freedBytes)} freed` : 'Nothing to remove',
    });
    await refetch();
  });

  if (error || !data)
    return <StoragePlaceholder caption={CAPTION} error={error} onRetry={refetch} />;

  const removeIcon = <Icon name="trash-outline" size={20} color="mutedText" />;
  return (
    <SettingsGroup caption={CAPTION}>
      <UsageSummary
        label="Device space used"
        usedBytes={data.usedBytes}
        availableBytes={data.availableBytes}
      />
      <SettingsRow
        icon="create-outline"
        label="Notes and messages"
        value={formatBytes(data.databaseBytes)}
      />
      <SettingsRow
        icon="folder-outline"
        label="Handouts and media"
        aria-label={`Remove backed-up files. Handouts and media use ${formatBytes(data.fileBytes)}`}
        value={formatBytes(data.fileBytes)}
        trailing={removeIcon}
        onPress={() => removeFiles.mutate()}
      />
      {data.books.map((download) => (
        <SettingsRow
          key={download.book.id}
          icon="book-outline"
          label={download.book.title}
          aria-label={`Remove the download of ${download.book.title}, ${formatBytes(download.sizeBytes)}`}
          value={formatBytes(download.sizeBytes)}
          trailing={removeIcon}
          onPress={() => removeBook.mutate(download)}
        />
      ))}
    </SettingsGroup>
  );
}
