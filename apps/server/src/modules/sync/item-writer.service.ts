import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { LIMITS } from '../../common/limits.js';
import { FilesRepository } from '../files/files.repository.js';
import type { FileRow } from '../../database/schema/files.schema.js';
import { type AccountWrite, getRecordBytes } from './account-write.js';
import { AnnotationImagesService } from './annotation-images.service.js';
import type { SyncOutcome } from './dto/sync.dto.js';
import { FileItemsRepository } from './file-items.repository.js';
import { ALL_FIELDS, isDeleted, isRecordDeleted, mergeItem } from './merge-item.js';
import { type ItemData, parseItemData, type ValidChange } from './record-types.js';
import { SyncRecordsRepository } from './sync-records.repository.js';
import type { SyncRecordRow } from '../../database/schema/sync.schema.js';

/** An item's record before a write, and its data afterwards: null when it is purged. */
interface ItemTransition {
  itemId: string;
  stored: SyncRecordRow | undefined;
  next: ItemData | null;
}

function getPurgeTime(item: ItemData | null): Date | null {
  if (!item || !isDeleted(item)) return null;
  return dayjs(item.deletedAt).add(LIMITS.deletedItemRetentionDays, 'day').toDate();
}

@Injectable()
export class ItemWriterService {
  constructor(
    private readonly records: SyncRecordsRepository,
    private readonly fileItems: FileItemsRepository,
    private readonly files: FilesRepository,
    private readonly images: AnnotationImagesService,
  ) {}

  /** Writes the record even when nothing changes, so that the device pulls the merged result. */
  async applyChange(write: AccountWrite, change: ValidChange): Promise<SyncOutcome> {
    const { itemId, fields, baseVersion } = change;
    const { transaction, ownerId, deviceId } = write;
    const stored = write.findRecord({ type: 'item', id: itemId });
    const previous = parseItemData(stored?.data);
    const incoming = parseItemData(change.data);
    if (previous && incoming && previous.type !== incoming.type) return 'invalid';

    if (stored && !previous && !(fields.includes(ALL_FIELDS) && !isDeleted(incoming))) {
      if (fields.includes('deletedAt') && !isDeleted(incoming)) return 'item_purged';
      return this.writeItem(write, { itemId, stored, next: null });
    }
    if (!previous) {
      const deletedAt = incoming?.deletedAt === null ? null : Date.now();
      return this.writeItem(write, {
        itemId,
        stored,
        next: incoming && { ...incoming, deletedAt },
      });
    }

    const merged = incoming && mergeItem(previous, incoming, fields);
    const scope = { ownerId, itemId, deviceId, baseVersion };
    const isDeletionRejected =
      isDeleted(merged) &&
      (!isDeleted(previous) || merged === null) &&
      (await this.records.hasConcurrentAnnotation(transaction, scope));
    const next = isDeletionRejected
      ? { ...(merged ?? previous), deletedAt: previous.deletedAt }
      : merged;
    return this.writeItem(write, { itemId, stored, next });
  }

  /** Stores an item with the effects of a deletion, a restoration or a purge. */
  async writeItem(write: AccountWrite, transition: ItemTransition): Promise<SyncOutcome> {
    const { itemId, stored, next } = transition;
    const { transaction, ownerId } = write;
    const fileKey = next && 'fileKey' in next ? next.fileKey : stored?.fileKey;
    const file = fileKey ? await this.files.lockFile(transaction, ownerId, fileKey) : undefined;
    if (next && fileKey && !file?.mimeType) return 'file_missing';
    if (file?.kind === 'annotationSnapshot' || file?.kind === 'image') return 'invalid';
    if (!(await this.reserveBytes(write, transition, file))) return 'quota_exceeded';

    if (file) await this.updateFileItem(write, transition, file);
    if (!next) {
      const { version } = write.account;
      const clearedCount = await this.records.clearChildren(
        transaction,
        { ownerId, itemId },
        version,
      );
      write.account.version += clearedCount;
    }
    const data = next && JSON.stringify(next);
    const row = write.createRow({ type: 'item', id: itemId, itemId, data });
    const { deviceId } = stored && isRecordDeleted(stored) && isDeleted(next) ? stored : row;
    write.saveRecord({
      ...row,
      deviceId,
      purgeAt: getPurgeTime(next),
      fileKey: (next && fileKey) ?? null,
    });
    return 'accepted';
  }

  /** A deleted item, with its records and its file, is outside the quota. */
  private async reserveBytes(
    write: AccountWrite,
    { itemId, stored, next }: ItemTransition,
    file: FileRow | undefined,
  ): Promise<boolean> {
    const wasCounted = !isRecordDeleted(stored);
    const isCounted = !isDeleted(next);
    const childBytes =
      wasCounted === isCounted
        ? 0
        : await this.records.getChildBytes(write.transaction, { ownerId: write.ownerId, itemId });
    const previousBytes = wasCounted ? (stored?.sizeBytes ?? 0) + childBytes : 0;
    const nextBytes = isCounted ? getRecordBytes(JSON.stringify(next)) + childBytes : 0;
    const fileBytes = isCounted && file && !file.countsTowardQuota ? file.sizeBytes : 0;
    const imageBytes =
      wasCounted === isCounted && next ? 0 : await this.images.markItemChanged(write, itemId);
    return write.reserveBytes({
      recordBytes: nextBytes - previousBytes,
      fileBytes: fileBytes + (isCounted ? imageBytes : 0),
      hasMargin: true,
    });
  }

  private async updateFileItem(
    { transaction, ownerId }: AccountWrite,
    { itemId, next }: ItemTransition,
    file: FileRow,
  ): Promise<void> {
    const item = { id: itemId, ownerId, fileKey: file.key };
    if (next && !isDeleted(next)) {
      const isNew = await this.fileItems.saveItem(transaction, { ...item, title: next.title });
      if (isNew) await this.files.retainFile(transaction, file.key, file.durationSec);
    } else if (await this.fileItems.deleteItem(transaction, item)) {
      await this.files.releaseFile(transaction, file.key);
    }
  }
}
