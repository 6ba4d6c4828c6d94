import type { ApiErrorBody } from './api-error.dto.js';
import { type ErrorReason, ERRORS_BY_REASON, formatErrorMessage } from './error-reasons.js';

type BodyOverrides = Partial<Pick<ApiErrorBody, 'statusCode' | 'message' | 'params' | 'details'>>;

/** Rejects a request. The reason determines the status, the code and the English message. */
export class ApiException extends Error {
  readonly body: ApiErrorBody;

  constructor(reason: ErrorReason, overrides: BodyOverrides = {}) {
    super(overrides.message ?? formatErrorMessage(reason, overrides.params));
    const { statusCode, code } = ERRORS_BY_REASON[reason];
    this.body = { statusCode, code, reason, ...overrides, message: this.message };
  }

  static createUnauthenticated(): ApiException {
    return new ApiException('unauthenticated');
  }

  /** Also the response for a resource outside the caller's access. */
  static createNotFound(): ApiException {
    return new ApiException('not_found');
  }

  /** The client-generated ID already identifies a different resource. */
  static createIdConflict(): ApiException {
    return new ApiException('id_conflict');
  }

  /** Clients treat it as being offline, and retry. */
  static createServiceUnavailable(): ApiException {
    return new ApiException('service_unavailable');
  }

  /** For a value that the user can correct. */
  static createFieldError(path: string, reason: ErrorReason): ApiException {
    return new ApiException(reason, {
      details: { fields: { [path]: formatErrorMessage(reason) } },
    });
  }

  /** For values that only a faulty client sends. `fields` has a technical message for each path. */
  static createInvalidFields(fields: Record<string, string>): ApiException {
    const [message] = Object.values(fields);
    return new ApiException('field_invalid', { message, details: { fields } });
  }
}
