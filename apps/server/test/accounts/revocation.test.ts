import { createHash } from 'node:crypto';
import { it } from 'vitest';
import { createUser, type TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

function getTokenHash({ token }: TestUser): string {
  return createHash('sha256').update(token).digest('base64url');
}

function requestRevocation(tokenHash: string) {
  return server.createClient().post('/auth/sessions/revocations').send({ tokenHash });
}

it('revokes the session of a token hash', async () => {
  const user = await createUser(server);

  await requestRevocation(getTokenHash(user)).expect(204);

  await server.createClient(user).get('/auth/me').expect(401);
});

it('accepts a repeated revocation', async () => {
  const user = await createUser(server);
  await requestRevocation(getTokenHash(user));

  await requestRevocation(getTokenHash(user)).expect(204);
});

it('does not accept a token hash as a token', async () => {
  const token = getTokenHash(await createUser(server));

  await server.createClient({ token }).get('/auth/me').expect(401);
});
