import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { useAccount } from '@/hooks/common/useAccount';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import { DownloadProgress } from '@/screens/extras/DownloadProgress';
import { useExtraDownload } from '@/screens/extras/useExtraDownload';
import type { BookExtra } from '@/services/extras/extraFiles';
import { formatBytes } from '@/utils/common/format';

export function GameDownloadPrompt({ extra }: { extra: BookExtra }) {
  const { formatMessage } = useIntl();
  const { extraDownloads } = useAccount();
  const download = useExtraDownload(extra.id);
  const { mutate, error } = useGuardedMutation({
    mutationFn: () => extraDownloads.download(extra),
  });
  const isDownloading = download?.status === 'downloading';

  if (error)
    return (
      <ErrorState
        title={formatMessage({
          id: 'extras.game.downloadError',
          defaultMessage: 'The game did not download',
        })}
        error={error}
        onRetry={mutate}
      />
    );
  return (
    <EmptyState
      icon="game-controller"
      tone="success"
      title={
        isDownloading
          ? formatMessage({ id: 'extras.game.downloading', defaultMessage: 'Downloading the game' })
          : formatMessage({
              id: 'extras.game.downloadTitle',
              defaultMessage: 'Download this game?',
            })
      }
      hint={formatMessage({
        id: 'extras.game.downloadHint',
        defaultMessage: 'Once it is on this device, it plays even without a connection.',
      })}
    >
      {isDownloading ? (
        <DownloadProgress
          receivedBytes={download.receivedBytes}
          totalBytes={extra.sizeBytes}
          onCancel={() => extraDownloads.cancel(extra)}
        />
      ) : (
        <Button
          label={formatMessage(
            { id: 'extras.game.download', defaultMessage: 'Download and play · {size}' },
            { size: formatBytes(extra.sizeBytes) },
          )}
          icon="cloud-download-outline"
          onPress={() => mutate()}
        />
      )}
    </EmptyState>
  );
}
