import { ApiProperty, OmitType, PartialType } from '@nestjs/swagger';
import { ArrayMaxSize, ArrayUnique, IsArray, MaxLength } from 'class-validator';
import { LIMITS } from '../../../../common/limits.js';
import {
  BooleanField,
  TextField,
  UuidField,
} from '../../../../common/validation/field.decorators.js';
import { rejectWith } from '../../../../common/validation/reject-with.js';
import {
  TransformEachString,
  UuidListField,
} from '../../../../common/validation/list-field.decorators.js';
import {
  CalendarDateField,
  TimeZoneField,
} from '../../../../common/validation/time-field.decorators.js';

export class HomeworkRequest {
  @TextField({ reason: 'homework_title_length', maxLength: LIMITS.homeworkTitleMaxLength })
  title!: string;

  @CalendarDateField()
  dueDate!: string;

  @BooleanField()
  isStudyPlan!: boolean;

  @ApiProperty({
    type: 'array',
    items: { type: 'string', maxLength: LIMITS.studyStepMaxLength },
    maxItems: LIMITS.studyPlanMaxSteps,
    description: 'Blank steps are dropped.',
  })
  @TransformEachString((step) => step.trim().toWellFormed())
  @MaxLength(LIMITS.studyStepMaxLength, {
    each: true,
    ...rejectWith('step_length', { maxLength: LIMITS.studyStepMaxLength }),
  })
  @ArrayMaxSize(
    LIMITS.studyPlanMaxSteps,
    rejectWith('too_many_steps', { maxCount: LIMITS.studyPlanMaxSteps }),
  )
  @IsArray()
  steps!: string[];

  @ArrayUnique()
  @UuidListField({
    maxItems: LIMITS.studyPlanMaxSteps,
    optional: true,
    description: 'One for each step. When omitted, a step whose text is unchanged keeps its ID.',
  })
  stepIds?: string[];

  @TimeZoneField()
  timeZone!: string;

  @CalendarDateField({ optional: true })
  createdDate?: string;
}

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
