import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { isUniqueViolation } from '../../database/database-errors.js';
import { Database } from '../../database/database.js';
import { FileVerificationService } from '../files/file-verification.service.js';
import type { UploadKind } from '../../database/schema/files.schema.js';
import { QuotaService } from '../files/quota.service.js';
import type { CreateMediaItemRequest } from './dto/library-requests.dto.js';
import { type ItemWithFile, LibraryItemsRepository } from './library-items.repository.js';

/** The items that a request may reach: one owner's handouts, or one owner's media. */
export interface ItemScope {
  ownerId: string;
  kinds: UploadKind[];
}

function isInScope({ item, file }: ItemWithFile, { ownerId, kinds }: ItemScope): boolean {
  return item.ownerId === ownerId && kinds.some((kind) => kind === file.kind);
}

@Injectable()
export class LibraryItemsService {
  constructor(
    private readonly database: Database,
    private readonly items: LibraryItemsRepository,
    private readonly verification: FileVerificationService,
    private readonly quota: QuotaService,
  ) {}

  /** Repeating an ID returns the stored item. */
  async createItem(scope: ItemScope, request: CreateMediaItemRequest): Promise<ItemWithFile> {
    if (!(await this.items.findItem(request.id))) await this.insertItem(scope, request);

    const row = await this.items.findItem(request.id);
    if (!row || !isInScope(row, scope)) throw ApiException.createIdConflict();
    return row;
  }

  async renameItem(scope: ItemScope, id: string, title: string): Promise<ItemWithFile> {
    await this.getItem(scope, id);
    await this.items.setTitle(id, title);
    return this.getItem(scope, id);
  }

  /** Succeeds for an ID that no longer exists, so that a retry is harmless. */
  async deleteItem(scope: ItemScope, id: string): Promise<void> {
    const row = await this.items.findItem(id);
    if (!row) return;
    if (!isInScope(row, scope)) throw ApiException.createNotFound();

    await this.database.transaction(async (transaction) => {
      const wasDeleted = await this.items.deleteItem(transaction, id);
      if (wasDeleted) await this.quota.releaseFile(transaction, row.file.key);
    });
  }

  private async getItem(scope: ItemScope, id: string): Promise<ItemWithFile> {
    const row = await this.items.findItem(id);
    if (!row || !isInScope(row, scope)) throw ApiException.createNotFound();
    return row;
  }

  private async insertItem(
    { ownerId, kinds }: ItemScope,
    { id, title, fileKey, durationSec }: CreateMediaItemRequest,
  ): Promise<void> {
    await this.verification.getVerifiedFile(ownerId, fileKey, kinds);
    const fallbackDurationSec = durationSec ? Math.round(durationSec) : null;
    try {
      await this.database.transaction(async (transaction) => {
        await this.quota.retainFile(transaction, ownerId, fileKey, fallbackDurationSec);
        await this.items.insertItem(transaction, { id, ownerId, title, fileKey });
      });
    } catch (error) {
      // The ID or the file already has an item; createItem decides whether it is the caller's.
      if (!isUniqueViolation(error)) throw error;
    }
  }
}
