import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 10;

// bcrypt runs in libuv's pool of four threads, which file reads also need.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(password, BCRYPT_COST));
}

export function verifyPassword(password: string, passwordHash: string): Promise<boolean> {
  return limitConcurrency(() => bcrypt.compare(password, passwordHash));
}
