import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { generateCode } from '../../src/common/generate-code.js';
import { LIMITS } from '../../src/common/limits.js';
import { attemptCounters } from '../../src/database/schema/attempts.schema.js';
import { knownDevices } from '../../src/database/schema/auth.schema.js';
import { hashPassword, MAX_QUEUED_HASH_COUNT } from '../../src/modules/auth/passwords.js';
import {
  createUserWithPassword,
  issueResetCode,
  NEW_PASSWORD,
  PASSWORD,
  requestCodeSignIn,
  requestSignIn,
  requestSignUp,
} from '../support/accounts.js';
import type { TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  await server.database.delete(attemptCounters);
  user = await createUserWithPassword(server);
});

async function failSignIns(attemptCount: number, deviceKey?: string) {
  await Promise.all(
    range(attemptCount).map(() =>
      requestSignIn(server, user.email, { password: 'wrong', deviceKey }),
    ),
  );
}

async function createKnownDevice(email = user.email) {
  const deviceKey = randomUUID();
  await requestSignIn(server, email, { deviceKey }).expect(200);
  return deviceKey;
}

describe('an account with too many wrong passwords', () => {
  it('admits a device that has signed in before', async () => {
    const deviceKey = await createKnownDevice();
    await failSignIns(LIMITS.signInMaxAttempts);

    await requestSignIn(server, user.email, { deviceKey }).expect(200);
  });

  it('admits the device that signed up', async () => {
    const deviceKey = randomUUID();
    user = (await requestSignUp(server, { deviceKey })).body.profile;
    await failSignIns(LIMITS.signInMaxAttempts);

    await requestSignIn(server, user.email, { deviceKey }).expect(200);
  });

  it('admits a device that signed in with a code', async () => {
    const deviceKey = randomUUID();
    await requestCodeSignIn(server, user.email, await issueResetCode(server, user), { deviceKey });
    await failSignIns(LIMITS.signInMaxAttempts);

    await requestSignIn(server, user.email, { deviceKey, password: NEW_PASSWORD }).expect(200);
  });

  it('rejects a device that has signed in to another account only', async () => {
    const deviceKey = await createKnownDevice((await createUserWithPassword(server)).email);
    await failSignIns(LIMITS.signInMaxAttempts);

    await requestSignIn(server, user.email, { deviceKey }).expect(429);
  });

  it('stays blocked for new devices after a known device signs in', async () => {
    const deviceKey = await createKnownDevice();
    await failSignIns(LIMITS.signInMaxAttempts);

    await requestSignIn(server, user.email, { deviceKey }).expect(200);

    await requestSignIn(server, user.email, { deviceKey: randomUUID() }).expect(429);
  });

  it('counts no rejected attempt, and none against the IP address', async () => {
    await failSignIns(LIMITS.signInMaxAttempts + 5);

    expect(await server.database.select().from(attemptCounters)).toMatchObject([
      { key: `sign-in:${user.email}`, count: LIMITS.signInMaxAttempts },
    ]);
  });
});

describe('a known device', () => {
  it('is blocked by too many wrong passwords of its own', async () => {
    const deviceKey = await createKnownDevice();
    await failSignIns(LIMITS.knownDeviceMaxAttempts, deviceKey);

    await requestSignIn(server, user.email, { deviceKey }).expect(429);
  });

  it('is forgotten after too many later devices', async () => {
    const deviceKey = await createKnownDevice();
    for (let count = 0; count < LIMITS.accountMaxKnownDevices; count++) await createKnownDevice();
    await failSignIns(LIMITS.signInMaxAttempts);

    await requestSignIn(server, user.email, { deviceKey }).expect(429);
  });

  it('is deleted with its account', async () => {
    await createKnownDevice();

    await server.createClient(user).post('/account/deletion').send({ currentPassword: PASSWORD });

    expect(await server.database.$count(knownDevices, eq(knownDevices.profileId, user.id))).toBe(0);
  });
});

describe('a sign-in code', () => {
  async function failCodeSignIns(createGuess: () => string) {
    await Promise.all(
      range(LIMITS.signInMaxAttempts).map(() =>
        requestCodeSignIn(server, user.email, createGuess()),
      ),
    );
  }

  it('works after too many guesses by someone who does not know it', async () => {
    const code = await issueResetCode(server, user);
    await failCodeSignIns(() => `0000${generateCode(8)}`);

    await requestCodeSignIn(server, user.email, code).expect(200);
  });

  it('is blocked by too many guesses at its last characters', async () => {
    const code = await issueResetCode(server, user);
    await failCodeSignIns(() => code.slice(0, 4) + generateCode(8));

    await requestCodeSignIn(server, user.email, code).expect(429);
  });

  it('works when it replaces a blocked code', async () => {
    const blockedCode = await issueResetCode(server, user);
    await failCodeSignIns(() => blockedCode.slice(0, 4) + generateCode(8));

    await requestCodeSignIn(server, user.email, await issueResetCode(server, user)).expect(200);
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

  it('rejects a sign-in without waiting', async () => {
    const { body } = await requestSignIn(server, user.email);

    expect(body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
  });

  it('counts no attempt for a rejected sign-in', async () => {
    await requestSignIn(server, user.email).expect(429);

    expect(await server.database.$count(attemptCounters)).toBe(0);
  });
});
