import type { components } from './generated/schema';

type ErrorBody = components['schemas']['ApiErrorBody'];

/** The server rejected the request. `message` is English; `reason` and `params` identify it. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly statusCode: number;
  readonly code: ErrorBody['code'];
  readonly reason: ErrorBody['reason'];
  readonly params: ErrorBody['params'];
  readonly details: ErrorBody['details'];

  constructor(body: ErrorBody) {
    super(body.message);
    this.statusCode = body.statusCode;
    this.code = body.code;
    this.reason = body.reason;
    this.params = body.params;
    this.details = body.details;
  }
}

/** No answer came from the API: no connection, a timeout, or a page from a proxy or portal. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** A gateway answered with a 5xx status in place of the API, so the device itself is connected. */
export class ServerUnavailableError extends NetworkError {
  override name = 'ServerUnavailableError';
}

export function isErrorBody(body: unknown): body is ErrorBody {
  return (
    typeof body === 'object' &&
    body !== null &&
    'statusCode' in body &&
    'code' in body &&
    'message' in body
  );
}

/** Whether the app or the server needs an update before the request can succeed. */
export function isVersionError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.statusCode === 426;
}

/** Whether repeating the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError)
    return [426, 429].includes(error.statusCode) || error.statusCode >= 500;
  return error instanceof NetworkError;
}
