import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

function formatRequest(user: TestUser, path: string, connection = 'keep-alive') {
  const headers = ['Host: localhost', `Authorization: Bearer ${user.token}`];
  return [`GET ${path} HTTP/1.1`, ...headers, `Connection: ${connection}`, '', ''].join('\r\n');
}

function sendRequests(requests: string) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  socket.write(requests);
  return socket;
}

async function createDownloadRequest() {
  const user = await createUser(server);
  const { key } = await createFile(server, { ownerId: user.id }, Buffer.alloc(64 * 1024 ** 2));
  return formatRequest(user, `/files/${key}`);
}

describe('pipelined requests', () => {
  it('are answered in order', async () => {
    const user = await createUser(server);
    const requests = ['/auth/me', '/unknown'].map((path) => formatRequest(user, path)).join('');

    const responses = await text(sendRequests(requests + formatRequest(user, '/health', 'close')));

    expect(responses.match(/(?<=HTTP\/1.1 )\d+/g)).toEqual(['200', '404', '200']);
  });

  it('open no file behind a stalled download', async () => {
    const readChunks = vi.spyOn(server.storage, 'readChunks');
    const socket = sendRequests((await createDownloadRequest()).repeat(10));

    await once(socket, 'readable');
    await server
      .createClient(await createUser(server))
      .get('/library')
      .expect(200);

    expect(readChunks).toHaveBeenCalledOnce();
  });

  it('close their connection beyond the limit', async () => {
    const request = await createDownloadRequest();

    const socket = sendRequests(request.repeat(LIMITS.connectionMaxPipelinedRequests + 2));

    expect(await text(socket)).toBe('');
  });
});
