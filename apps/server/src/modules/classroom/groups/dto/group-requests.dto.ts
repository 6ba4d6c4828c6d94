import { OmitType, PartialType } from '@nestjs/swagger';
import { LIMITS } from '../../../../common/limits.js';
import { TextField, UuidField } from '../../../../common/validation/field.decorators.js';
import { UuidListField } from '../../../../common/validation/list-field.decorators.js';

export class CreateGroupRequest {
  /** Repeating an ID updates the group that it created. */
  @UuidField({ optional: true })
  id?: string;

  @UuidField()
  classId!: string;

  @TextField({ reason: 'group_name_length', maxLength: LIMITS.groupNameMaxLength })
  name!: string;

  @UuidListField({ maxItems: LIMITS.classMaxStudents })
  studentIds!: string[];

  @TextField({
    reason: 'focus_note_length',
    minLength: 0,
    maxLength: LIMITS.focusNoteMaxLength,
    optional: true,
    nullable: true,
  })
  focusNote?: string | null;
}

export class UpdateGroupRequest extends PartialType(
  OmitType(CreateGroupRequest, ['id', 'classId']),
  {
    skipNullProperties: false,
  },
) {}
