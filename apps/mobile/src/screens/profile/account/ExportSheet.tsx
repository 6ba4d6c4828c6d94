import { useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { downloadDataExport, shareDataExport } from '@/services/accountData/dataExport';
import { countUnsentWork, describeUnsentWork } from '@/services/accountData/unsentWork';
import { formatBytes } from '@/utils/format';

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
