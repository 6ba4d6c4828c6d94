import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { MESSAGE_KINDS, type MessageKind } from '../../../../database/schema/messages.schema.js';
import { AUDIENCE_TYPES, type AudienceType } from '../../../../database/schema/threads.schema.js';

class MessagePreview {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ enum: MESSAGE_KINDS, enumName: 'MessageKind' })
  kind!: MessageKind;

  @ApiProperty({ format: 'uuid' })
  senderId!: string;

  @ApiProperty()
  senderName!: string;

  @ApiProperty({ description: 'The start of the text.' })
  text!: string;

  @ApiProperty({ format: 'date-time' })
  sentAt!: string;

  @ApiProperty({ description: 'Only the teacher receives the preview of a removed message.' })
  removed!: boolean;

  @ApiProperty({ type: String, nullable: true })
  homeworkTitle!: string | null;

  @ApiProperty({ type: String, nullable: true, description: 'Of the first attachment.' })
  attachmentTitle!: string | null;
}

class MembershipPeriod {
  @ApiProperty({ format: 'date-time' })
  joinedAt!: string;

  @ApiProperty({ format: 'date-time' })
  leftAt!: string;
}

class ReadCursor {
  @ApiProperty({ format: 'uuid' })
  studentId!: string;

  @ApiProperty({ format: 'date-time' })
  joinedAt!: string;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  readAt!: string | null;

  @ApiPropertyOptional({
    type: [MembershipPeriod],
    nullable: true,
    description: 'Of a student who left the thread and rejoined it.',
  })
  earlierMemberships?: MembershipPeriod[] | null;
}

export class Thread {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty({ format: 'uuid' })
  classId!: string;

  @ApiProperty()
  className!: string;

  @ApiProperty({ enum: AUDIENCE_TYPES, enumName: 'AudienceType' })
  audienceType!: AudienceType;

  @ApiProperty({ format: 'uuid', description: 'The class, group or student ID.' })
  audienceId!: string;

  @ApiProperty({ description: 'The name of the class, the group or the other person.' })
  title!: string;

  @ApiProperty({ type: 'integer' })
  unreadCount!: number;

  @ApiProperty({ type: MessagePreview, nullable: true })
  lastMessage!: MessagePreview | null;

  @ApiProperty({
    format: 'date-time',
    description: 'No message has a later changedAt for the caller.',
  })
  updatedAt!: string;

  @ApiProperty({
    format: 'date-time',
    description: 'Changes when the caller rejoins, which changes their history.',
  })
  joinedAt!: string;

  @ApiProperty({
    type: String,
    format: 'date-time',
    nullable: true,
    description: "The caller's read cursor.",
  })
  readAt!: string | null;

  @ApiProperty()
  repliesEnabled!: boolean;

  @ApiProperty({ description: 'False if archived, if replies are off or if the caller is muted.' })
  canSend!: boolean;

  @ApiProperty({ description: 'Read-only. Homework in an archived thread is never overdue.' })
  archived!: boolean;

  @ApiProperty({ type: [ReadCursor], description: 'Empty for students.' })
  readCursors!: ReadCursor[];
}
