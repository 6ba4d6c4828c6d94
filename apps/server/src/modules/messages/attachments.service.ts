import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { FileVerificationService } from '../files/file-verification.service.js';
import { LibraryItemsRepository } from '../library/library-items.repository.js';
import type { AttachmentRequest } from './dto/message-requests.dto.js';
import type { NewAttachment } from './messages.schema.js';

@Injectable()
export class AttachmentsService {
  constructor(
    private readonly files: FileVerificationService,
    private readonly libraryItems: LibraryItemsRepository,
  ) {}

  /** Checks that every key is a complete upload of the sender, of the kind that its use needs. */
  async verifyAttachments(
    senderId: string,
    requests: AttachmentRequest[],
  ): Promise<NewAttachment[]> {
    const attachments: NewAttachment[] = [];
    for (const [position, request] of requests.entries()) {
      attachments.push({ position, ...(await this.verifyAttachment(senderId, request)) });
    }
    return attachments;
  }

  private async verifyAttachment(
    senderId: string,
    request: AttachmentRequest,
  ): Promise<Omit<NewAttachment, 'position'>> {
    const { type, itemId, title, snapshotKey, paper, pageCount } = request;
    if (snapshotKey) {
      await this.files.getVerifiedFile(senderId, snapshotKey, ['annotationSnapshot']);
    }
    if (type === 'notebook') return { type, itemId, title, snapshotKey, paper, pageCount };

    const fileKey = request.fileKey ?? (await this.getItemFileKey(senderId, itemId));
    await this.files.getVerifiedFile(senderId, fileKey, [type]);
    return { type, itemId, title, snapshotKey, fileKey };
  }

  private async getItemFileKey(senderId: string, itemId: string): Promise<string> {
    const row = await this.libraryItems.find(itemId);
    if (row?.item.ownerId !== senderId) {
      throw ApiException.invalidFields({
        attachments: 'An attachment is no longer in your library. Attach it again.',
      });
    }
    return row.item.fileKey;
  }
}
