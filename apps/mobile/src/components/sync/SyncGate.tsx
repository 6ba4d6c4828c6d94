import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { SkeletonRows } from '@/components/common/Skeleton';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useClassroomSyncStatus } from '@/hooks/messages/useClassroom';
import { useClassroomCompletion, useLibraryCompletion } from '@/hooks/sync/useSyncCompletion';

interface SyncGateProps {
  /** An empty state. */
  children: ReactNode;
  /** The failure of the read that found nothing. */
  error?: unknown;
  /** Takes one row of a page, instead of a whole pane. */
  isInline?: boolean;
  skeleton?: ReactNode;
}

interface SyncPlaceholderProps extends Omit<SyncGateProps, 'children'> {
  title: string;
  onRetry: () => void;
}

function SyncPlaceholder({ title, error, isInline, skeleton, onRetry }: SyncPlaceholderProps) {
  const { formatMessage } = useIntl();
  const queryClient = useQueryClient();

  function retryLoad(): void {
    void queryClient.refetchQueries({ predicate: ({ state }) => state.status === 'error' });
    onRetry();
  }

  if (!error) return skeleton ?? <SkeletonRows rowCount={isInline ? 1 : 3} />;
  if (!isInline) return <ErrorState title={title} error={error} onRetry={retryLoad} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={formatMessage({ id: 'sync.gate.banner', defaultMessage: '{title}.' }, { title })}
      action={
        <Button
          label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
          variant="link"
          onPress={retryLoad}
        />
      }
    />
  );
}

function LibraryPlaceholder({ error, ...props }: Omit<SyncGateProps, 'children'>) {
  const { formatMessage } = useIntl();
  const { librarySync, licenceMirror } = useAccount();
  const syncError = useStore(librarySync.store, (state) => state.error);
  const licenceError = useStore(licenceMirror.status, (state) => state.error);
  return (
    <SyncPlaceholder
      {...props}
      title={formatMessage({
        id: 'sync.gate.libraryNotLoaded',
        defaultMessage: 'Your library has not loaded yet',
      })}
      error={error ?? syncError ?? licenceError}
      onRetry={() => {
        licenceMirror.refresh();
        void librarySync.syncNow();
      }}
    />
  );
}

/** Shows its children once the library has been fetched, and until then the state of the sync. */
export function LibrarySyncGate({ children, error, ...props }: SyncGateProps) {
  const { isComplete, readError } = useLibraryCompletion();
  if (isComplete && !error) return children;
  return <LibraryPlaceholder {...props} error={error ?? readError} />;
}

/** Shows its children once classes, messages and homework have been fetched. */
export function ClassroomSyncGate({ children, error, ...props }: SyncGateProps) {
  const { formatMessage } = useIntl();
  const { classroomSync } = useAccount();
  const { isComplete, readError } = useClassroomCompletion();
  const { error: syncError } = useClassroomSyncStatus();
  if (isComplete && !error) return children;
  return (
    <SyncPlaceholder
      {...props}
      title={formatMessage({
        id: 'sync.gate.classesNotLoaded',
        defaultMessage: 'Your classes have not loaded yet',
      })}
      error={error ?? readError ?? syncError}
      onRetry={() => void classroomSync.catchUp()}
    />
  );
}
