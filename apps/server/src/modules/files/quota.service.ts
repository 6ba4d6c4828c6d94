import { Injectable } from '@nestjs/common';
import { LIMITS } from '../../common/limits.js';
import type { Transaction } from '../../database/database.js';
import { createFileMissingError, createQuotaExceededError } from './file-errors.js';
import { FilesRepository } from './files.repository.js';

@Injectable()
export class QuotaService {
  constructor(private readonly files: FilesRepository) {}

  getUsedBytes(ownerId: string): Promise<number> {
    return this.files.getUsedBytes(ownerId);
  }

  /** Call after the write that counts `addedBytes`; a rejection rolls that write back. */
  async assertWithinQuota(
    transaction: Transaction,
    ownerId: string,
    addedBytes: number,
  ): Promise<void> {
    await this.files.lockQuota(transaction, ownerId);
    const usedBytes = await this.files.getUsedBytes(ownerId, transaction);
    if (usedBytes > LIMITS.storageQuotaBytes) {
      throw createQuotaExceededError(usedBytes - addedBytes);
    }
  }

  /** Keeps a file for a library item. A released file counts toward the quota again. */
  async retainFile(
    transaction: Transaction,
    ownerId: string,
    key: string,
    fallbackDurationSec: number | null,
  ): Promise<void> {
    const file = await this.files.lockFile(transaction, ownerId, key);
    if (!file?.mimeType) throw createFileMissingError([key]);

    await this.files.retainFile(transaction, key, file.durationSec ?? fallbackDurationSec);
    if (!file.countsTowardQuota) await this.assertWithinQuota(transaction, ownerId, file.sizeBytes);
  }

  /** Frees the quota at once and leaves the bytes to garbage collection. */
  async releaseFile(transaction: Transaction, key: string): Promise<void> {
    await this.files.releaseFile(transaction, key);
  }
}
