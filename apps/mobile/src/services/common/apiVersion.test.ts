import { API_VERSION, API_VERSION_HEADER, unwrap } from '@deskleaf/api-client';
import { waitFor } from '@testing-library/react-native';

import { enqueueSend, listQueueEntries } from '@/database/sync/sendQueueRepository';
import { startSendQueue } from '@/services/sync/sendQueue/sendQueue';
import { getUserMessage } from '@/utils/common/userError';
import { createErrorResponse, FAKE_SERVER_URL, installFakeServer } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { checkServerUrl } from './serverAddress';

const UPDATE_MESSAGE = 'Update Deskleaf';

function createUpdateResponse(): Response {
  return createErrorResponse(426, 'app_update_required', UPDATE_MESSAGE);
}

/** Queues one request, and returns the queue's entries once it has been tried twice. */
async function listEntriesAfterRetry(server) {
  const context = await createTestContext();
  const handler = { kind: 'test', send: (_payload, { api }) => unwrap(api.GET('/library')) };
  startSendQueue(context, [handler]);
  await context.database.runTransaction((transaction) =>
    enqueueSend(transaction, handler, { id: 'a', partitionKey: 'a', payload: {} }),
  );
  const listAttempts = () => server.requests.filter(({ url }) => url.endsWith('/library'));
  await waitFor(() => expect(listAttempts()).toHaveLength(2), { timeout: 5000 });
  return listQueueEntries(context.database, handler);
}

it.each(['api', 'transferApi'])('%s sends the API version', async (clientName) => {
  const server = installFakeServer();

  await (await createTestContext())[clientName].GET('/health');

  expect(server.requests[0].headers.get(API_VERSION_HEADER)).toBe(API_VERSION);
});

it('keeps a queued send pending after a 426', async () => {
  const server = installFakeServer({ 'GET /library': createUpdateResponse });

  expect(await listEntriesAfterRetry(server)).toMatchObject([{ id: 'a', failure: null }]);
});

it('keeps a queued send pending when a server without versions rejects it', async () => {
  const server = installFakeServer({
    'GET /library': () => createErrorResponse(422, 'validation_failed'),
  });
  server.sendsApiVersion = false;

  expect(await listEntriesAfterRetry(server)).toMatchObject([{ id: 'a', failure: null }]);
});

it('asks for a server update when the server has no version', async () => {
  installFakeServer().sendsApiVersion = false;
  const { api, versionError } = await createTestContext();

  await api.GET('/health');

  expect(getUserMessage(versionError.getState())).toContain("Your school's server needs an update");
});

it("asks for no update after a proxy's JSON error", async () => {
  const server = installFakeServer({ 'GET /health': () => Response.json({}, { status: 502 }) });
  server.sendsApiVersion = false;
  const { api, versionError } = await createTestContext();

  await api.GET('/health');

  expect(versionError.getState()).toBeNull();
});

it('asks for an update only until a request is served', async () => {
  installFakeServer({ 'GET /library': createUpdateResponse });
  const { api, versionError } = await createTestContext();
  await api.GET('/library');
  expect(getUserMessage(versionError.getState())).toBe(UPDATE_MESSAGE);

  await api.GET('/health');

  expect(versionError.getState()).toBeNull();
});

it('accepts the address of a server that asks for an update', async () => {
  installFakeServer({ 'GET /health': createUpdateResponse });

  expect(await checkServerUrl(FAKE_SERVER_URL)).toBe(true);
});
