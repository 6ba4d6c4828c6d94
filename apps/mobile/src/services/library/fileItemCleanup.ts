import { findFileItem } from '@/database/library/fileItemRepository';
import { deletePurgedFile, listPurgedFiles } from '@/database/library/purgeRepository';
import { PURGE_REQUESTED } from '@/database/schema/library';
import { getQueuedFileKeys } from '@/database/sync/sendQueueRepository';
import type { AccountContext } from '@/services/common/accountContext';

import { removeInterruptedImports, removeItemFiles } from './imports/importJournal';

/** A file stays while a queued message has to upload it, and when its item is restored. */
export async function removePurgedFiles(context: AccountContext): Promise<void> {
  const { database } = context;
  for (const { itemId, fileKey, extension } of await listPurgedFiles(database)) {
    if ((await getQueuedFileKeys(database)).has(fileKey)) continue;
    const item = await findFileItem(database, itemId);
    const isPurged = !item || item.deletedAt === PURGE_REQUESTED;
    if (isPurged) await removeItemFiles(context, fileKey, extension);
    await deletePurgedFile(database, itemId);
  }
}

/** Runs at start-up, when no import is in progress. */
export function startFileItemCleanup(context: AccountContext): void {
  Promise.all([removeInterruptedImports(context), removePurgedFiles(context)]).catch(
    (error: unknown) => {
      if (!context.signal.aborted) console.error('Removing unused files failed', error);
    },
  );
}
