import { updateItem, type LibraryItem } from '../database/libraryRepository';
import type { Account } from './account';

export async function renameItem(account: Account, item: LibraryItem, title: string) {
  await updateItem(account.database, item.id, { title });
}

/** Hides a book, or removes any other item from the shelf until it is restored or purged. */
export async function deleteItem(account: Account, item: LibraryItem): Promise<void> {
  await updateItem(account.database, item.id, { deletedAt: Date.now() });
}

export async function restoreItem(account: Account, item: LibraryItem): Promise<void> {
  await updateItem(account.database, item.id, { deletedAt: null });
}
