import { ApiProperty, PartialType } from '@nestjs/swagger';
import { IsString } from 'class-validator';
import { LIMITS } from '../../../common/limits.js';
import { normalizeCode } from '../../../common/normalize-code.js';
import {
  BooleanField,
  TextField,
  TransformString,
} from '../../../common/validation/field.decorators.js';

export class CreateClassRequest {
  @TextField({ label: 'The class name', maxLength: LIMITS.classNameMaxLength })
  name!: string;

  @TextField({ label: 'The school year', maxLength: LIMITS.schoolYearMaxLength })
  schoolYear!: string;
}

export class UpdateClassRequest extends PartialType(CreateClassRequest, {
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
