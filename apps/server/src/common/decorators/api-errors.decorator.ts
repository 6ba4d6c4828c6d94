import { applyDecorators } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { ApiErrorBody } from '../errors/api-error.dto.js';
import type { ErrorCode } from '../errors/error-codes.js';

/** Documents a route's error codes by HTTP status, such as `{ 409: ['email_taken'] }`. */
export function ApiErrors(codesByStatus: Record<number, ErrorCode[]>) {
  return applyDecorators(
    ...Object.entries(codesByStatus).map(([status, codes]) =>
      ApiResponse({ status: Number(status), type: ApiErrorBody, description: codes.join(', ') }),
    ),
  );
}
