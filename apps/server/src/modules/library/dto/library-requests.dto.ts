import { ApiPropertyOptional } from '@nestjs/swagger';
import { IsNumber, Max, Min } from 'class-validator';
import { LIMITS } from '../../../common/limits.js';
import {
  TextField,
  UuidField,
  ValidateIfPresent,
} from '../../../common/validation/field.decorators.js';

export class RenameItemRequest {
  @TextField({ reason: 'title_length', maxLength: LIMITS.titleMaxLength })
  title!: string;
}

export class CreateHandoutRequest extends RenameItemRequest {
  @UuidField()
  id!: string;

  @UuidField()
  fileKey!: string;
}

export class CreateMediaItemRequest extends CreateHandoutRequest {
  @ApiPropertyOptional({
    minimum: 0,
    maximum: LIMITS.mediaMaxDurationSec,
    description: 'Used only when the file does not state its duration.',
  })
  @ValidateIfPresent({ optional: true })
  @Max(LIMITS.mediaMaxDurationSec)
  @Min(0)
  @IsNumber()
  durationSec?: number;
}
