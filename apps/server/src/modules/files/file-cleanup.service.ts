import { Injectable, Logger } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { isForeignKeyViolation } from '../../database/database-errors.js';
import { Database } from '../../database/database.js';
import { FileStorage } from '../../storage/file-storage.js';
import { FilesRepository } from './files.repository.js';

const REFERENCED_FILE_RECHECK_DAYS = 30;

@Injectable()
export class FileCleanupService {
  private readonly logger = new Logger(FileCleanupService.name);

  constructor(
    private readonly database: Database,
    private readonly files: FilesRepository,
    private readonly storage: FileStorage,
  ) {}

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async deleteExpiredFiles(): Promise<void> {
    for (const key of await this.files.findExpiredKeys()) {
      await this.deleteIfExpired(key).catch((error) => this.logger.error(error));
    }
  }

  /** Deletes the owner's upload now, unless a library item or a message uses it. */
  async discardUpload(ownerId: string, key: string): Promise<void> {
    const file = await this.files.findFile(key);
    if (file?.ownerId !== ownerId) return;

    await this.files.releaseUnused(key, 0);
    await this.deleteIfExpired(key);
  }

  private async deleteIfExpired(key: string): Promise<void> {
    try {
      // The uncommitted delete blocks a new upload under this key until the bytes are deleted.
      await this.database.transaction(async (transaction) => {
        if (await this.files.deleteIfExpired(transaction, key))
          await this.storage.deleteObject(key);
      });
    } catch (error) {
      if (!isForeignKeyViolation(error)) throw error;
      await this.files.releaseUnused(key, REFERENCED_FILE_RECHECK_DAYS);
    }
  }
}
