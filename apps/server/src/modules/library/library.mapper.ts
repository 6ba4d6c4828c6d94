import { groupBy } from 'es-toolkit';
import { isDeleted } from '../sync/merge-item.js';
import { countPages } from '../sync/merge-page.js';
import { type CollectionData, parseItemData } from '../sync/record-types.js';
import type { SyncRecordRow } from '../../database/schema/sync.schema.js';
import type { Collection, Notebook } from './dto/library.dto.js';

/** Reads an account's synced items and collections as the resources of `GET /library`. */
export function mapLibraryRecords(
  ownerId: string,
  rows: Pick<SyncRecordRow, 'type' | 'id' | 'itemId' | 'data'>[],
) {
  const collections = rows
    .filter(({ type }) => type === 'collection')
    .map(({ id, data }): Collection => {
      const { tab, name } = JSON.parse(data!) as CollectionData;
      return { id, ownerId, tab, name };
    });
  const collectionIds = new Set(collections.map(({ id }) => id));
  const itemsById = new Map(
    rows.filter(({ type }) => type === 'item').map(({ id, data }) => [id, parseItemData(data)]),
  );

  const pageRecordsByItemId = groupBy(
    rows.filter(({ type }) => type === 'notebookPage'),
    ({ itemId }) => itemId,
  );

  function getCollectionId(itemId: string): string | null {
    const collectionId = itemsById.get(itemId)?.collectionId;
    return collectionId && collectionIds.has(collectionId) ? collectionId : null;
  }

  const notebooks = [...itemsById].flatMap(([id, item]): Notebook[] => {
    if (item?.type !== 'notebook' || isDeleted(item)) return [];
    const { title, paper } = item;
    const pageCount = countPages(item.pageCount, pageRecordsByItemId[id] ?? []);
    const updatedAt = new Date(item.updatedAt);
    return [{ id, ownerId, title, paper, pageCount, collectionId: getCollectionId(id), updatedAt }];
  });

  const isHidden = (bookId: string) => Boolean(itemsById.get(bookId)?.deletedAt);
  return { collections, notebooks, getCollectionId, isHidden };
}
