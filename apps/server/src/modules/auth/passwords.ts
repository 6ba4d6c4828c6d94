import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 10;

// bcrypt runs in libuv's pool of four threads, which file reads also need.
const limitConcurrency = pLimit(2);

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
