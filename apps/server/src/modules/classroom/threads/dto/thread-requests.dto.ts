import { BooleanField } from '../../../../common/validation/field.decorators.js';
import { InstantField } from '../../../../common/validation/time-field.decorators.js';

export class UpdateThreadRequest {
  @BooleanField()
  repliesEnabled!: boolean;
}

export class MarkReadRequest {
  @InstantField({ description: 'Of the newest message read.' })
  sentAt!: Date;
}
