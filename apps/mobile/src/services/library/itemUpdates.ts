import type { Queryable } from '@/database/database';
import { findFileItem, setUploadState, type FileItem } from '@/database/library/fileItemRepository';
import { enqueueSend } from '@/database/sync/sendQueueRepository';
import type { AccountContext } from '@/services/common/accountContext';

import { getItemFilePath } from './itemFiles';
import { deleteItemHandler, saveItemHandler } from './itemSendHandlers';

// An item has at most one queue entry, whose ID and partition are the item's ID. The newest one wins.

type PathContext = Pick<AccountContext, 'directoryPath'>;

/** Uploads an item, or tries again after a failure. For media this is "Share to cloud". */
export async function enqueueItemUpload(
  transaction: Queryable,
  context: PathContext,
  item: FileItem,
): Promise<void> {
  const { id, type, title, fileKey } = item;
  const kind = item.type === 'handout' ? 'handout' : item.kind;
  const durationSec = item.type === 'media' ? item.durationSec : undefined;
  if (item.uploadState !== 'synced') await setUploadState(transaction, item, 'uploading');
  await enqueueSend(transaction, saveItemHandler, {
    id,
    partitionKey: id,
    payload: { id, type, title, fileKey, durationSec },
    files: [{ key: fileKey, kind, path: getItemFilePath(context, item) }],
  });
}

/**
 * Applies a rename, a deletion or an undone deletion to an unfinished upload. Call it after the
 * change, in the same transaction. Library sync carries the changes of an uploaded item.
 */
export async function enqueueItemUpdate(
  transaction: Queryable,
  context: PathContext,
  itemId: string,
): Promise<void> {
  const item = await findFileItem(transaction, itemId);
  if (!item || item.uploadState === 'local' || item.uploadState === 'synced') return;
  if (item.deletedAt === null) return enqueueItemUpload(transaction, context, item);

  const { id, type, fileKey } = item;
  await enqueueSend(transaction, deleteItemHandler, {
    id,
    partitionKey: id,
    payload: { id, type, fileKey },
  });
}
