import { useStore } from 'zustand';

import { countUploadStates } from '../../database/fileItemRepository';
import { handouts, libraryItems, mediaItems } from '../../database/schema/library';
import { useAccount, useIsOnline } from '../../hooks/useAccount';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { describeBackup, type BackupStatus } from './describeBackup';

export function useBackupStatus(): BackupStatus {
  const syncStatus = useStore(useAccount().librarySync.store);
  const isOnline = useIsOnline();
  const { data: uploadCounts = {} } = useLocalQuery({
    queryKey: ['uploadCounts'],
    tables: [libraryItems, handouts, mediaItems],
    read: countUploadStates,
  });
  return describeBackup({ ...syncStatus, isOnline, uploadCounts });
}
