import bcrypt from 'bcrypt';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { AttemptsService } from '../../src/modules/attempts/attempts.service.js';
import { attemptCounters } from '../../src/modules/attempts/attempts.schema.js';
import { IP_ADDRESS_LIMIT } from '../../src/modules/auth/auth-limits.js';
import { hashPassword, MAX_QUEUED_HASH_COUNT } from '../../src/modules/auth/passwords.js';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import { createUserWithPassword, requestCodeSignIn, requestSignIn } from '../support/accounts.js';
import type { TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  await server.database.delete(attemptCounters);
  user = await createUserWithPassword(server);
});

describe('an IP address with one attempt left', () => {
  beforeEach(async () => {
    const cost = IP_ADDRESS_LIMIT.maxCount - 1;
    await server.app.get(AttemptsService).consumeAttempt(IP_ADDRESS_LIMIT, '127.0.0.1', { cost });
  });

  it('is refused after a failed sign-in', async () => {
    await requestSignIn(server, user.email, { password: 'wrong' }).expect(401);

    expect((await requestSignIn(server, user.email)).status).toBe(429);
  });

  it('is admitted after a successful sign-in', async () => {
    await requestSignIn(server, user.email).expect(200);

    expect((await requestSignIn(server, user.email)).status).toBe(200);
  });

  it('is admitted after a successful sign-in with a code', async () => {
    const classmate = await createUserWithPassword(server);
    const { code } = await server.app.get(SignInCodesRepository).issueCode(classmate.id, 'reset');
    await requestCodeSignIn(server, classmate.email, code).expect(200);

    expect((await requestSignIn(server, user.email)).status).toBe(200);
  });
});

describe('a full queue of password hashes', () => {
  beforeEach(() => {
    let finishHashes: (hash: string) => void;
    const blockedHash = new Promise<string>((resolve) => (finishHashes = resolve));
    const hash = vi.spyOn(bcrypt, 'hash').mockImplementation(() => blockedHash);
    // Up to two of them run instead of waiting.
    const hashes = range(MAX_QUEUED_HASH_COUNT + 2).map(() => hashPassword('queued'));
    return async () => {
      finishHashes('');
      await Promise.all(hashes);
      hash.mockRestore();
    };
  });

  it('refuses a sign-in without waiting', async () => {
    const { body } = await requestSignIn(server, user.email);

    expect(body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
  });

  it('counts no attempt for a refused sign-in', async () => {
    await requestSignIn(server, user.email).expect(429);

    expect(await server.database.$count(attemptCounters)).toBe(0);
  });
});
