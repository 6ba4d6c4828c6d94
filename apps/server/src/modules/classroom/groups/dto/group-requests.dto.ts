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

  @TextField({ label: 'The group name', maxLength: LIMITS.groupNameMaxLength })
  name!: string;

  @UuidListField({ maxItems: LIMITS.classMaxStudents })
  studentIds!: string[];

  @TextField({
    label: 'The focus note',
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
