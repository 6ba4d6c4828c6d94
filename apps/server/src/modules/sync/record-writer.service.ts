import { Injectable } from '@nestjs/common';
import { type AccountWrite, getRecordBytes } from './account-write.js';
import type { SyncOutcome } from './dto/sync.dto.js';
import { ItemWriterService } from './item-writer.service.js';
import { isRecordDeleted } from './merge-item.js';
import { ERASED_DATA, getRevision, parseItemData, type ValidChange } from './record-types.js';
import type { SyncRecordRow } from '../../database/schema/sync.schema.js';

/** An erasure is final. Of two updates the higher revision wins, or else the last to arrive. */
function isRedundant(change: ValidChange, stored: SyncRecordRow | undefined): boolean {
  if (change.type !== 'annotation' || !stored?.data) return false;
  if (stored.data === ERASED_DATA || stored.data === change.data) return true;
  if (change.data === ERASED_DATA) return false;
  return getRevision(change.data) < Math.max(1, getRevision(stored.data));
}

/** Whether the change adds or updates an annotation. */
function isAnnotationWrite(change: ValidChange, stored: SyncRecordRow | undefined): boolean {
  return (
    change.type === 'annotation' && change.data !== ERASED_DATA && !isRedundant(change, stored)
  );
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
    const hasAnnotationWrite = changes.some((change) =>
      isAnnotationWrite(change, write.findRecord(change)),
    );
    const itemOutcome = hasAnnotationWrite ? await this.restoreItem(write, item) : undefined;
    const isCounted = !isRecordDeleted(item) || itemOutcome === 'accepted';

    return changes.map((change): SyncOutcome => {
      const stored = write.findRecord(change);
      if (stored && stored.itemId !== itemId) return 'invalid';
      if (isRedundant(change, stored)) return 'accepted';
      if (itemOutcome && itemOutcome !== 'accepted' && isAnnotationWrite(change, stored)) {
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
