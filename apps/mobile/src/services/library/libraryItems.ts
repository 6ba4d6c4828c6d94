import { updateItem, type LibraryItem } from '@/database/library/libraryRepository';
import { requestPurge } from '@/database/library/purgeRepository';
import type { Account } from '@/services/account/account';

import { removePurgedFiles } from './fileItemCleanup';
import { enqueueItemUpdate } from './itemUpdates';

function changeItem(account: Account, itemId: string, changes: Parameters<typeof updateItem>[2]) {
  return account.database.runTransaction(async (transaction) => {
    await updateItem(transaction, itemId, changes);
    await enqueueItemUpdate(transaction, account, itemId);
  });
}

export async function renameItem(account: Account, item: LibraryItem, title: string) {
  await changeItem(account, item.id, { title });
}

/** Hides a book, or removes any other item from the shelf until it is restored or purged. */
export async function deleteItem(account: Account, item: LibraryItem): Promise<void> {
  account.playback.stop(item.id);
  await changeItem(account, item.id, { deletedAt: Date.now() });
}

export async function restoreItem(account: Account, item: LibraryItem): Promise<void> {
  await changeItem(account, item.id, { deletedAt: null });
}

/** Purges items from Recently deleted, here and on every other device. */
export async function purgeItems(account: Account, items: LibraryItem[]): Promise<void> {
  await account.database.runTransaction(async (transaction) => {
    for (const { id } of items) await requestPurge(transaction, id);
  });
  await removePurgedFiles(account);
}
