import { createHash } from 'node:crypto';

/** For random tokens and codes only: a password needs the slow hash in passwords.ts. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

/** Identifies a request that sets a password. A retry must repeat `requestId` and `scope`. */
export function hashRequest(requestId: string | undefined, scope: string): string | undefined {
  return requestId && hashSecret(`${requestId}:${scope}`);
}
