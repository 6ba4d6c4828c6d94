import { describeBackup } from './describeBackup';

type BackupState = Parameters<typeof describeBackup>[0];

const SYNCED: BackupState = {
  phase: 'idle',
  pendingCount: 0,
  rejections: [],
  isOnline: true,
  hasSynced: true,
  hasLoadFailed: false,
  uploadCounts: {},
};

it.each<[Partial<BackupState>, string]>([
  [{}, 'Everything is backed up'],
  [{ phase: 'starting' }, 'Checking your backup…'],
  [{ hasSynced: false }, 'Checking your backup…'],
  [{ uploadCounts: undefined }, 'Checking your backup…'],
  [{ phase: 'failed', isOnline: false, hasSynced: false }, 'Your backup could not be checked'],
  [{ phase: 'failed' }, 'Your backup could not be checked'],
  [{ hasLoadFailed: true }, 'Your backup could not be checked'],
  [{ phase: 'failed', isOnline: false }, 'Everything is backed up'],
  [{ pendingCount: 1 }, 'Backing up…'],
  [{ uploadCounts: { uploading: 1 } }, 'Backing up…'],
  [{ pendingCount: 1, isOnline: false }, 'Waiting for connection'],
  [{ pendingCount: 1, phase: 'failed' }, 'Backup is delayed'],
  [{ pendingCount: 1, rejections: ['quota_exceeded'] }, 'Your cloud storage is full'],
  [{ pendingCount: 1, rejections: ['invalid'] }, 'Not everything is backed up'],
  [{ uploadCounts: { failed: 1 } }, 'Not everything is backed up'],
])('describes %j as "%s"', (state, label) => {
  expect(describeBackup({ ...SYNCED, ...state }).label).toBe(label);
});
