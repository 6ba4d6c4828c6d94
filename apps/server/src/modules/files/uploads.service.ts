import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';
import { Database } from '../../database/database.js';
import { FileStorage } from '../../storage/file-storage.js';
import type { AttemptLimit } from '../attempts/attempt-limit.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { assertChunkLength, type Chunk } from './content-range.js';
import { toUploadProgress, type UploadProgress } from './dto/upload.dto.js';
import {
  createDailyLimitError,
  createFileTooLargeError,
  createOffsetMismatchError,
} from './file-errors.js';
import { FilesRepository } from './files.repository.js';
import type { FileRow, UploadKind } from '../../database/schema/files.schema.js';
import { QuotaService } from './quota.service.js';

interface Upload {
  ownerId: string;
  key: string;
  kind: UploadKind;
  sizeBytes: number;
}

const MAX_BYTES_BY_KIND: Record<UploadKind, number> = {
  handout: LIMITS.handoutMaxBytes,
  audio: LIMITS.mediaMaxBytes,
  video: LIMITS.mediaMaxBytes,
  annotationSnapshot: LIMITS.annotationSnapshotMaxBytes,
  image: LIMITS.imageMaxBytes,
};

const DAILY_BYTES_LIMIT: AttemptLimit = {
  name: 'upload-bytes',
  maxCount: LIMITS.dailyUploadMaxBytes,
  windowSec: 24 * 60 * 60,
  createError: createDailyLimitError,
};

const DAILY_FILES_LIMIT: AttemptLimit = {
  ...DAILY_BYTES_LIMIT,
  name: 'upload-files',
  maxCount: LIMITS.dailyUploadMaxFiles,
};

function isSameUpload(file: FileRow, { ownerId, kind, sizeBytes }: Upload): boolean {
  return file.ownerId === ownerId && file.kind === kind && file.sizeBytes === sizeBytes;
}

@Injectable()
export class UploadsService {
  constructor(
    private readonly database: Database,
    private readonly files: FilesRepository,
    private readonly storage: FileStorage,
    private readonly quota: QuotaService,
    private readonly attempts: AttemptsService,
  ) {}

  async getProgress(upload: Upload): Promise<UploadProgress> {
    return toUploadProgress(await this.findOrReserveUpload(upload));
  }

  async receiveChunk(upload: Upload, chunk: Chunk, content: Readable): Promise<UploadProgress> {
    const file = await this.findOrReserveUpload(upload);
    if (file.receivedBytes === null) return toUploadProgress(file);
    if (chunk.start !== file.receivedBytes) throw createOffsetMismatchError(file.receivedBytes);
    assertChunkLength(chunk, upload.sizeBytes);

    await this.storeChunk(upload.key, chunk, content);
    const updatedFile = await this.commitChunk(upload, chunk);
    if (!updatedFile || updatedFile.receivedBytes === null) {
      await this.storage.deleteParts(upload.key);
    }
    if (!updatedFile) throw createOffsetMismatchError(0);
    return toUploadProgress(updatedFile);
  }

  private async findOrReserveUpload(upload: Upload): Promise<FileRow> {
    const maxBytes = MAX_BYTES_BY_KIND[upload.kind];
    if (upload.sizeBytes > maxBytes) throw createFileTooLargeError(maxBytes);

    const file = (await this.files.findFile(upload.key)) ?? (await this.reserveUpload(upload));
    if (!file || !isSameUpload(file, upload)) throw ApiException.createIdConflict();
    return file;
  }

  /** Counts the whole file against the limits before its first byte is stored. */
  private reserveUpload(upload: Upload): Promise<FileRow | undefined> {
    const { ownerId, sizeBytes } = upload;
    const countsTowardQuota = upload.kind !== 'annotationSnapshot';

    return this.database.transaction(async (transaction) => {
      const values = { ...upload, countsTowardQuota };
      const file = await this.files.insertUpload(transaction, values, LIMITS.uploadExpiryDays);
      if (!file) return this.files.findFile(upload.key, transaction);

      if (countsTowardQuota) await this.quota.assertWithinQuota(transaction, ownerId, sizeBytes);
      await this.attempts.consumeAttempt(DAILY_BYTES_LIMIT, ownerId, {
        cost: sizeBytes,
        transaction,
      });
      await this.attempts.consumeAttempt(DAILY_FILES_LIMIT, ownerId, { transaction });
      return file;
    });
  }

  /** Holds no lock or connection: a stalled request must not block its own retry. */
  private async storeChunk(
    key: string,
    { start, length }: Chunk,
    content: Readable,
  ): Promise<void> {
    try {
      await this.storage.writePart(key, start / LIMITS.uploadChunkBytes, content, length);
    } catch (error) {
      // A retry that completes the upload first deletes the parts during this write.
      const file = await this.files.findFile(key);
      if (file?.receivedBytes !== null) throw error;
    }
  }

  /** Resolves to undefined when the upload was discarded while the chunk was in transit. */
  private commitChunk(upload: Upload, { start, length }: Chunk): Promise<FileRow | undefined> {
    const { ownerId, key, sizeBytes } = upload;

    return this.database.transaction(async (transaction) => {
      const file = await this.files.lockFile(transaction, ownerId, key);
      if (!file || file.receivedBytes !== start) return file;

      const isComplete = start + length === sizeBytes;
      if (isComplete) {
        await this.storage.joinParts(key, Math.ceil(sizeBytes / LIMITS.uploadChunkBytes));
      }
      const receivedBytes = isComplete ? null : start + length;
      await this.files.setProgress(transaction, key, receivedBytes, LIMITS.uploadExpiryDays);
      return { ...file, receivedBytes };
    });
  }
}
