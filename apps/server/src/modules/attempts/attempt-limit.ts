import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';

export interface AttemptLimit {
  name: string;
  maxCount: number;
  windowSec: number;
  /** Replaces the default 429 rate_limited. */
  createError?: () => ApiException;
}

export function defineAttemptLimit(name: string, maxCount: number): AttemptLimit {
  return { name, maxCount, windowSec: LIMITS.attemptWindowSec };
}

export function createRateLimitedError(retryAfterSec: number): ApiException {
  const minuteCount = Math.max(1, Math.ceil(retryAfterSec / 60));
  return new ApiException('rate_limited', { params: { minuteCount }, details: { retryAfterSec } });
}
