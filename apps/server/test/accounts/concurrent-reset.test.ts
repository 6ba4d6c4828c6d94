import { expect, it, vi } from 'vitest';
import { CredentialsService } from '../../src/modules/auth/credentials.service.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import {
  createUserWithPassword,
  NEW_PASSWORD,
  PASSWORD,
  requestCodeSignIn,
  requestSignIn,
} from '../support/accounts.js';
import type { TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

async function resetPassword(user: TestUser) {
  const { code } = await server.app.get(SignInCodesRepository).issueCode(user.id, 'reset');
  await requestCodeSignIn(server, user.email, code).expect(200);
}

it('rejects a sign-in whose password is reset after its verification', async () => {
  const user = await createUserWithPassword(server);
  const sessions = server.app.get(SessionsService);
  vi.spyOn(sessions, 'createSession').mockImplementationOnce(async (profile) => {
    await resetPassword(user);
    return sessions.createSession(profile);
  });

  const { body } = await requestSignIn(server, user.email);

  expect(body).toMatchObject({ statusCode: 401, code: 'invalid_credentials' });
});

it('keeps a reset that commits during a password change', async () => {
  const user = await createUserWithPassword(server);
  const credentials = server.app.get(CredentialsService);
  vi.spyOn(credentials, 'assertPassword').mockImplementationOnce(async (caller, password) => {
    await credentials.assertPassword(caller, password);
    await resetPassword(user);
  });

  await server
    .createClient(user)
    .post('/auth/password')
    .send({ currentPassword: PASSWORD, newPassword: 'third password' })
    .expect(401);

  await requestSignIn(server, user.email, { password: NEW_PASSWORD }).expect(200);
});
