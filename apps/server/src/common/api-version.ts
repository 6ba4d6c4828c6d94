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

const APP_UPDATE_MESSAGE =
  'Update Deskleaf to connect to your school again. Your work is safe on this device.';
const SERVER_UPDATE_MESSAGE =
  "Your school's server needs an update for this version of Deskleaf. Your work is safe on this device.";

/** Returns the error for a client whose version this server cannot serve. */
export function findApiVersionError(
  requestedVersion: string | undefined,
  minVersion = MIN_API_VERSION,
): ApiException | undefined {
  if (requestedVersion === undefined) {
    if (IMPLICIT_API_VERSION >= minVersion) return undefined;
    // These apps mark a queued send as failed on 426, and keep it on 503.
    return new ApiException(503, 'app_update_required', APP_UPDATE_MESSAGE);
  }
  if (!/^\d+$/.test(requestedVersion)) {
    return new ApiException(400, 'bad_request', 'The request could not be read.');
  }
  if (Number(requestedVersion) < minVersion) {
    return new ApiException(426, 'app_update_required', APP_UPDATE_MESSAGE);
  }
  if (Number(requestedVersion) > API_VERSION) {
    return new ApiException(426, 'server_update_required', SERVER_UPDATE_MESSAGE);
  }
  return undefined;
}

export function checkApiVersion(request: Request, response: Response, next: NextFunction): void {
  response.setHeader(API_VERSION_HEADER, API_VERSION);
  next(findApiVersionError(request.get(API_VERSION_HEADER)));
}
