import { PickType } from '@nestjs/swagger';
import { InstantField } from '../../../../common/validation/time-field.decorators.js';
import { SendMessageRequest } from '../../messages/dto/message-requests.dto.js';

export class SubmitHomeworkRequest extends PickType(SendMessageRequest, ['id', 'attachments']) {
  @InstantField({ description: "Clamped between the homework's sentAt and the server's time." })
  submittedAt!: Date;
}

export class ReturnSubmissionRequest extends PickType(SendMessageRequest, [
  'id',
  'text',
  'attachments',
]) {}
