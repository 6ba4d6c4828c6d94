import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { ERROR_CODES, type ErrorCode } from './error-codes.js';

export class ApiErrorDetails {
  @ApiPropertyOptional({
    type: 'object',
    additionalProperties: { type: 'string' },
    description: 'With validation_failed: a message for each invalid field, keyed by dotted path.',
  })
  fields?: Record<string, string>;

  @ApiPropertyOptional({ type: 'integer', description: 'With status 429.' })
  retryAfterSec?: number;

  @ApiPropertyOptional({ format: 'uuid', description: 'With book_already_owned.' })
  catalogBookId?: string;

  @ApiPropertyOptional({ type: 'integer', description: 'With offset_mismatch.' })
  receivedBytes?: number;

  @ApiPropertyOptional({ type: 'integer', description: 'With quota_exceeded.' })
  usedBytes?: number;

  @ApiPropertyOptional({ type: [String], description: 'With file_missing: the keys to upload.' })
  fileKeys?: string[];
}

export class ApiErrorBody {
  @ApiProperty({ type: 'integer' })
  statusCode!: number;

  @ApiProperty({ enum: ERROR_CODES, enumName: 'ErrorCode' })
  code!: ErrorCode;

  @ApiProperty({ description: 'Text to show to the user.' })
  message!: string;

  @ApiPropertyOptional()
  details?: ApiErrorDetails;
}
