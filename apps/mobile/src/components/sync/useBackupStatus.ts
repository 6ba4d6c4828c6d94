import { useStore } from 'zustand';

import { countUploadStates } from '@/database/library/fileItemRepository';
import { handouts, libraryItems, mediaItems } from '@/database/schema/library';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useLibraryCompletion } from '@/hooks/sync/useSyncCompletion';

import { describeBackup, type BackupStatus } from './describeBackup';

export function useBackupStatus(): BackupStatus {
  useIntl();
  const { librarySync, licenceMirror } = useAccount();
  const syncStatus = useStore(librarySync.store);
  const licenceError = useStore(licenceMirror.status, (state) => state.error);
  const { isComplete: hasSynced, readError } = useLibraryCompletion();
  const isOnline = useIsOnline();
  const { data: uploadCounts, error } = useLocalQuery({
    queryKey: ['uploadCounts'],
    tables: [libraryItems, handouts, mediaItems],
    read: countUploadStates,
  });
  const hasLoadFailed = !!(licenceError ?? readError ?? error);
  return describeBackup({ ...syncStatus, isOnline, hasSynced, uploadCounts, hasLoadFailed });
}
