import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { retryQueueEntry, type QueueEntry } from '@/database/sync/sendQueueRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useUploadProgress } from '@/hooks/sync/useUploadProgress';

/** A submission or a return that the server has not accepted: on its way, or refused. */
export function UnsentBanner({ entry: { id, failure } }: { entry: QueueEntry }) {
  const { database } = useAccount();
  const isOnline = useIsOnline();
  const fraction = useUploadProgress(id);
  const retry = useAction(() => retryQueueEntry(database, id));
  if (failure) {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        message={`Not sent. ${failure.message}`}
        action={<Button label="Retry" variant="link" onPress={() => retry.mutate()} />}
      />
    );
  }
  const progress = fraction === undefined ? 'Sending…' : `Sending ${Math.round(fraction * 100)}%`;
  const detail = isOnline ? progress : 'It goes by itself when you are back online.';
  return <Banner tone="warning" icon="time-outline" message={`Not sent yet. ${detail}`} />;
}
