import { ApiProperty } from '@nestjs/swagger';
import { ArrayMaxSize, ArrayUnique, IsArray, MaxLength } from 'class-validator';
import { LIMITS } from '../../../../common/limits.js';
import { BooleanField, TextField } from '../../../../common/validation/field.decorators.js';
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
