import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { sessions } from '../../src/database/schema/auth.schema.js';
import {
  createUserWithPassword,
  NEW_PASSWORD,
  PASSWORD,
  requestSignIn,
} from '../support/accounts.js';
import { createUser, type TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();

function changePassword(user: TestUser, currentPassword: string) {
  return server
    .createClient(user)
    .post('/auth/password')
    .send({ currentPassword, newPassword: NEW_PASSWORD });
}

async function signInTablet(user: TestUser) {
  const { body } = await requestSignIn(server, user.email, { deviceName: 'iPad Air' }).expect(200);
  const [device] = (await server.createClient(body).get('/auth/sessions')).body;
  return { id: user.id, token: body.token, sessionId: device.id };
}

async function setIdleDays(user: TestUser, dayCount: number) {
  const lastUsedAt = sql`now() - make_interval(days => ${dayCount})`;
  await server.database.update(sessions).set({ lastUsedAt }).where(eq(sessions.profileId, user.id));
}

it('changes the display name and nothing else', async () => {
  const user = await createUser(server);

  await server
    .createClient(user)
    .patch('/auth/me')
    .send({ displayName: ' Sofia B ', role: 'teacher' });

  const { body } = await server.createClient(user).get('/auth/me');
  expect(body).toMatchObject({ displayName: 'Sofia B', role: 'student' });
});

describe('POST /auth/password', () => {
  it('replaces the password', async () => {
    const user = await createUserWithPassword(server);

    await changePassword(user, PASSWORD).expect(204);

    await requestSignIn(server, user.email).expect(401);
    await requestSignIn(server, user.email, { password: NEW_PASSWORD }).expect(200);
  });

  it('revokes the other sessions only', async () => {
    const user = await createUserWithPassword(server);
    const tablet = await signInTablet(user);

    await changePassword(user, PASSWORD);

    await server.createClient(tablet).get('/auth/me').expect(401);
    await server.createClient(user).get('/auth/me').expect(200);
  });

  it('returns 403 for a wrong current password', async () => {
    const { body } = await changePassword(await createUserWithPassword(server), 'wrong');

    expect(body).toMatchObject({ statusCode: 403, code: 'wrong_password' });
  });

  it('returns 429 after too many wrong passwords', async () => {
    const user = await createUserWithPassword(server);
    for (let count = 0; count < LIMITS.signInMaxAttempts; count++)
      await changePassword(user, 'wrong');

    await changePassword(user, PASSWORD).expect(429);
  });

  it('is not blocked by wrong passwords on another device', async () => {
    const user = await createUserWithPassword(server);
    const { token } = await signInTablet(user);
    for (let count = 0; count < LIMITS.signInMaxAttempts; count++)
      await changePassword({ ...user, token }, 'wrong');

    await changePassword(user, PASSWORD).expect(204);
  });
});

describe('sessions', () => {
  it('lists the current device first', async () => {
    const user = await createUserWithPassword(server);
    await signInTablet(user);

    const { body } = await server.createClient(user).get('/auth/sessions');

    expect(body).toMatchObject([{ isCurrent: true }, { isCurrent: false, deviceName: 'iPad Air' }]);
  });

  it("revokes another device's token", async () => {
    const user = await createUserWithPassword(server);
    const tablet = await signInTablet(user);

    await server.createClient(user).delete(`/auth/sessions/${tablet.sessionId}`).expect(204);

    await server.createClient(tablet).get('/auth/me').expect(401);
  });

  it("closes a revoked device's socket", async () => {
    const user = await createUserWithPassword(server);
    const tablet = await signInTablet(user);
    const { closeCode } = await openSocket(server, tablet);

    await server.createClient(user).delete(`/auth/sessions/${tablet.sessionId}`).expect(204);

    expect(await closeCode).toBe(4401);
  });

  it("does not revoke another account's session", async () => {
    const tablet = await signInTablet(await createUserWithPassword(server));

    await server
      .createClient(await createUser(server))
      .delete(`/auth/sessions/${tablet.sessionId}`);

    await server.createClient(tablet).get('/auth/me').expect(200);
  });

  it('records a use', async () => {
    const user = await createUser(server);
    await setIdleDays(user, 100);

    const { body } = await server.createClient(user).get('/auth/sessions');

    expect(Date.now() - Date.parse(body[0].lastUsedAt)).toBeLessThan(60 * 60 * 1000);
  });

  it('expires an idle session', async () => {
    const user = await createUser(server);
    await setIdleDays(user, LIMITS.sessionIdleExpiryDays + 1);

    await server.createClient(user).get('/auth/me').expect(401);
  });
});
