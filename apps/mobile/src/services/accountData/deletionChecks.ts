import type { FileStore } from '../../platform/fileStore';
import { getStorageId } from '../accountContext';
import { fetchIsAccountDeleted, type Session } from '../session';

/** Holds one file per expired session, named by its storage ID. */
const DIRECTORY_PATH = 'deletion-checks';

interface DeletionCheck {
  serverUrl: string;
  profileId: string;
}

export function scheduleDeletionCheck(files: FileStore, session: Session): Promise<void> {
  const check: DeletionCheck = { serverUrl: session.serverUrl, profileId: session.profile.id };
  return files.write(`${DIRECTORY_PATH}/${getStorageId(session)}`, JSON.stringify(check));
}

/** A check stays scheduled until the server has answered and `onDeleted` has succeeded. */
export async function runDeletionChecks(
  files: FileStore,
  onDeleted: (storageId: string) => Promise<void>,
): Promise<void> {
  async function runCheck(storageId: string): Promise<void> {
    const path = `${DIRECTORY_PATH}/${storageId}`;
    const { serverUrl, profileId } = JSON.parse(await files.readText(path)) as DeletionCheck;
    if (await fetchIsAccountDeleted(serverUrl, profileId)) await onDeleted(storageId);
    await files.remove(path);
  }

  const storageIds = await files.listFileNames(DIRECTORY_PATH);
  await Promise.allSettled(storageIds.map(runCheck));
}
