import type { IconName } from '@/components/common/Icon';
import type { UploadState } from '@/database/schema/library';
import type { SyncStatus } from '@/services/sync/librarySync';
import type { ColorName } from '@/theme';
import { formatCount } from '@/utils/common/format';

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
  const saved = `${formatCount(waitingCount, 'change')} saved on this device.`;
  if (isOnline && phase !== 'failed') {
    return {
      label: 'Backing up…',
      description: saved,
      icon: 'cloud-upload-outline',
      color: 'mutedText',
    };
  }
  return {
    label: isOnline ? 'Backup is delayed' : 'Waiting for connection',
    description: `${saved} Deskleaf keeps trying.`,
    icon: 'cloud-offline-outline',
    color: 'warning',
  };
}

export function describeBackup(facts: BackupState): BackupStatus {
  const { phase, pendingCount, rejections, isOnline, hasSynced, uploadCounts } = facts;
  const { uploading = 0, failed = 0, local = 0 } = uploadCounts ?? {};
  if (rejections.includes('quota_exceeded')) {
    return {
      ...WARNING,
      label: 'Your cloud storage is full',
      description:
        'New writing stays on this device. To make room, delete what you no longer need.',
    };
  }
  if (failed > 0 || rejections.includes('invalid')) {
    const description =
      failed > 0
        ? `${formatCount(failed, 'upload')} failed. Retry from Handouts or Media.`
        : 'The server did not accept a change. It is still on this device.';
    return { ...WARNING, label: 'Not everything is backed up', description };
  }
  if (pendingCount + uploading > 0) return describeWaiting(facts, pendingCount + uploading);
  const isKnown = hasSynced && uploadCounts !== undefined;
  // Offline after an earlier sync, having nothing to send proves that the server has everything.
  if ((phase === 'failed' || facts.hasLoadFailed) && (isOnline || !isKnown)) {
    return {
      label: 'Your backup could not be checked',
      description: 'Some of your library may not be on this device yet. Deskleaf keeps trying.',
      icon: 'cloud-offline-outline',
      color: 'warning',
    };
  }
  if (phase === 'starting' || !isKnown) {
    return {
      label: 'Checking your backup…',
      description: 'Looking for changes from your other devices.',
      icon: 'cloud-outline',
      color: 'mutedText',
    };
  }
  const description =
    local > 0
      ? `Apart from ${formatCount(local, 'media item')} that you have not shared to the cloud.`
      : 'Sign in on any device to get your library back.';
  return {
    label: 'Everything is backed up',
    description,
    icon: 'cloud-done-outline',
    color: 'mutedText',
  };
}
