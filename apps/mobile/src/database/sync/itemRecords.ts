import type { Schemas } from '@deskleaf/api-client';
import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import {
  findItem,
  purgeItemRows,
  updateItem,
  type LibraryItem,
} from '@/database/library/libraryRepository';
import { recordPurgedFile } from '@/database/library/purgeRepository';
import {
  collections,
  handouts,
  libraryItems,
  mediaItems,
  notebooks,
  PURGE_REQUESTED,
} from '@/database/schema/library';

import { deleteItemChanges, hasUnsentEdits, resendItem } from './changeRepository';
import type { RecordAdapter } from './recordAdapter';

type DeviceOnlyField =
  'pageIndex' | 'pageLabel' | 'numberedPageCount' | 'openedAt' | 'uploadState' | 'shared';
type WithoutDeviceFields<Item> = Item extends unknown ? Omit<Item, DeviceOnlyField> : never;
/** An item as the server stores it. A book has only the fields that every item has. */
type ItemData = WithoutDeviceFields<LibraryItem>;

export async function findAnyItem(database: Queryable, id: string): Promise<LibraryItem | null> {
  const [row] = await database.select().from(libraryItems).where(eq(libraryItems.id, id));
  return row ? findItem(database, row.type, id) : null;
}

/** A handout or media item is synced only once the server has its file. */
export function isAwaitingUpload(item: LibraryItem): boolean {
  const isFileItem = item.type === 'handout' || item.type === 'media';
  return isFileItem && item.uploadState !== 'synced' && item.deletedAt !== PURGE_REQUESTED;
}

async function insertItem(transaction: Queryable, item: ItemData): Promise<void> {
  // A book arrives with its licence. That insert is a change, to which the server answers.
  if (item.type === 'book') return;
  await transaction.insert(libraryItems).values(item);
  if (item.type === 'notebook') {
    await transaction.insert(notebooks).values({ ...item, numberedPageCount: item.pageCount });
  } else if (item.type === 'handout') {
    await transaction.insert(handouts).values({ ...item, uploadState: 'synced' });
  } else {
    await transaction.insert(mediaItems).values({ ...item, uploadState: 'synced', shared: true });
  }
}

async function saveItem(transaction: Queryable, pulled: ItemData): Promise<void> {
  const { id, title, deletedAt } = pulled;
  const hasCollection = await transaction.$count(
    collections,
    eq(collections.id, pulled.collectionId ?? ''),
  );
  const collectionId = hasCollection ? pulled.collectionId : null;
  const stored = await findAnyItem(transaction, id);
  if (!stored) return insertItem(transaction, { ...pulled, collectionId });
  if (isAwaitingUpload(stored)) return;

  await updateItem(transaction, id, { title, collectionId, deletedAt });
  if (pulled.type === 'notebook') {
    const { pageCount, pageHeight, coverColor, updatedAt } = pulled;
    await transaction
      .update(notebooks)
      .set({ numberedPageCount: pageCount, pageHeight, coverColor, updatedAt })
      .where(eq(notebooks.id, id));
  }
}

async function purgeItem(transaction: Queryable, itemId: string): Promise<void> {
  if (await hasUnsentEdits(transaction, itemId)) return resendItem(transaction, itemId);
  // This device has the only file, and the end of its upload sends the item again.
  const stored = await findAnyItem(transaction, itemId);
  if (stored?.deletedAt === null && isAwaitingUpload(stored)) return;
  await recordPurgedFile(transaction, itemId);
  await purgeItemRows(transaction, itemId);
  await deleteItemChanges(transaction, itemId);
}

export const itemAdapter: RecordAdapter = {
  async read(database, ids) {
    const dataById = new Map<string, object>();
    for (const id of ids) {
      const item = await findAnyItem(database, id);
      if (!item || item.deletedAt === PURGE_REQUESTED) continue;
      // The server keeps only the fields of its schema.
      dataById.set(
        id,
        item.type === 'notebook' ? { ...item, pageCount: item.numberedPageCount } : item,
      );
    }
    return dataById;
  },

  async apply(transaction, records) {
    for (const { id, data } of records) {
      if (data === null) await purgeItem(transaction, id);
      else await saveItem(transaction, { ...(JSON.parse(data) as ItemData), id });
    }
    return records.map(({ id }) => id);
  },
};

/** Adds the uploads that the device lacks, also those whose own device never synced them. */
export async function insertNewUploads(
  transaction: Queryable,
  library: Pick<Schemas['Library'], 'handouts' | 'media'>,
): Promise<void> {
  const rows = await transaction.select({ id: libraryItems.id }).from(libraryItems);
  const storedIds = new Set(rows.map(({ id }) => id));
  for (const upload of [...library.handouts, ...library.media]) {
    if (storedIds.has(upload.id)) continue;
    const base = { createdAt: Date.parse(upload.createdAt), collectionId: null, deletedAt: null };
    await insertItem(
      transaction,
      'pages' in upload
        ? { ...upload, ...base, type: 'handout', pageSizes: upload.pages }
        : { ...upload, ...base, type: 'media' },
    );
  }
}
