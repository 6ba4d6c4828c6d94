import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { API_VERSION, API_VERSION_HEADER, findApiVersionError } from '../src/common/api-version.js';
import { createUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function connectSocket(version: number) {
  const { token } = await createUser(server);
  const socket = new WebSocket(`${server.url}/ws?token=${token}&apiVersion=${version}`);
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());
  return socket;
}

describe.each([
  [0, 'app_update_required'],
  [API_VERSION + 1, 'server_update_required'],
])('version %i', (version, code) => {
  it.each([
    ['get', '/health'],
    ['post', '/auth/signin'],
    ['post', '/sync/push'],
    ['put', `/files/${randomUUID()}?kind=audio`],
    ['get', `/files/${randomUUID()}`],
  ] as const)(`gets 426 ${code} for %s %s`, async (method, path) => {
    const client = server.createClient(await createUser(server));

    const response = await client[method](path).set(API_VERSION_HEADER, String(version));

    expect([response.status, response.body.code]).toEqual([426, code]);
  });

  it('gets 426 for a WebSocket', async () => {
    await expect(connectSocket(version)).rejects.toThrow('Unexpected server response: 426');
  });
});

it.each([{}, { [API_VERSION_HEADER]: '1' }, { [API_VERSION_HEADER]: String(API_VERSION) }])(
  'serves a request with headers %j',
  async (headers) => {
    const client = server.createClient(await createUser(server));

    await client.get('/library').set(headers).expect(200);
  },
);

it('opens a WebSocket for the current version', async () => {
  expect((await connectSocket(API_VERSION)).readyState).toBe(WebSocket.OPEN);
});

it('states its version on an error too', async () => {
  await server
    .createClient()
    .get('/library')
    .expect(401)
    .expect(API_VERSION_HEADER, String(API_VERSION));
});

it('returns 400 for a version that is not a number', async () => {
  await server.createClient().get('/health').set(API_VERSION_HEADER, 'two').expect(400);
});

it('returns 503, which they retry, once apps without a version are no longer served', () => {
  expect(findApiVersionError(undefined, 2)?.body.statusCode).toBe(503);
});
