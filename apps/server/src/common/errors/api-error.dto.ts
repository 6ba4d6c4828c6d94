import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { ERROR_CODES, type ErrorCode } from './error-codes.js';
import { type ErrorParams, type ErrorReason, ERRORS_BY_REASON } from './error-reasons.js';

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

  @ApiPropertyOptional({
    enum: Object.keys(ERRORS_BY_REASON),
    enumName: 'ErrorReason',
    description: 'Identifies the message. With validation_failed, that of the first invalid field.',
  })
  reason?: ErrorReason;

  @ApiPropertyOptional({
    type: 'object',
    additionalProperties: { type: 'number' },
    description: 'The values in the message.',
  })
  params?: ErrorParams;

  @ApiProperty({ description: 'English text, for a client that does not know the reason.' })
  message!: string;

  @ApiPropertyOptional()
  details?: ApiErrorDetails;
}
