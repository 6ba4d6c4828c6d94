import { once } from 'node:events';
import { Agent, get } from 'node:http';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { files } from '../../src/database/schema/files.schema.js';
import { createUser, type TestUser } from '../support/factories.js';
import { spawnServer } from '../support/spawn-server.js';
import { TestServer, useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';
import { TestUpload } from '../support/uploads.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

/** The default timeout is above the test's, so a test passes only if nothing waits for it. */
async function startInstance(SHUTDOWN_TIMEOUT_SEC = '3600') {
  const { child, url, exitCode } = await spawnServer({
    ...server.environment,
    SHUTDOWN_TIMEOUT_SEC,
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const instance = new TestServer();
  instance.url = url;

  async function sendSigterm() {
    child.kill('SIGTERM');
    await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), WAIT_OPTIONS);
  }
  return { instance, child, exitCode, sendSigterm };
}

async function startChunk(instance: TestServer) {
  const upload = new TestUpload(instance, user, Buffer.alloc(1000));
  const request = await upload.sendPartialChunk(0, 500);
  await vi.waitUntil(() => server.database.$count(files, eq(files.key, upload.key)), WAIT_OPTIONS);
  return request;
}

it('finishes an upload chunk in flight', async () => {
  const { instance, exitCode, sendSigterm } = await startInstance();
  const request = await startChunk(instance);

  await sendSigterm();

  expect(await request.finishRequest(Buffer.alloc(500))).toBe(200);
  expect(await exitCode).toBe(0);
});

it('closes sockets with a close frame', async () => {
  const { instance, sendSigterm } = await startInstance();
  const { closeCode } = await openSocket(instance, user);

  await sendSigterm();

  expect(await closeCode).toBe(1001);
});

it('does not wait for an idle keep-alive connection', async () => {
  const { instance, exitCode, sendSigterm } = await startInstance();
  const agent = new Agent({ keepAlive: true });
  const [response] = await once(get(`${instance.url}/health`, { agent }), 'response');
  await once(response.resume(), 'end');

  await sendSigterm();

  expect(await exitCode).toBe(0);
});

it('does not wait for a socket that ignores the close frame', async () => {
  const { instance, child, sendSigterm } = await startInstance();
  (await openSocket(instance, user)).socket.pause();

  await sendSigterm();

  await expect.poll(() => child.exitCode, WAIT_OPTIONS).toBe(0);
});

it('exits after SHUTDOWN_TIMEOUT_SEC when a request is stalled', async () => {
  const { instance, exitCode, sendSigterm } = await startInstance('1');
  await startChunk(instance);

  await sendSigterm();

  expect(await exitCode).toBe(0);
});
