import { ApiProperty } from '@nestjs/swagger';
import { Homework } from './homework.dto.js';
import { Submission } from './submission.dto.js';
import { AUDIENCE_TYPES, type AudienceType } from '../../../../database/schema/threads.schema.js';
import { MESSAGE_KINDS, type MessageKind } from '../../../../database/schema/messages.schema.js';
import { Attachment } from './attachment.dto.js';

export class Message {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  threadId!: string;

  @ApiProperty({ format: 'uuid' })
  classId!: string;

  @ApiProperty({ enum: AUDIENCE_TYPES, enumName: 'AudienceType' })
  audienceType!: AudienceType;

  @ApiProperty({ format: 'uuid' })
  audienceId!: string;

  @ApiProperty({ format: 'uuid' })
  senderId!: string;

  @ApiProperty()
  senderName!: string;

  @ApiProperty({ enum: MESSAGE_KINDS, enumName: 'MessageKind' })
  kind!: MessageKind;

  @ApiProperty()
  text!: string;

  @ApiProperty({ type: [Attachment] })
  attachments!: Attachment[];

  @ApiProperty({ type: Homework, nullable: true })
  homework!: Homework | null;

  @ApiProperty({ type: Submission, nullable: true, description: 'For a submission or a return.' })
  submission!: Submission | null;

  @ApiProperty({ format: 'date-time' })
  sentAt!: string;

  @ApiProperty({
    format: 'date-time',
    description: 'Equal to sentAt until the message is corrected or removed.',
  })
  updatedAt!: string;

  @ApiProperty({
    format: 'date-time',
    description: 'The later of updatedAt and the progress that the caller can see.',
  })
  changedAt!: string;

  @ApiProperty({ description: 'Students receive a removed message without its content.' })
  removed!: boolean;

  @ApiProperty({ type: [String], format: 'uuid', description: 'A student sees only their own ID.' })
  readBy!: string[];
}

export class MessagePage {
  @ApiProperty({ type: [Message] })
  items!: Message[];

  @ApiProperty()
  hasMore!: boolean;
}

/** `messages` is the result of a query for `limit + 1` rows. */
export function toMessagePage(messages: Message[], limit: number): MessagePage {
  return { items: messages.slice(0, limit), hasMore: messages.length > limit };
}
