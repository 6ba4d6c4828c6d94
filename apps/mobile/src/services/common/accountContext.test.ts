import { ApiError, NetworkError, unwrap } from '@deskleaf/api-client';

import { collections } from '@/database/schema/library';
import { createErrorResponse, installFakeServer } from '@test/fakeServer';
import { createTestContext, createTestSession } from '@test/testAccount';

import { getStorageId } from './accountContext';

it('gives two accounts separate databases', async () => {
  const [first, second] = [await createTestContext(), await createTestContext()];

  await first.database
    .insert(collections)
    .values({ id: 'a', tab: 'books', name: 'Mine', createdAt: 1 });

  expect(await second.database.$count(collections)).toBe(0);
});

it('does not open an account from its profile ID alone', () => {
  const session = createTestSession();

  const sessionWithSameProfileId = createTestSession({ id: session.profile.id });

  expect(getStorageId(sessionWithSameProfileId)).not.toBe(getStorageId(session));
});

it('sends the token as a bearer header', async () => {
  const server = installFakeServer();
  const { api, session } = await createTestContext();

  await unwrap(api.GET('/health'));

  expect(server.requests[0].headers.get('Authorization')).toBe(`Bearer ${session.token}`);
});

it('reports an expired session on 401', async () => {
  installFakeServer({ 'GET /auth/me': () => createErrorResponse(401, 'unauthenticated') });
  const onSessionExpired = jest.fn();
  const { api } = await createTestContext({ onSessionExpired });

  await expect(unwrap(api.GET('/auth/me'))).rejects.toThrow(ApiError);

  expect(onSessionExpired).toHaveBeenCalled();
});

it('keeps the session when a captive portal answers 401', async () => {
  installFakeServer({ 'GET /auth/me': () => new Response('<html></html>', { status: 401 }) });
  const onSessionExpired = jest.fn();
  const { api } = await createTestContext({ onSessionExpired });

  await expect(unwrap(api.GET('/auth/me'))).rejects.toThrow(NetworkError);

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('goes offline when a request gets no answer', async () => {
  installFakeServer().isOnline = false;
  const { api, connectivity } = await createTestContext();

  await expect(unwrap(api.GET('/health'))).rejects.toThrow(NetworkError);

  expect(connectivity.getState().isOnline).toBe(false);
});

it('sends no request after the account is closed', async () => {
  const server = installFakeServer();
  const { api, abort } = await createTestContext();
  abort();

  await expect(unwrap(api.GET('/health'))).rejects.toThrow(NetworkError);

  expect(server.requests).toEqual([]);
});
