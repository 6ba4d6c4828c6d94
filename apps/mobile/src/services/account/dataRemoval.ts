import { Image } from 'expo-image';

import type { PlatformAdapters } from '@/platform/adapters';
import type { SecureStore } from '@/platform/secureStore';
import { getStorageId, getStoragePaths } from '@/services/common/accountContext';

import { cancelDeletionCheck } from './deletionChecks';
import { loadSession, removeSession, type Session } from './session';

const SCHEDULED_REMOVAL_KEY = 'deskleaf.scheduledRemoval';

/** Records the removal first, so that the next start completes one that was interrupted. */
export function scheduleDataRemoval(secureStore: SecureStore, session: Session): Promise<void> {
  return secureStore.setItem(SCHEDULED_REMOVAL_KEY, getStorageId(session));
}

/** Call before a sign-in: a removal of the same account that ran later would delete its new work. */
export async function cancelDataRemoval(secureStore: SecureStore, session: Session): Promise<void> {
  const storageId = await secureStore.getItem(SCHEDULED_REMOVAL_KEY);
  if (storageId === getStorageId(session)) await secureStore.removeItem(SCHEDULED_REMOVAL_KEY);
}

export async function runScheduledDataRemoval(adapters: PlatformAdapters): Promise<void> {
  const storageId = await adapters.secureStore.getItem(SCHEDULED_REMOVAL_KEY);
  if (!storageId) return;
  await removeAccountData(adapters, storageId);
  await adapters.secureStore.removeItem(SCHEDULED_REMOVAL_KEY);
}

/** The account must be closed. Publishers' files stay, since every account shares them. */
export async function removeAccountData(
  { secureStore, files, sqlite }: PlatformAdapters,
  storageId: string,
): Promise<void> {
  const { databaseName, directoryPath } = getStoragePaths(storageId);
  const storedSession = await loadSession(secureStore);
  if (storedSession && getStorageId(storedSession) === storageId) await removeSession(secureStore);
  // A missing database cannot be deleted, and closing also removes a crashed run's write-ahead log.
  const connection = await sqlite.openConnection(databaseName);
  // eslint-disable-next-line deskleaf/no-bare-text -- SQL
  await connection.runScript('PRAGMA journal_mode = DELETE').finally(() => connection.close());
  await sqlite.deleteDatabase(databaseName);
  await files.remove(directoryPath);
  await cancelDeletionCheck(files, storageId);
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
