import type { Database, Queryable } from '@/database/database';
import {
  insertCollection,
  listCollections,
  renameCollection,
  type CollectionTab,
} from '@/database/library/collectionRepository';
import { getIntl } from '@/i18n/intl';
import { createId } from '@/utils/common/createId';
import { UserError } from '@/utils/common/userError';

interface CollectionInput {
  tab: CollectionTab;
  name: string;
  /** Set to rename an existing collection. */
  id?: string;
}

async function assertNameAvailable(database: Queryable, { tab, name, id }: CollectionInput) {
  const isTaken = (await listCollections(database, tab)).some(
    (collection) => collection.id !== id && collection.name.toLowerCase() === name.toLowerCase(),
  );
  if (isTaken)
    throw new UserError(() =>
      getIntl().formatMessage({
        id: 'library.collection.nameTaken',
        defaultMessage: 'You already have a collection with this name.',
      }),
    );
}

/** Creates or renames a collection and returns its ID. Names are unique within a tab. */
export function saveCollection(database: Database, input: CollectionInput): Promise<string> {
  const { tab, name, id = createId() } = input;
  return database.runTransaction(async (transaction) => {
    await assertNameAvailable(transaction, input);
    if (input.id) await renameCollection(transaction, id, name);
    else await insertCollection(transaction, { id, tab, name, createdAt: Date.now() });
    return id;
  });
}
