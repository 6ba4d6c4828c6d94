import { listExpiredItems, purgeItemRows } from '../../database/libraryRepository';
import { getQueuedFileKeys } from '../../database/sendQueueRepository';
import type { AccountContext } from '../accountContext';
import { removeInterruptedImports, removeItemFiles } from '../imports/importJournal';

/** An expired item stays while a queued message still has to upload its file. */
export async function purgeExpiredFileItems(context: AccountContext): Promise<void> {
  const { database } = context;
  const expiredItems = await Promise.all([
    listExpiredItems(database, 'handout'),
    listExpiredItems(database, 'media'),
  ]);
  const queuedFileKeys = await getQueuedFileKeys(database);
  for (const item of expiredItems.flat()) {
    if (queuedFileKeys.has(item.fileKey)) continue;
    await removeItemFiles(context, item.fileKey, item.type === 'handout' ? 'pdf' : item.extension);
    await database.runTransaction((transaction) => purgeItemRows(transaction, item.id));
  }
}

/** Runs at start-up, when no import is in progress. */
export function startFileItemCleanup(context: AccountContext): void {
  Promise.all([removeInterruptedImports(context), purgeExpiredFileItems(context)]).catch(
    (error: unknown) => {
      if (!context.signal.aborted) console.error('Removing unused files failed', error);
    },
  );
}
