import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import bcrypt from 'bcrypt';
import { once } from 'es-toolkit';
import pLimit from 'p-limit';
import { ApiException } from '../../common/errors/api-exception.js';

const BCRYPT_COST = 10;
// At about 70 ms a hash, the last one finishes within the app's timeout of 20 s.
export const MAX_QUEUED_HASH_COUNT = 200;
const RETRY_AFTER_SEC = 15;

// Hashing takes at most a quarter of the cores, or one, so that other requests keep their latency.
// It also leaves file reads at least half of the four threads in libuv's pool.
const limitConcurrency = pLimit(availableParallelism() >= 8 ? 2 : 1);

/**
 * A request keeps its position after its client times out, so retries would lengthen the queue
 * until none succeeds. Call this before counting an attempt, so that a rejection costs none.
 */
export function assertHashQueueAvailable(): void {
  if (limitConcurrency.pendingCount < MAX_QUEUED_HASH_COUNT) return;
  throw new ApiException('sign_in_busy', { details: { retryAfterSec: RETRY_AFTER_SEC } });
}

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(password, BCRYPT_COST));
}

const getUnmatchableHash = once(() => hashPassword(randomUUID()));

/** Takes as long without `passwordHash`, so the duration does not reveal whether an account exists. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  const hash = passwordHash ?? (await getUnmatchableHash());
  return limitConcurrency(() => bcrypt.compare(password, hash));
}
