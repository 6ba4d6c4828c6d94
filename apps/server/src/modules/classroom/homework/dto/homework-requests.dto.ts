import { OmitType, PartialType } from '@nestjs/swagger';
import { LIMITS } from '../../../../common/limits.js';
import {
  BooleanField,
  TextField,
  UuidField,
} from '../../../../common/validation/field.decorators.js';
import { UuidListField } from '../../../../common/validation/list-field.decorators.js';
import { TimeZoneField } from '../../../../common/validation/time-field.decorators.js';
import { HomeworkRequest } from '../../messages/dto/homework-request.dto.js';

export class CorrectHomeworkRequest extends PartialType(OmitType(HomeworkRequest, ['timeZone']), {
  skipNullProperties: false,
}) {
  @TimeZoneField()
  timeZone!: string;

  @TextField({
    reason: 'message_length',
    minLength: 0,
    maxLength: LIMITS.messageMaxLength,
    optional: true,
  })
  text?: string;
}

export class HomeworkProgressRequest {
  /** When omitted, removing a step reopens the homework and adding the last one completes it. */
  @BooleanField({ optional: true })
  done?: boolean;

  @UuidListField({
    maxItems: LIMITS.studyPlanMaxSteps,
    optional: true,
    description: 'Replaces the whole set, before addedStepIds and removedStepIds apply.',
  })
  completedStepIds?: string[];

  @UuidListField({
    maxItems: LIMITS.studyPlanMaxSteps,
    optional: true,
    description: 'Steps to mark completed. Other steps stay unchanged.',
  })
  addedStepIds?: string[];

  @UuidListField({
    maxItems: LIMITS.studyPlanMaxSteps,
    optional: true,
    description: 'Steps to mark not completed. Other steps stay unchanged.',
  })
  removedStepIds?: string[];
}

export class OpenHomeworkQuery {
  @UuidField({ optional: true })
  afterId?: string;
}
