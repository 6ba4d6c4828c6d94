import { useEffect, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { downloadDataExport, shareDataExport } from '@/services/account/dataExport';
import { countUnsentWork, describeUnsentWork } from '@/services/account/unsentWork';
import { formatBytes } from '@/utils/common/format';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const [abortController] = useState(() => new AbortController());
  useEffect(() => () => abortController.abort(), [abortController]);

  const share = useAction((path: string) => shareDataExport(account, path));
  const download = useGuardedMutation({
    mutationFn: async () => {
      setReceivedBytes(0);
      await account.librarySync.syncNow();
      const unsentWork = await countUnsentWork(account);
      const path = await downloadDataExport(account, {
        signal: abortController.signal,
        onProgress: setReceivedBytes,
      });
      return { path, unsentWork };
    },
  });
  const omittedText = describeUnsentWork(download.data?.unsentWork ?? {});
  const progressLabel =
    receivedBytes > 0
      ? formatMessage(
          { id: 'account.export.downloading', defaultMessage: 'Downloading… {size}' },
          { size: formatBytes(receivedBytes) },
        )
      : formatMessage({ id: 'account.export.preparing', defaultMessage: 'Preparing…' });

  return (
    <Sheet
      title={formatMessage({ id: 'account.export.title', defaultMessage: 'Export my data' })}
      onClose={onClose}
    >
      <Text color="mutedText">
        {formatMessage({
          id: 'account.export.description',
          defaultMessage:
            'One ZIP file with your profile, notebooks, handouts and shared media, the messages you sent and work that was returned to you.',
        })}
      </Text>
      <ErrorBanner error={download.error} />
      {download.data ? (
        <>
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            message={formatMessage(
              { id: 'account.export.ready', defaultMessage: 'Your file is ready ({size}).' },
              { size: formatBytes(receivedBytes) },
            )}
          />
          {omittedText !== '' && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={formatMessage(
                {
                  id: 'account.export.omitted',
                  defaultMessage: 'Only on this device, so not in the file: {items}.',
                },
                { items: omittedText },
              )}
            />
          )}
          <Button
            label={formatMessage({ id: 'account.export.share', defaultMessage: 'Save or share' })}
            icon="share-outline"
            disabled={share.isPending}
            onPress={() => share.mutate(download.data.path)}
          />
        </>
      ) : (
        <Button
          label={
            download.isPending
              ? progressLabel
              : formatMessage({ id: 'account.export.create', defaultMessage: 'Create the file' })
          }
          isLoading={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
      {download.isPending && (
        <Button
          label={formatMessage({ id: 'common.cancel', defaultMessage: 'Cancel' })}
          variant="link"
          onPress={onClose}
        />
      )}
    </Sheet>
  );
}
