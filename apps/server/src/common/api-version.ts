import type { NextFunction, Request, Response } from 'express';
import { ApiException } from './errors/api-exception.js';

/** A request states the version that its app needs, and a response the server's own. */
export const API_VERSION_HEADER = 'Deskleaf-Api-Version';
/** Increase it in each release whose app needs something that the previous server lacks. */
export const API_VERSION = 2;
/** The oldest version that this server still serves. */
const MIN_API_VERSION = 1;
/** The apps of release 1.0.0 send no version. */
const IMPLICIT_API_VERSION = 1;

/** Returns the error for a client whose version this server cannot serve. */
export function findApiVersionError(
  requestedVersion: string | undefined,
  minVersion = MIN_API_VERSION,
): ApiException | undefined {
  if (requestedVersion === undefined) {
    if (IMPLICIT_API_VERSION >= minVersion) return undefined;
    // These apps mark a queued send as failed on 426, and keep it on 503.
    return new ApiException('app_update_required', { statusCode: 503 });
  }
  if (!/^\d+$/.test(requestedVersion)) {
    return new ApiException('bad_request');
  }
  if (Number(requestedVersion) < minVersion) {
    return new ApiException('app_update_required');
  }
  if (Number(requestedVersion) > API_VERSION) {
    return new ApiException('server_update_required');
  }
  return undefined;
}

export function checkApiVersion(request: Request, response: Response, next: NextFunction): void {
  response.setHeader(API_VERSION_HEADER, API_VERSION);
  next(findApiVersionError(request.get(API_VERSION_HEADER)));
}
