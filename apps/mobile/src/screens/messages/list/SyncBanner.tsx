import { isVersionError, NetworkError } from '@deskleaf/api-client';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useClassroomSyncStatus } from '@/hooks/messages/useClassroom';
import { spacing } from '@/theme';

/** Says why the list may be out of date. */
export function SyncBanner({ horizontalMargin }: { horizontalMargin: number }) {
  const { formatMessage } = useIntl();
  const { classroomSync } = useAccount();
  const isOnline = useIsOnline();
  const { error } = useClassroomSyncStatus();
  const style = { marginHorizontal: horizontalMargin, marginVertical: spacing.xs };
  if (!isOnline || !error || error instanceof NetworkError)
    return (
      <OfflineBanner
        consequence={formatMessage({
          id: 'messages.list.offline',
          defaultMessage: 'Showing saved messages.',
        })}
        style={style}
      />
    );
  // The tab's header asks for the update.
  if (isVersionError(error)) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={formatMessage({
        id: 'messages.list.syncError',
        defaultMessage: 'New messages could not be loaded.',
      })}
      action={
        <Button
          label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
          variant="link"
          onPress={() => void classroomSync.catchUp()}
        />
      }
      style={style}
    />
  );
}
