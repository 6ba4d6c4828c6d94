import type { IconName } from '@/components/common/Icon';
import type { UploadState } from '@/database/schema/library';
import { getIntl } from '@/i18n/intl';
import type { SyncStatus } from '@/services/sync/librarySync';
import type { ColorName } from '@/theme';

export interface BackupStatus {
  label: string;
  description: string;
  icon: IconName;
  color: ColorName;
}

interface BackupState extends Omit<SyncStatus, 'error'> {
  isOnline: boolean;
  /** This device has fetched the whole library at least once. */
  hasSynced: boolean;
  /** `undefined` until they are read. */
  uploadCounts: Partial<Record<UploadState, number>> | undefined;
  /** A request for the licences or a read of the database failed. */
  hasLoadFailed: boolean;
}

const WARNING = { icon: 'alert-circle-outline', color: 'warning' } as const;

function describeWaiting({ isOnline, phase }: BackupState, waitingCount: number): BackupStatus {
  if (isOnline && phase !== 'failed') {
    return {
      label: getIntl().formatMessage({
        id: 'sync.backup.inProgress',
        defaultMessage: 'Backing up…',
      }),
      description: getIntl().formatMessage(
        {
          id: 'sync.backup.inProgressDetail',
          defaultMessage:
            '{waitingCount, plural, one {# change} other {# changes}} saved on this device.',
        },
        { waitingCount },
      ),
      icon: 'cloud-upload-outline',
      color: 'mutedText',
    };
  }
  return {
    label: isOnline
      ? getIntl().formatMessage({ id: 'sync.backup.delayed', defaultMessage: 'Backup is delayed' })
      : getIntl().formatMessage({
          id: 'sync.backup.offline',
          defaultMessage: 'Waiting for connection',
        }),
    description: getIntl().formatMessage(
      {
        id: 'sync.backup.delayedDetail',
        defaultMessage:
          '{waitingCount, plural, one {# change} other {# changes}} saved on this device. Deskleaf keeps trying.',
      },
      { waitingCount },
    ),
    icon: 'cloud-offline-outline',
    color: 'warning',
  };
}

export function describeBackup(state: BackupState): BackupStatus {
  const { phase, pendingCount, rejections, isOnline, hasSynced, uploadCounts } = state;
  const { uploading = 0, failed = 0, local = 0 } = uploadCounts ?? {};
  if (rejections.includes('quota_exceeded')) {
    return {
      ...WARNING,
      label: getIntl().formatMessage({
        id: 'sync.backup.quotaExceeded',
        defaultMessage: 'Your cloud storage is full',
      }),
      description: getIntl().formatMessage({
        id: 'sync.backup.quotaExceededDetail',
        defaultMessage:
          'New writing stays on this device. To make room, delete what you no longer need.',
      }),
    };
  }
  if (failed > 0 || rejections.includes('invalid')) {
    const description =
      failed > 0
        ? getIntl().formatMessage(
            {
              id: 'sync.backup.failedUploads',
              defaultMessage:
                '{count, plural, one {# upload} other {# uploads}} failed. Retry from Handouts or Media.',
            },
            { count: failed },
          )
        : getIntl().formatMessage({
            id: 'sync.backup.rejectedDetail',
            defaultMessage: 'The server did not accept a change. It is still on this device.',
          });
    return {
      ...WARNING,
      label: getIntl().formatMessage({
        id: 'sync.backup.incomplete',
        defaultMessage: 'Not everything is backed up',
      }),
      description,
    };
  }
  if (pendingCount + uploading > 0) return describeWaiting(state, pendingCount + uploading);
  const isKnown = hasSynced && uploadCounts !== undefined;
  // Offline after an earlier sync, having nothing to send proves that the server has everything.
  if ((phase === 'failed' || state.hasLoadFailed) && (isOnline || !isKnown)) {
    return {
      label: getIntl().formatMessage({
        id: 'sync.backup.checkFailed',
        defaultMessage: 'Your backup could not be checked',
      }),
      description: getIntl().formatMessage({
        id: 'sync.backup.checkFailedDetail',
        defaultMessage:
          'Some of your library may not be on this device yet. Deskleaf keeps trying.',
      }),
      icon: 'cloud-offline-outline',
      color: 'warning',
    };
  }
  if (phase === 'starting' || !isKnown) {
    return {
      label: getIntl().formatMessage({
        id: 'sync.backup.checking',
        defaultMessage: 'Checking your backup…',
      }),
      description: getIntl().formatMessage({
        id: 'sync.backup.checkingDetail',
        defaultMessage: 'Looking for changes from your other devices.',
      }),
      icon: 'cloud-outline',
      color: 'mutedText',
    };
  }
  const description =
    local > 0
      ? getIntl().formatMessage(
          {
            id: 'sync.backup.localMedia',
            defaultMessage:
              'Apart from {count, plural, one {# media item} other {# media items}} that you have not shared to the cloud.',
          },
          { count: local },
        )
      : getIntl().formatMessage({
          id: 'sync.backup.completeDetail',
          defaultMessage: 'Sign in on any device to get your library back.',
        });
  return {
    label: getIntl().formatMessage({
      id: 'sync.backup.complete',
      defaultMessage: 'Everything is backed up',
    }),
    description,
    icon: 'cloud-done-outline',
    color: 'mutedText',
  };
}
