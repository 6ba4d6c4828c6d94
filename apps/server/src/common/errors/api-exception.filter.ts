import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionFailure } from '../../database/database-errors.js';
import type { ApiErrorBody } from './api-error.dto.js';
import { ApiException } from './api-exception.js';

const DISCONNECT_CODES = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** Nest throws HttpException; Express and its body parser throw errors with a `status`. */
function getFrameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  if (error instanceof Error && 'status' in error && typeof error.status === 'number') {
    return error.status;
  }
  return 500;
}

function toErrorBody(error: unknown): ApiErrorBody {
  if (error instanceof ApiException) return error.body;
  if (isConnectionFailure(error)) return ApiException.createServiceUnavailable().body;

  const statusCode = getFrameworkStatus(error);
  if (statusCode === 404) return ApiException.createNotFound().body;
  if (statusCode === 413) return new ApiException('payload_too_large').body;
  if (statusCode >= 400 && statusCode < 500)
    return new ApiException('bad_request', { statusCode }).body;
  return new ApiException('internal_error').body;
}

/** Interrupted uploads and downloads are routine on school networks. */
function isClientDisconnect(error: unknown, response: Response): boolean {
  const { code = '' } = Object(error) as NodeJS.ErrnoException;
  return response.destroyed && DISCONNECT_CODES.includes(code);
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiExceptionFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (isClientDisconnect(error, response)) return;

    const body = toErrorBody(error);
    if (body.statusCode >= 500 && !(error instanceof ApiException)) this.logger.error(error);

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (body.details?.retryAfterSec) response.setHeader('Retry-After', body.details.retryAfterSec);
    response.status(body.statusCode).json(body);
  }
}
