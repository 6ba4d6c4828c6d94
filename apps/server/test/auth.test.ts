import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { attemptCounters } from '../src/database/schema/attempts.schema.js';
import { profiles, sessions } from '../src/database/schema/auth.schema.js';
import { PASSWORD, requestSignIn, requestSignUp } from './support/accounts.js';
import { createUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function signUp(overrides = {}) {
  return requestSignUp(server, overrides);
}

function signIn(email: string, password = PASSWORD) {
  return requestSignIn(server, email, { password });
}

async function failSignIn(email: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(email, 'wrong')));
}

describe('POST /auth/signup', () => {
  it('returns a token and the profile', async () => {
    const response = await signUp({ email: ' New@Example.com ', role: 'teacher' });

    expect(response.status).toBe(201);
    expect(response.body).toEqual({
      token: expect.any(String),
      profile: {
        id: expect.any(String),
        authUserId: expect.any(String),
        displayName: 'Student',
        role: 'teacher',
        email: 'new@example.com',
        createdAt: expect.any(String),
      },
    });
  });

  it('returns 409 when the email differs from an existing one only in case', async () => {
    await signUp({ email: 'taken@example.com' });

    const response = await signUp({ email: 'TAKEN@example.com' });

    expect(response.body).toMatchObject({ statusCode: 409, code: 'email_taken' });
  });

  it.each([
    ['email', 'no-at-sign', 'Enter a valid email address.', { reason: 'email_invalid' }],
    [
      'password',
      'short',
      'Use at least 8 characters for your password.',
      { reason: 'password_too_short', params: { minLength: 8 } },
    ],
    ['password', 'é'.repeat(37), 'This password is too long.', { reason: 'password_too_long' }],
    [
      'displayName',
      '   ',
      'Your name must have 1 to 60 characters.',
      { reason: 'name_length', params: { maxLength: 60 } },
    ],
    ['role', 'admin', 'Choose teacher or student.', { reason: 'role_required' }],
  ])('returns 422 when %s is %j', async (field, value, message, expectedReason) => {
    const response = await signUp({ [field]: value });

    expect(response.body).toEqual({
      statusCode: 422,
      code: 'validation_failed',
      ...expectedReason,
      message,
      details: { fields: { [field]: message } },
    });
  });

  it('ignores a client-supplied profile ID', async () => {
    const id = randomUUID();

    const response = await signUp({ id });

    expect(response.body.profile.id).not.toBe(id);
  });

  it('stores neither the password nor the token in clear text', async () => {
    const { body } = await signUp();

    const storedRows = JSON.stringify([
      await server.database.select().from(profiles),
      await server.database.select().from(sessions),
    ]);

    expect(storedRows).not.toContain(PASSWORD);
    expect(storedRows).not.toContain(body.token);
  });

  it('stores the password as a bcrypt hash of cost 10', async () => {
    const { body } = await signUp();

    const storedProfiles = await server.database.select().from(profiles);

    const profile = storedProfiles.find(({ id }) => id === body.profile.id);
    expect(profile?.passwordHash).toMatch(/^\$2b\$10\$/);
  });
});

describe('POST /auth/signin', () => {
  it('matches the email regardless of case and surrounding spaces', async () => {
    const { body } = await signUp({ email: 'case@example.com' });

    const response = await signIn('  Case@EXAMPLE.com ');

    expect(response.status).toBe(200);
    expect(response.body.profile).toEqual(body.profile);
  });

  it('matches a password typed with combining accents', async () => {
    const { body } = await signUp({ password: 'caf\u00e9 au lait' });

    const response = await signIn(body.profile.email, 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });

  it('returns the same 401 for a wrong password and an unknown email', async () => {
    const { body } = await signUp();

    const wrongPassword = await signIn(body.profile.email, 'wrong');
    const unknownEmail = await signIn('unknown@example.com');

    expect(wrongPassword.body).toMatchObject({ statusCode: 401, code: 'invalid_credentials' });
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('checks no more passwords than the limit under concurrent attempts', async () => {
    const { body } = await signUp();

    const responses = await failSignIn(body.profile.email, LIMITS.signInMaxAttempts + 5);

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(LIMITS.signInMaxAttempts);
  });

  it('returns 429 with Retry-After for a rate-limited email', async () => {
    const { body } = await signUp();
    await failSignIn(body.profile.email, LIMITS.signInMaxAttempts);

    const response = await signIn(body.profile.email);

    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('admits another email from the same IP address', async () => {
    const { body } = await signUp();
    await failSignIn('classmate@example.com', LIMITS.signInMaxAttempts + 1);

    expect((await signIn(body.profile.email)).status).toBe(200);
  });

  it('admits the email again after the window expires', async () => {
    const { body } = await signUp();
    await failSignIn(body.profile.email, LIMITS.signInMaxAttempts);
    await server.database.update(attemptCounters).set({ expiresAt: new Date(0) });

    expect((await signIn(body.profile.email)).status).toBe(200);
  });
});

describe('sessions', () => {
  it('returns the profile of the token', async () => {
    const { body } = await signUp();

    const response = await server.createClient(body).get('/auth/me');

    expect(response.body).toEqual(body.profile);
  });

  it('rejects a token after sign-out', async () => {
    const user = await createUser(server);
    await server.createClient(user).post('/auth/signout').expect(204);

    const response = await server.createClient(user).get('/auth/me');

    expect(response.body).toMatchObject({ statusCode: 401, code: 'unauthenticated' });
  });

  it("keeps the account's other sessions after sign-out", async () => {
    const { body: firstSession } = await signUp();
    const { body: secondSession } = await signIn(firstSession.profile.email);

    await server.createClient(firstSession).post('/auth/signout');

    expect((await server.createClient(secondSession).get('/auth/me')).status).toBe(200);
  });
});
