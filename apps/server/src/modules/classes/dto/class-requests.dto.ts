import { ApiProperty, OmitType, PartialType } from '@nestjs/swagger';
import { IsString } from 'class-validator';
import { LIMITS } from '../../../common/limits.js';
import { normalizeCode } from '../../../common/normalize-code.js';
import {
  BooleanField,
  TextField,
  TransformString,
  UuidField,
} from '../../../common/validation/field.decorators.js';

export class CreateClassRequest {
  /** Repeating an ID updates the class that it created. */
  @UuidField({ optional: true })
  id?: string;

  @TextField({ label: 'The class name', maxLength: LIMITS.classNameMaxLength })
  name!: string;

  @TextField({ label: 'The school year', maxLength: LIMITS.schoolYearMaxLength })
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

export class JoinClassRequest {
  @ApiProperty({ description: 'Letter case, spaces and dashes are ignored.' })
  @TransformString(normalizeCode)
  @IsString({ message: 'Enter the join code.' })
  joinCode!: string;
}
