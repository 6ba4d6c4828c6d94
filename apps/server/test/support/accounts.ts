import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { profiles } from '../../src/database/schema/auth.schema.js';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import { createUser, type TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

export const PASSWORD = 'first password';
export const NEW_PASSWORD = 'second password';

export async function setPassword(server: TestServer, user: TestUser) {
  const passwordHash = await hashPassword(PASSWORD);
  await server.database.update(profiles).set({ passwordHash }).where(eq(profiles.id, user.id));
}

export async function createUserWithPassword(server: TestServer) {
  return createUser(server, { passwordHash: await hashPassword(PASSWORD) });
}

export function requestSignIn(server: TestServer, email: string, fields: object = {}) {
  return server
    .createClient()
    .post('/auth/signin')
    .send({ email, password: PASSWORD, ...fields });
}

export function requestCodeSignIn(
  server: TestServer,
  email: string,
  code: string,
  fields: object = {},
) {
  return server
    .createClient()
    .post('/auth/code-signin')
    .send({ email, code, newPassword: NEW_PASSWORD, ...fields });
}

export function requestSignUp(server: TestServer, fields: object = {}) {
  const email = `${randomUUID()}@example.com`;
  return server
    .createClient()
    .post('/auth/signup')
    .send({ email, password: PASSWORD, displayName: 'Student', role: 'student', ...fields });
}

export async function issueResetCode(server: TestServer, user: { id: string }) {
  return (await server.app.get(SignInCodesRepository).issueCode(user.id, 'reset')).code;
}
