import { Injectable } from '@nestjs/common';
import { and, eq, inArray } from 'drizzle-orm';
import { Database } from '../../../database/database.js';
import {
  attachmentImages,
  attachments,
  messages,
} from '../../../database/schema/messages.schema.js';
import { submissionMessages } from '../../../database/schema/submissions.schema.js';
import { threads } from '../../../database/schema/threads.schema.js';

@Injectable()
export class AttachmentImagesRepository {
  constructor(private readonly database: Database) {}

  async findAttachmentKeys(attachmentIds: string[]): Promise<string[]> {
    const rows = await this.database
      .selectDistinct({ key: attachmentImages.fileKey })
      .from(attachmentImages)
      .where(inArray(attachmentImages.attachmentId, attachmentIds));
    return rows.map(({ key }) => key);
  }

  /** Lists the images of the message `sourceId` and, for homework, of its returns to the user. */
  async findReceivedKeys(userId: string, sourceId: string): Promise<string[]> {
    const answers = await this.database
      .select({ id: messages.id })
      .from(submissionMessages)
      .innerJoin(messages, eq(messages.id, submissionMessages.messageId))
      .innerJoin(threads, eq(threads.id, messages.threadId))
      .where(
        and(
          eq(submissionMessages.homeworkId, sourceId),
          eq(threads.audienceId, userId),
          eq(messages.removed, false),
        ),
      );
    const rows = await this.database
      .selectDistinct({ key: attachmentImages.fileKey })
      .from(attachments)
      .innerJoin(attachmentImages, eq(attachmentImages.attachmentId, attachments.id))
      .where(inArray(attachments.messageId, [sourceId, ...answers.map(({ id }) => id)]));
    return rows.map(({ key }) => key);
  }
}
