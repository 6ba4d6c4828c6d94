import { useEffect, useState } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { downloadDataExport, shareDataExport } from '@/services/account/dataExport';
import { countUnsentWork, describeUnsentWork } from '@/services/account/unsentWork';
import { formatBytes } from '@/utils/common/format';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const account = useAccount();
  const [receivedBytes, setReceivedBytes] = useState(0);
  const [abortController] = useState(() => new AbortController());
  useEffect(() => () => abortController.abort(), [abortController]);

  const share = useAction(() => shareDataExport(account));
  const download = useGuardedMutation({
    mutationFn: async () => {
      setReceivedBytes(0);
      await account.librarySync.syncNow();
      const omittedText = describeUnsentWork(await countUnsentWork(account));
      await downloadDataExport(account, {
        signal: abortController.signal,
        onProgress: setReceivedBytes,
      });
      return { omittedText };
    },
  });
  const progressLabel =
    receivedBytes > 0 ? `Downloading… ${formatBytes(receivedBytes)}` : 'Preparing…';

  return (
    <Sheet title="Export my data" onClose={onClose}>
      <Text color="mutedText">
        One ZIP file with your profile, notebooks, handouts and shared media, the messages you sent
        and work that was returned to you.
      </Text>
      <ErrorBanner error={download.error} />
      {download.data ? (
        <>
          <Banner
            tone="success"
            icon="checkmark-circle-outline"
            message={`Your file is ready (${formatBytes(receivedBytes)}).`}
          />
          {download.data.omittedText !== '' && (
            <Banner
              tone="warning"
              icon="cloud-offline-outline"
              message={`Only on this device, so not in the file: ${download.data.omittedText}.`}
            />
          )}
          <Button
            label="Save or share"
            icon="share-outline"
            disabled={share.isPending}
            onPress={() => share.mutate()}
          />
        </>
      ) : (
        <Button
          label={download.isPending ? progressLabel : 'Create the file'}
          isLoading={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
      {download.isPending && <Button label="Cancel" variant="link" onPress={onClose} />}
    </Sheet>
  );
}
