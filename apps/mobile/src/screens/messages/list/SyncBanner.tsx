import { isVersionError, NetworkError } from '@deskleaf/api-client';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useClassroomSyncStatus } from '@/hooks/messages/useClassroom';
import { spacing } from '@/theme';

/** Says why the list may be out of date. */
export function SyncBanner({ horizontalMargin }: { horizontalMargin: number }) {
  const { classroomSync } = useAccount();
  const isOnline = useIsOnline();
  const { error } = useClassroomSyncStatus();
  const style = { marginHorizontal: horizontalMargin, marginVertical: spacing.xs };
  if (!isOnline || !error || error instanceof NetworkError)
    return <OfflineBanner consequence="Showing saved messages." style={style} />;
  // The tab's header asks for the update.
  if (isVersionError(error)) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message="New messages could not be loaded."
      action={<Button label="Retry" variant="link" onPress={() => void classroomSync.catchUp()} />}
      style={style}
    />
  );
}
