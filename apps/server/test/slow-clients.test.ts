import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type IncomingMessage, request, type RequestOptions, type Server } from 'node:http';
import type { Socket } from 'node:net';
import { json } from 'node:stream/consumers';
import { Pool } from 'pg';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { getUsedBytes } from './support/uploads.js';
import { WAIT_OPTIONS } from './support/wait-options.js';

const MEBIBYTE = 1024 ** 2;
const TIMEOUT_DIVISOR = 100;

const server = useTestServer();
let user: TestUser;

beforeEach(async () => void (user = await createUser(server)));

function getHttpServer(): Server {
  return server.app.getHttpServer();
}

/** Divides a configured limit until the test ends. A limit that is not configured stays off. */
function reduceLimit(name: 'timeout' | 'maxConnections', divisor: number) {
  const httpServer = getHttpServer();
  const configuredValue = httpServer[name];
  httpServer[name] = configuredValue / divisor;
  onTestFinished(() => void (httpServer[name] = configuredValue));
}

/** Sends the headers of a request on a new connection, and returns both of its ends. */
async function startRequest(path: string, { headers, ...options }: RequestOptions = {}) {
  const outgoing = request(server.url + path, {
    ...options,
    agent: false,
    headers: { ...headers, Authorization: `Bearer ${user.token}` },
  });
  // The server resets the connections that it drops.
  outgoing.on('error', () => undefined).flushHeaders();
  onTestFinished(() => void outgoing.destroy());
  const [serverSocket] = (await once(getHttpServer(), 'connection')) as [Socket];
  return { outgoing, serverSocket };
}

async function startStalledDownload() {
  const { key } = await createFile(server, { ownerId: user.id }, Buffer.alloc(64 * MEBIBYTE));
  const { outgoing, serverSocket } = await startRequest(`/files/${key}`);
  await once(outgoing.end(), 'response');
  await vi.waitUntil(() => serverSocket.writableNeedDrain || serverSocket.closed, WAIT_OPTIONS);
  return serverSocket;
}

async function startStalledUpload() {
  const headers = { 'Content-Range': 'bytes 0-9/10', 'Content-Length': 10 };
  const path = `/files/${randomUUID()}?kind=audio`;
  const { outgoing, serverSocket } = await startRequest(path, { method: 'PUT', headers });
  outgoing.write('12345');
  return serverSocket;
}

async function startStalledJsonBody() {
  const { outgoing, serverSocket } = await startRequest('/auth/signin', { method: 'POST' });
  outgoing.write('{"email":');
  return serverSocket;
}

describe('a slow HTTP client', () => {
  it.each([
    ['a download', startStalledDownload],
    ['an upload', startStalledUpload],
    ['a JSON body', startStalledJsonBody],
  ])('is disconnected after it stalls %s', async (_name, startStalledRequest) => {
    reduceLimit('timeout', TIMEOUT_DIVISOR);

    const serverSocket = await startStalledRequest();

    await expect.poll(() => serverSocket.closed, WAIT_OPTIONS).toBe(true);
  });

  it('has at most one mebibyte of a stalled download buffered', async () => {
    const serverSocket = await startStalledDownload();

    await server.createClient(user).get('/library').expect(200);

    expect(serverSocket.writableLength).toBeLessThanOrEqual(MEBIBYTE);
  });

  it('holds no database connection during a stalled upload', async () => {
    const { max: poolSize } = server.app.get(Pool).options;
    for (let count = 0; count <= poolSize; count++) await startStalledUpload();

    await expect.poll(() => getUsedBytes(server, user), WAIT_OPTIONS).toBe((poolSize + 1) * 10);
  });

  it('is rejected beyond the connection limit', async () => {
    await startStalledJsonBody();
    reduceLimit('maxConnections', LIMITS.instanceMaxConnections);

    await expect(server.createClient().get('/health')).rejects.toThrow(/ECONNRESET|socket hang up/);
  });
});

describe('an oversized request', () => {
  it('gets 413 for a JSON body without a declared length', async () => {
    const { outgoing } = await startRequest('/auth/signin', { method: 'POST' });

    outgoing.end(' '.repeat(LIMITS.jsonBodyMaxBytes + 1));

    const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
    expect(await json(response)).toMatchObject({ statusCode: 413, code: 'payload_too_large' });
  });

  it('gets 431 for a URL over 16 KB', async () => {
    const response = await server
      .createClient(user)
      .get(`/agenda?timeZone=${'x'.repeat(16 * 1024)}`);

    expect(response.status).toBe(431);
  });
});
