import { Injectable } from '@nestjs/common';
import { FileStorage } from '../../storage/file-storage.js';
import { FileCleanupService } from './file-cleanup.service.js';
import { createFileMissingError, createRejectionError } from './file-errors.js';
import { FilesRepository } from './files.repository.js';
import type { FileRow, UploadKind } from '../../database/schema/files.schema.js';
import { inspectFile } from './inspection/inspect-file.js';

@Injectable()
export class FileVerificationService {
  constructor(
    private readonly files: FilesRepository,
    private readonly storage: FileStorage,
    private readonly cleanup: FileCleanupService,
  ) {}

  /**
   * Returns the owner's complete upload with its metadata, and discards one whose content is
   * rejected. The first call for a file can take seconds, so make it outside a transaction.
   */
  async getVerifiedFile(ownerId: string, key: string, kinds: UploadKind[]): Promise<FileRow> {
    const file = await this.files.findFile(key);
    if (file?.ownerId !== ownerId || file.receivedBytes !== null) {
      throw createFileMissingError([key]);
    }
    if (!kinds.some((kind) => kind === file.kind)) throw createRejectionError('unreadable');
    if (file.mimeType) return file;

    const result = await inspectFile(this.storage, file);
    if ('rejection' in result) {
      await this.cleanup.discardUpload(ownerId, key);
      throw createRejectionError(result.rejection);
    }
    // The text is stored first, so that a verified handout always has it.
    if (result.text) await this.files.insertText(key, result.text);
    await this.files.setMetadata(key, result.metadata);
    return { ...file, ...result.metadata };
  }
}
