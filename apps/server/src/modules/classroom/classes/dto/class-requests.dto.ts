import { OmitType, PartialType } from '@nestjs/swagger';
import { LIMITS } from '../../../../common/limits.js';
import {
  BooleanField,
  CodeField,
  TextField,
  UuidField,
} from '../../../../common/validation/field.decorators.js';

export class CreateClassRequest {
  /** Repeating an ID updates the class that it created. */
  @UuidField({ optional: true })
  id?: string;

  @TextField({ reason: 'class_name_length', maxLength: LIMITS.classNameMaxLength })
  name!: string;

  @TextField({ reason: 'school_year_length', maxLength: LIMITS.schoolYearMaxLength })
  schoolYear!: string;
}

export class UpdateClassRequest extends PartialType(OmitType(CreateClassRequest, ['id']), {
  skipNullProperties: false,
}) {
  @BooleanField({ optional: true })
  archived?: boolean;

  @BooleanField({ optional: true })
  joiningOpen?: boolean;
}

export class UpdateMembershipRequest {
  @BooleanField()
  isMuted!: boolean;
}

export class JoinClassRequest {
  @CodeField({ reason: 'join_code_required' })
  joinCode!: string;
}
