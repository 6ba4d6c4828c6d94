import { createHash } from 'node:crypto';

/** For random tokens and codes only: a password needs the slow hash in passwords.ts. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
