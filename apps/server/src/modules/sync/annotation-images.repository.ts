import { Injectable } from '@nestjs/common';
import { and, eq, exists, inArray, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { LIMITS } from '../../common/limits.js';
import type { Transaction } from '../../database/database.js';
import { files } from '../../database/schema/files.schema.js';
import { syncRecords } from '../../database/schema/sync.schema.js';

@Injectable()
export class AnnotationImagesRepository {
  findItemImages(transaction: Transaction, ownerId: string, itemId: string) {
    const { key, sizeBytes, countsTowardQuota } = files;
    return transaction
      .selectDistinct({ key, sizeBytes, countsTowardQuota })
      .from(syncRecords)
      .innerJoin(files, eq(key, syncRecords.fileKey))
      .where(
        and(
          eq(syncRecords.ownerId, ownerId),
          eq(syncRecords.itemId, itemId),
          eq(syncRecords.type, 'annotation'),
        ),
      );
  }

  /**
   * An image counts toward the quota while an annotation outside Recently deleted shows it. Any
   * other expires, and then stays only as long as a record or an attachment refers to it.
   */
  async updateRetention(transaction: Transaction, keys: string[]): Promise<void> {
    const item = alias(syncRecords, 'item');
    const isItemOfRecord = and(
      eq(item.ownerId, syncRecords.ownerId),
      eq(item.id, sql`${syncRecords.itemId}::text`),
      eq(item.type, 'item'),
    );
    const isShown = exists(
      transaction
        .select({ id: syncRecords.id })
        .from(syncRecords)
        .leftJoin(item, isItemOfRecord)
        .where(and(eq(syncRecords.fileKey, files.key), isNull(item.purgeAt))),
    );
    const expiresAt = sql`case when not ${isShown}
      then now() + make_interval(days => ${LIMITS.uploadExpiryDays}) end`;
    await transaction
      .update(files)
      .set({ countsTowardQuota: isShown, expiresAt })
      .where(inArray(files.key, keys));
  }
}
