import { ApiProperty } from '@nestjs/swagger';
import { LIMITS } from '../../../common/limits.js';
import { UuidField } from '../../../common/validation/field.decorators.js';
import { UuidListField } from '../../../common/validation/list-field.decorators.js';
import { Attachment } from '../../classroom/messages/dto/attachment.dto.js';

const MESSAGE_ACCESS_VALUES = ['current', 'closed', 'removed'] as const;

export class MessageLookupRequest {
  @UuidListField({ maxItems: LIMITS.messageLookupMaxIds })
  messageIds!: string[];

  @UuidListField({ maxItems: LIMITS.messageLookupMaxIds })
  attachmentIds!: string[];
}

export class MessageLookup {
  @ApiProperty({ format: 'uuid' })
  id!: string;

  @ApiProperty()
  senderName!: string;

  @ApiProperty()
  isFromTeacher!: boolean;

  @ApiProperty({
    enum: MESSAGE_ACCESS_VALUES,
    enumName: 'MessageAccess',
    description: '`closed` means that the caller has left the audience.',
  })
  access!: (typeof MESSAGE_ACCESS_VALUES)[number];

  @ApiProperty({
    type: [Attachment],
    description: 'Only those in attachmentIds. Those of a removed message have no keys.',
  })
  attachments!: Attachment[];
}

export class AttachmentBackupRequest {
  @UuidField()
  fileKey!: string;
}
