import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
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
let requestId: string;

beforeEach(async () => {
  user = await createUserWithPassword(server);
  requestId = randomUUID();
});

describe('a sign-in with a code', () => {
  let code: string;
  const sendRequest = (fields = {}) =>
    requestCodeSignIn(server, user.email, code, { requestId, ...fields });

  beforeEach(async () => void (code = await issueResetCode(server, user)));

  it('succeeds when it is retried', async () => {
    await sendRequest();

    const { body } = await sendRequest().expect(200);

    await server.createClient(body).get('/auth/me').expect(200);
  });

  it('gives a working session to a request and its concurrent retry', async () => {
    const responses = await Promise.all([sendRequest(), sendRequest()]);

    for (const { body } of responses) await server.createClient(body).get('/auth/me').expect(200);
  });

  it('sets the password of the retry', async () => {
    await sendRequest();

    await sendRequest({ newPassword: 'third password' }).expect(200);

    await requestSignIn(server, user.email, { password: 'third password' }).expect(200);
  });

  it('rejects the used code in a new request', async () => {
    await sendRequest();

    await sendRequest({ requestId: randomUUID() }).expect(422);
  });

  it('rejects the request ID with another code', async () => {
    await sendRequest();

    await sendRequest({ code: 'WRONG' }).expect(422);
  });

  it('rejects a retry after a later reset', async () => {
    await sendRequest();
    await requestCodeSignIn(server, user.email, await issueResetCode(server, user)).expect(200);

    await sendRequest().expect(422);
  });
});

describe('a password change', () => {
  const sendRequest = (fields = {}, session: { token: string } = user) =>
    server
      .createClient(session)
      .post('/auth/password')
      .send({ currentPassword: PASSWORD, newPassword: NEW_PASSWORD, requestId, ...fields });

  beforeEach(async () => void (await sendRequest().expect(204)));

  it('succeeds when it is retried', async () => {
    await sendRequest().expect(204);

    await requestSignIn(server, user.email, { password: NEW_PASSWORD }).expect(200);
  });

  it('rejects the old password in a new request', async () => {
    await sendRequest({ requestId: randomUUID() }).expect(403);
  });

  it('rejects the request ID from another session', async () => {
    const { body } = await requestSignIn(server, user.email, { password: NEW_PASSWORD });

    await sendRequest({}, body).expect(403);
  });
});

describe('a sign-up', () => {
  const sendRequest = (fields = {}) =>
    requestSignUp(server, { email: `${requestId}@example.com`, requestId, ...fields });

  it('returns the same account when it is retried', async () => {
    const first = await sendRequest();

    const retry = await sendRequest().expect(201);

    expect(retry.body.profile).toEqual(first.body.profile);
  });

  it.each([
    ['request ID', { requestId: randomUUID() }, 409],
    ['role', { role: 'teacher' }, 409],
    ['password', { password: NEW_PASSWORD }, 401],
  ])('rejects the same email with another %s', async (_field, fields, expectedStatus) => {
    await sendRequest();

    await sendRequest(fields).expect(expectedStatus);
  });
});
