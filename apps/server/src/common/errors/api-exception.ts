import type { ApiErrorBody, ApiErrorDetails } from './api-error.dto.js';
import type { ErrorCode } from './error-codes.js';

/** A refusal whose `message` the app shows to the user. */
export class ApiException extends Error {
  readonly body: ApiErrorBody;

  constructor(statusCode: number, code: ErrorCode, message: string, details?: ApiErrorDetails) {
    super(message);
    this.body = { statusCode, code, message, details };
  }

  static createUnauthenticated(): ApiException {
    return new ApiException(401, 'unauthenticated', 'Please sign in again.');
  }

  static createForbidden(message: string): ApiException {
    return new ApiException(403, 'forbidden', message);
  }

  /** Also the answer for a resource outside the caller's access. */
  static createNotFound(message = 'This item is not available.'): ApiException {
    return new ApiException(404, 'not_found', message);
  }

  /** The client-generated ID already identifies a different resource. */
  static createIdConflict(): ApiException {
    return new ApiException(409, 'id_conflict', 'This item could not be saved. Add it again.');
  }

  /** Clients treat it as being offline, and retry. */
  static createServiceUnavailable(): ApiException {
    return new ApiException(503, 'service_unavailable', 'The server is not available right now.');
  }

  static createInvalidFields(fields: Record<string, string>): ApiException {
    const [message = 'Check what you entered.'] = Object.values(fields);
    return new ApiException(422, 'validation_failed', message, { fields });
  }
}
