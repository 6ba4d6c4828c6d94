import type { FileStore } from '@/platform/fileStore';
import { getStorageId } from '@/services/common/accountContext';

import { fetchIsAccountDeleted, type Session } from './session';

/** Holds one file per signed-out account with data on the device, named by its storage ID. */
const DIRECTORY_PATH = 'deletion-checks';

interface DeletionCheck {
  serverUrl: string;
  profileId: string;
}

export function scheduleDeletionCheck(files: FileStore, session: Session): Promise<void> {
  const check: DeletionCheck = { serverUrl: session.serverUrl, profileId: session.profile.id };
  return files.write(`${DIRECTORY_PATH}/${getStorageId(session)}`, JSON.stringify(check));
}

export function cancelDeletionCheck(files: FileStore, storageId: string): Promise<void> {
  return files.remove(`${DIRECTORY_PATH}/${storageId}`);
}

/** Resolves to whether each check completed. Checks repeat until they are cancelled. */
export async function runDeletionChecks(
  files: FileStore,
  onDeleted: (storageId: string) => Promise<void>,
): Promise<boolean> {
  async function runCheck(storageId: string): Promise<void> {
    const path = `${DIRECTORY_PATH}/${storageId}`;
    const { serverUrl, profileId } = JSON.parse(await files.readText(path)) as DeletionCheck;
    if (await fetchIsAccountDeleted(serverUrl, profileId)) await onDeleted(storageId);
  }

  const storageIds = await files.listFileNames(DIRECTORY_PATH);
  const results = await Promise.allSettled(storageIds.map(runCheck));
  return results.every(({ status }) => status === 'fulfilled');
}
