import { deleteItemAnnotations } from '../../database/annotationRepository';
import { deleteItemRows, listDeletedItems } from '../../database/libraryRepository';
import { getQueuedFileKeys } from '../../database/sendQueueRepository';
import type { AccountContext } from '../accountContext';
import { removeInterruptedImports, removeItemFiles } from '../imports/importJournal';

/** A deleted item stays while a queued message still has to upload its file. */
export async function purgeDeletedFileItems(context: AccountContext): Promise<void> {
  const { database } = context;
  const deletedItems = await Promise.all([
    listDeletedItems(database, 'handout'),
    listDeletedItems(database, 'media'),
  ]);
  const queuedFileKeys = await getQueuedFileKeys(database);
  for (const item of deletedItems.flat()) {
    if (queuedFileKeys.has(item.fileKey)) continue;
    await removeItemFiles(context, item.fileKey, item.type === 'handout' ? 'pdf' : item.extension);
    await database.runTransaction(async (transaction) => {
      await deleteItemAnnotations(transaction, item.id);
      await deleteItemRows(transaction, item.id);
    });
  }
}

/** Runs at start-up, when no import is in progress and no deletion can still be undone. */
export function startFileItemCleanup(context: AccountContext): void {
  Promise.all([removeInterruptedImports(context), purgeDeletedFileItems(context)]).catch(
    (error: unknown) => {
      if (!context.signal.aborted) console.error('Removing unused files failed', error);
    },
  );
}
