import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database.js';
import { FileVerificationService } from '../files/file-verification.service.js';
import { QuotaService } from '../files/quota.service.js';
import type { MessageLookup, MessageLookupRequest } from './dto/recovery.dto.js';
import { RecoveryRepository } from './recovery.repository.js';

@Injectable()
export class RecoveryService {
  constructor(
    private readonly database: Database,
    private readonly repository: RecoveryRepository,
    private readonly files: FileVerificationService,
    private readonly quota: QuotaService,
  ) {}

  lookUpMessages(userId: string, request: MessageLookupRequest): Promise<MessageLookup[]> {
    return this.repository.findLookups(userId, request);
  }

  /** Keeps the owner's upload, within their quota, until the account is deleted. */
  async retainBackup(ownerId: string, fileKey: string): Promise<void> {
    await this.files.getVerifiedFile(ownerId, fileKey, ['handout', 'annotationSnapshot', 'image']);
    await this.database.transaction((transaction) =>
      this.quota.retainFile(transaction, ownerId, fileKey, null),
    );
  }
}
