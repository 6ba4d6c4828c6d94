import { ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { ArrayMaxSize, IsArray, IsObject, ValidateNested } from 'class-validator';
import { LIMITS } from '../../../../common/limits.js';
import { type Paper, PAPERS } from '../../../../common/papers.js';
import {
  EnumField,
  IntegerField,
  TextField,
  UuidField,
  ValidateIfPresent,
} from '../../../../common/validation/field.decorators.js';
import { rejectWith } from '../../../../common/validation/reject-with.js';
import { UuidListField } from '../../../../common/validation/list-field.decorators.js';
import { InstantField } from '../../../../common/validation/time-field.decorators.js';
import { HomeworkRequest } from './homework-request.dto.js';
import { AUDIENCE_TYPES, type AudienceType } from '../../../../database/schema/threads.schema.js';
import {
  ATTACHMENT_TYPES,
  type AttachmentType,
} from '../../../../database/schema/messages.schema.js';

export class AttachmentRequest {
  @EnumField(ATTACHMENT_TYPES, { enumName: 'AttachmentType' })
  type!: AttachmentType;

  @UuidField()
  itemId!: string;

  @TextField({ reason: 'attachment_title_length', maxLength: LIMITS.titleMaxLength })
  title!: string;

  @UuidField({ optional: true, nullable: true })
  fileKey?: string | null;

  @UuidField({ optional: true, nullable: true })
  snapshotKey?: string | null;

  @UuidListField({
    maxItems: LIMITS.attachmentMaxImages,
    optional: true,
    description: "The images that the snapshot's annotations show, which recipients may then read.",
  })
  imageKeys?: string[];

  @EnumField(PAPERS, { enumName: 'Paper', optional: true })
  paper?: Paper;

  @IntegerField({ minimum: 1, maximum: LIMITS.handoutMaxPages, optional: true })
  pageCount?: number;

  /** Notebooks only: in points at the width of A4. The default is A4. */
  @IntegerField({ minimum: 1, maximum: LIMITS.notebookMaxPageHeight, optional: true })
  pageHeight?: number;

  @IntegerField({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER, optional: true })
  firstPageIndex?: number;
}

export class SendMessageRequest {
  @UuidField()
  id!: string;

  @UuidField()
  classId!: string;

  @EnumField(AUDIENCE_TYPES, { enumName: 'AudienceType' })
  audienceType!: AudienceType;

  @UuidField()
  audienceId!: string;

  @TextField({ reason: 'message_length', minLength: 0, maxLength: LIMITS.messageMaxLength })
  text!: string;

  @ApiPropertyOptional({ type: [AttachmentRequest], maxItems: LIMITS.messageMaxAttachments })
  @ValidateIfPresent({ optional: true })
  @Type(() => AttachmentRequest)
  @ValidateNested()
  @IsObject({ each: true })
  @ArrayMaxSize(
    LIMITS.messageMaxAttachments,
    rejectWith('too_many_attachments', { maxCount: LIMITS.messageMaxAttachments }),
  )
  @IsArray()
  attachments?: AttachmentRequest[];

  @ApiPropertyOptional({ type: HomeworkRequest, nullable: true })
  @ValidateIfPresent({ optional: true, nullable: true })
  @Type(() => HomeworkRequest)
  @ValidateNested()
  @IsObject()
  homework?: HomeworkRequest | null;
}

export class RemoveMessagesRequest {
  @UuidListField({ maxItems: LIMITS.removalMaxMessages })
  messageIds!: string[];
}

export class MessagePageQuery {
  @InstantField({ optional: true, description: 'Returns later changes, ordered by changedAt.' })
  since?: Date;

  @InstantField({ optional: true, description: 'Returns the page sent before this instant.' })
  before?: Date;

  @Type(() => Number)
  @IntegerField({ minimum: 1, maximum: LIMITS.messagePageMaxSize, optional: true })
  limit?: number;
}
