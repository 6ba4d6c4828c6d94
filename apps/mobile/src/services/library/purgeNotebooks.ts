import type { Database } from '../../database/database';
import { listExpiredItems, purgeItemRows } from '../../database/libraryRepository';

export function purgeExpiredNotebooks(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { id } of await listExpiredItems(transaction, 'notebook')) {
      await purgeItemRows(transaction, id);
    }
  });
}
