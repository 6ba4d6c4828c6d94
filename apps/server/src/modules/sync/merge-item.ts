import { type ItemData, parseItemData } from './record-types.js';
import type { SyncRecordRow } from '../../database/schema/sync.schema.js';

/** The field name with which a device sends a whole item again. */
export const ALL_FIELDS = '*';

/** Whether the item is in Recently deleted or purged. A hidden book is neither. */
export function isDeleted(item: ItemData | null): boolean {
  return item === null || (item.type !== 'book' && item.deletedAt !== null);
}

export function isRecordDeleted(record: SyncRecordRow | undefined): boolean {
  return record !== undefined && isDeleted(parseItemData(record.data));
}

/** Takes the changed fields from `incoming`. A resent item can restore, but never delete. */
export function mergeItem(stored: ItemData, incoming: ItemData, fields: string[]): ItemData {
  const isResent = fields.includes(ALL_FIELDS);
  const merged = { ...stored };
  if (isResent || fields.includes('title')) merged.title = incoming.title;
  if (isResent || fields.includes('collectionId')) merged.collectionId = incoming.collectionId;
  if (fields.includes('deletedAt') || (isResent && incoming.deletedAt === null)) {
    merged.deletedAt = incoming.deletedAt === null ? null : (stored.deletedAt ?? Date.now());
  }
  if (merged.type === 'notebook' && incoming.type === 'notebook') {
    merged.pageCount = Math.max(merged.pageCount, incoming.pageCount);
    merged.pageHeight ??= incoming.pageHeight;
    // A record without a colour comes from a device that has not chosen one.
    if (incoming.coverColor && (isResent || fields.includes('coverColor'))) {
      merged.coverColor = incoming.coverColor;
    }
    if (fields.includes('updatedAt')) merged.updatedAt = incoming.updatedAt;
  }
  return merged;
}
