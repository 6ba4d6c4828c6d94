import { Injectable } from '@nestjs/common';
import { difference, union, uniq } from 'es-toolkit';
import { ApiException } from '../../../common/errors/api-exception.js';
import { BooksRepository } from '../../catalog/books.repository.js';
import { createRejectionError } from '../../files/file-errors.js';
import { FileVerificationService } from '../../files/file-verification.service.js';
import { isPlayableContainer } from '../../files/inspection/playable-media.js';
import { LibraryItemsRepository } from '../../library/library-items.repository.js';
import { AttachmentImagesRepository } from './attachment-images.repository.js';
import type { AttachmentRequest } from './dto/message-requests.dto.js';
import type { Message } from './dto/message.dto.js';
import type { NewAttachment } from '../../../database/schema/messages.schema.js';

@Injectable()
export class AttachmentsService {
  constructor(
    private readonly files: FileVerificationService,
    private readonly libraryItems: LibraryItemsRepository,
    private readonly books: BooksRepository,
    private readonly images: AttachmentImagesRepository,
  ) {}

  /**
   * Checks that every key is a complete upload of the sender, of the kind that its use needs. The
   * only exception is a file of `source`: the homework being submitted, or the submission being returned.
   */
  async verifyAttachments(
    senderId: string,
    requests: AttachmentRequest[],
    source?: Message,
  ): Promise<NewAttachment[]> {
    const attachments: NewAttachment[] = [];
    for (const [position, request] of requests.entries()) {
      const attachment = await this.verifyAttachment(senderId, request, source);
      const imageKeys = union(
        await this.verifyImages(senderId, request, source),
        await this.findSubmittedImageKeys(request, source),
      );
      attachments.push({ position, ...attachment, imageKeys });
    }
    return attachments;
  }

  /** A return inherits these images, because its sender cannot verify the keys in the submitted snapshot. */
  private async findSubmittedImageKeys(request: AttachmentRequest, source?: Message) {
    if (source?.kind !== 'submission' || !request.snapshotKey) return [];
    const submitted = source.attachments.filter(({ itemId }) => itemId === request.itemId);
    return this.images.findAttachmentKeys(submitted.map(({ id }) => id));
  }

  private async verifyImages(senderId: string, request: AttachmentRequest, source?: Message) {
    const imageKeys = uniq(request.imageKeys ?? []);
    if (imageKeys.length === 0) return [];
    const receivedKeys = source ? await this.images.findReceivedKeys(senderId, source.id) : [];
    for (const key of difference(imageKeys, receivedKeys)) {
      await this.files.getVerifiedFile(senderId, key, ['image']);
    }
    return imageKeys;
  }

  private async verifyAttachment(
    senderId: string,
    request: AttachmentRequest,
    source?: Message,
  ): Promise<Omit<NewAttachment, 'position'>> {
    const { type, itemId, title, snapshotKey, paper, pageCount, pageHeight } = request;
    if (snapshotKey) {
      await this.files.getVerifiedFile(senderId, snapshotKey, ['annotationSnapshot']);
    }
    if (type === 'notebook')
      return { type, itemId, title, snapshotKey, paper, pageCount, pageHeight };
    if (type === 'book') {
      return {
        type,
        itemId,
        title,
        snapshotKey,
        ...(await this.verifyPageRange(senderId, request)),
      };
    }

    const fileKey = request.fileKey ?? (await this.getItemFileKey(senderId, itemId));
    const isSourceFile = source?.attachments.some(
      (other) => other.fileKey === fileKey && other.type === type,
    );
    if (!isSourceFile) await this.verifyFile(senderId, fileKey, type);
    return { type, itemId, title, snapshotKey, fileKey };
  }

  private async verifyFile(senderId: string, key: string, kind: 'handout' | 'audio' | 'video') {
    const { extension } = await this.files.getVerifiedFile(senderId, key, [kind]);
    // Release 1.0.0 verified media in any container.
    if (kind !== 'handout' && !isPlayableContainer(extension ?? '')) {
      throw createRejectionError('unplayable');
    }
  }

  private async verifyPageRange(senderId: string, request: AttachmentRequest) {
    const { itemId, firstPageIndex = 0, pageCount = 1 } = request;
    const book = await this.books.findLicensedBook(senderId, itemId);
    if (!book) throw ApiException.createFieldError('attachments', 'attached_book_missing');
    if (firstPageIndex + pageCount > book.pageCount) {
      throw ApiException.createFieldError('attachments', 'attached_pages_missing');
    }
    return { firstPageIndex, pageCount };
  }

  private async getItemFileKey(senderId: string, itemId: string): Promise<string> {
    const row = await this.libraryItems.findItem(itemId);
    if (row?.item.ownerId !== senderId) {
      throw ApiException.createFieldError('attachments', 'attached_item_missing');
    }
    return row.item.fileKey;
  }
}
