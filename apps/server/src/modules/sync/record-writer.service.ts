import { Injectable } from '@nestjs/common';
import { type AccountWrite, getRecordBytes } from './account-write.js';
import type { SyncOutcome } from './dto/sync.dto.js';
import { ItemWriterService } from './item-writer.service.js';
import { isRecordDeleted } from './merge-item.js';
import { ERASED_DATA, parseItemData, type ValidChange } from './record-types.js';
import type { SyncRecordRow } from '../../database/schema/sync.schema.js';

function isNewAnnotation(change: ValidChange, stored: SyncRecordRow | undefined): boolean {
  return change.type === 'annotation' && change.data !== ERASED_DATA && !stored?.data;
}

/** An annotation is immutable, so only its erasure changes a stored one. */
function isRedundant(change: ValidChange, stored: SyncRecordRow | undefined): boolean {
  if (change.type !== 'annotation' || !stored?.data) return false;
  return stored.data === ERASED_DATA || change.data !== ERASED_DATA;
}

/** The last change to arrive wins, unless its collection was deleted or its item purged. */
function mergeData(change: ValidChange, stored: SyncRecordRow | undefined, isPurged: boolean) {
  if (change.type === 'collection' && stored?.data === null) return null;
  return isPurged && change.type !== 'annotation' ? null : change.data;
}

/** Writes every type of record except items and pages. */
@Injectable()
export class RecordWriterService {
  constructor(private readonly itemWriter: ItemWriterService) {}

  /** Applies changes that share one `itemId`, and returns their outcomes in order. */
  async applyChanges(write: AccountWrite, itemId: string, changes: ValidChange[]) {
    const item = write.findRecord({ type: 'item', id: itemId });
    const isPurged = item?.data === null;
    const hasNewAnnotation = changes.some((change) =>
      isNewAnnotation(change, write.findRecord(change)),
    );
    const itemOutcome = hasNewAnnotation ? await this.restoreItem(write, item) : undefined;
    const isCounted = !isRecordDeleted(item) || itemOutcome === 'accepted';

    return changes.map((change): SyncOutcome => {
      const stored = write.findRecord(change);
      if (stored && stored.itemId !== itemId) return 'invalid';
      if (isRedundant(change, stored)) return 'accepted';
      if (itemOutcome && itemOutcome !== 'accepted' && isNewAnnotation(change, stored)) {
        return itemOutcome;
      }
      const data = mergeData(change, stored, isPurged);
      const recordBytes = isCounted ? getRecordBytes(data) - (stored?.sizeBytes ?? 0) : 0;
      const hasMargin = change.type !== 'annotation';
      if (!write.reserveBytes({ recordBytes, hasMargin })) return 'quota_exceeded';
      write.saveRecord(write.createRow({ ...change, data }));
      return 'accepted';
    });
  }

  /** Writing undoes another device's deletion. Resolves to undefined when there is none to undo. */
  private async restoreItem(
    write: AccountWrite,
    stored: SyncRecordRow | undefined,
  ): Promise<SyncOutcome | undefined> {
    if (!stored || !isRecordDeleted(stored)) return undefined;
    const item = parseItemData(stored.data);
    if (!item) return 'item_purged';
    if (stored.deviceId === write.deviceId) return undefined;
    const next = { ...item, deletedAt: null };
    return this.itemWriter.writeItem(write, { itemId: stored.itemId, stored, next });
  }
}
