import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { DownloadProgress } from '@/screens/extras/DownloadProgress';
import type { BookExtra } from '@/services/extras/extraFiles';
import { formatBytes } from '@/utils/common/format';

export function DownloadAllRow({ extras }: { extras: BookExtra[] }) {
  const { formatMessage } = useIntl();
  const { extraDownloads } = useAccount();
  const states = useStore(extraDownloads.store);
  const downloadAll = useAction(() =>
    Promise.all(extras.map((extra) => extraDownloads.download(extra))),
  );

  const requestedExtras = extras.filter(({ id }) => states[id]?.status !== 'notDownloaded');
  const missingExtras = extras.filter(({ id }) => states[id]?.status !== 'downloaded');
  if (missingExtras.length === 0) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={formatMessage({
          id: 'extras.download.allDownloaded',
          defaultMessage: 'All extras work offline.',
        })}
      />
    );
  }
  if (extras.some(({ id }) => states[id]?.status === 'downloading')) {
    return (
      <DownloadProgress
        receivedBytes={extras.reduce((sum, { id }) => sum + (states[id]?.receivedBytes ?? 0), 0)}
        totalBytes={sumSizes(requestedExtras)}
        onCancel={() => extras.forEach((extra) => extraDownloads.cancel(extra))}
      />
    );
  }
  return (
    <Button
      label={formatMessage(
        { id: 'extras.download.all', defaultMessage: 'Download all · {size}' },
        { size: formatBytes(sumSizes(missingExtras)) },
      )}
      icon="cloud-download-outline"
      variant="tinted"
      onPress={() => downloadAll.mutate()}
    />
  );
}

function sumSizes(extras: BookExtra[]): number {
  return extras.reduce((sum, extra) => sum + extra.sizeBytes, 0);
}
