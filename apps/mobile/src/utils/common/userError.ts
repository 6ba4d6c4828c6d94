import { ApiError, NetworkError, ServerUnavailableError, type Schemas } from '@deskleaf/api-client';

import { getIntl } from '@/i18n/intl';

import { formatBytes } from './format';
import { SERVER_ERROR_MESSAGES } from './serverErrorMessages';

/** An error whose `message` is already in the user's language. */
export class UserError extends Error {
  override name = 'UserError';

  /** A function as `message` runs at each read, so an error on screen follows the language. */
  constructor(message: string | (() => string), options?: ErrorOptions) {
    super(typeof message === 'string' ? message : undefined, options);
    if (typeof message === 'function') Object.defineProperty(this, 'message', { get: message });
  }
}

/** An error as data, which can be stored and later shown in any language. */
export interface ErrorRecord extends Pick<Schemas['ApiErrorBody'], 'reason' | 'params'> {
  /** `null` when the cause was on the device. */
  code: Schemas['ErrorCode'] | null;
  /** Only for an error without a known reason, which includes every record of release 1.0.0. */
  message?: string;
}

/** A newer server can send a reason that this app does not have. */
function isKnownReason(reason: string | undefined): reason is Schemas['ErrorReason'] {
  return reason !== undefined && Object.hasOwn(SERVER_ERROR_MESSAGES, reason);
}

export function createErrorRecord(error: unknown): ErrorRecord {
  if (error instanceof UserError) return { code: null, message: error.message };
  if (!(error instanceof ApiError)) return { code: null, reason: 'internal_error' };
  const { code, reason, params, message } = error;
  return isKnownReason(reason) ? { code, reason, params } : { code, reason, params, message };
}

export function formatErrorRecord({ reason, params = {}, message }: ErrorRecord): string {
  const { formatMessage } = getIntl();
  if (!isKnownReason(reason)) return message ?? formatMessage(SERVER_ERROR_MESSAGES.internal_error);
  const values = Object.entries(params).map(([name, value]) => [
    name,
    /Bytes$/.test(name) ? formatBytes(value) : value,
  ]);
  return formatMessage(SERVER_ERROR_MESSAGES[reason], Object.fromEntries(values));
}

/** Returns text that is safe to show for any error; technical messages never reach the screen. */
export function getUserMessage(error: unknown): string {
  if (error instanceof ServerUnavailableError) {
    return getIntl().formatMessage({
      id: 'common.error.serverUnavailable',
      defaultMessage: 'Your school’s server is offline or busy. Try again soon.',
    });
  }
  if (error instanceof NetworkError) {
    return getIntl().formatMessage({
      id: 'common.error.offline',
      defaultMessage: 'You are offline. Check your connection and try again.',
    });
  }
  return formatErrorRecord(createErrorRecord(error));
}
