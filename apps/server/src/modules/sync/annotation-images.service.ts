import { Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit';
import { ApiException } from '../../common/errors/api-exception.js';
import { FileVerificationService } from '../files/file-verification.service.js';
import { FilesRepository } from '../files/files.repository.js';
import { type AccountWrite, getImageKey } from './account-write.js';
import { AnnotationImagesRepository } from './annotation-images.repository.js';
import type { SyncOutcome } from './dto/sync.dto.js';
import { ERASED_DATA, type ValidChange } from './record-types.js';

/** Ties the files of pictures and clips to the annotation records that show them. */
@Injectable()
export class AnnotationImagesService {
  constructor(
    private readonly repository: AnnotationImagesRepository,
    private readonly files: FilesRepository,
    private readonly verification: FileVerificationService,
  ) {}

  /** Call it before the transaction. `reserveImages` rejects the changes whose image failed here. */
  async verifyUploads(ownerId: string, changes: ValidChange[]): Promise<void> {
    for (const key of new Set(changes.flatMap((change) => getImageKey(change) ?? []))) {
      await this.verification.getVerifiedFile(ownerId, key, ['image']).catch((error: unknown) => {
        if (!(error instanceof ApiException)) throw error;
      });
    }
  }

  /** Returns the outcomes of the changes whose image is unusable or exceeds the quota. */
  async reserveImages(write: AccountWrite, changes: ValidChange[]) {
    const outcomesByKey = new Map<string, SyncOutcome>();
    const rejections = new Map<ValidChange, SyncOutcome>();
    for (const change of changes) {
      const key = getImageKey(change);
      const stored = write.findRecord(change);
      if (!key || key === stored?.fileKey || stored?.data === ERASED_DATA) continue;
      const outcome = outcomesByKey.get(key) ?? (await this.reserveImage(write, key));
      outcomesByKey.set(key, outcome);
      if (outcome !== 'accepted') rejections.set(change, outcome);
    }
    return rejections;
  }

  /** For a deletion, restoration or purge. Returns the bytes of the images outside the quota. */
  async markItemChanged(write: AccountWrite, itemId: string): Promise<number> {
    const images = await this.repository.findItemImages(write.transaction, write.ownerId, itemId);
    for (const { key } of images) write.changedImageKeys.add(key);
    return sumBy(images, (image) => (image.countsTowardQuota ? 0 : image.sizeBytes));
  }

  /** Call it after the changed records are stored. */
  async updateRetention({ transaction, changedImageKeys }: AccountWrite): Promise<void> {
    if (changedImageKeys.size === 0) return;
    await this.repository.updateRetention(transaction, [...changedImageKeys]);
  }

  private async reserveImage(write: AccountWrite, key: string): Promise<SyncOutcome> {
    const file = await this.files.lockFile(write.transaction, write.ownerId, key);
    if (!file?.mimeType) return 'file_missing';
    if (file.kind !== 'image') return 'invalid';
    const fileBytes = file.countsTowardQuota ? 0 : file.sizeBytes;
    return write.reserveBytes({ fileBytes }) ? 'accepted' : 'quota_exceeded';
  }
}
