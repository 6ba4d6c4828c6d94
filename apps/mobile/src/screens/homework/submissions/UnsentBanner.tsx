import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { retryQueueEntry, type QueueEntry } from '@/database/sync/sendQueueRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useUploadProgress } from '@/hooks/sync/useUploadProgress';
import { getIntl } from '@/i18n/intl';
import { formatErrorRecord } from '@/utils/common/userError';

function describeProgress(isOnline: boolean, fraction: number | undefined): string {
  if (!isOnline) {
    return getIntl().formatMessage({
      id: 'homework.unsent.offline',
      defaultMessage: 'Not sent yet. It goes by itself when you are back online.',
    });
  }
  if (fraction === undefined) {
    return getIntl().formatMessage({
      id: 'homework.unsent.sending',
      defaultMessage: 'Not sent yet. Sending…',
    });
  }
  return getIntl().formatMessage(
    {
      id: 'homework.unsent.uploading',
      defaultMessage: 'Not sent yet. Sending {fraction, number, percent}',
    },
    { fraction },
  );
}

/** A submission or a return that the server has not accepted: pending or rejected. */
export function UnsentBanner({ entry: { id, failure } }: { entry: QueueEntry }) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const isOnline = useIsOnline();
  const fraction = useUploadProgress(id);
  const retry = useAction(() => retryQueueEntry(database, id));
  if (failure) {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        message={formatMessage(
          { id: 'homework.unsent.rejected', defaultMessage: 'Not sent. {reason}' },
          { reason: formatErrorRecord(failure) },
        )}
        action={
          <Button
            label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
            variant="link"
            onPress={() => retry.mutate()}
          />
        }
      />
    );
  }

  return (
    <Banner tone="warning" icon="time-outline" message={describeProgress(isOnline, fraction)} />
  );
}
