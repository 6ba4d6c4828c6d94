import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 10;

// Hashing takes at most a quarter of the cores, or one, so that other requests keep their latency.
// It also leaves file reads at least half of the four threads in libuv's pool.
const limitConcurrency = pLimit(availableParallelism() >= 8 ? 2 : 1);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(password, BCRYPT_COST));
}

let unmatchableHash: Promise<string> | undefined;

/** Takes as long without `passwordHash`, so the duration does not reveal whether an account exists. */
export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  const hash = passwordHash ?? (await (unmatchableHash ??= hashPassword(randomUUID())));
  return limitConcurrency(() => bcrypt.compare(password, hash));
}
