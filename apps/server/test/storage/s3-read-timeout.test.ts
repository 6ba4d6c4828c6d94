import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { isConnectionFailure } from '../../src/database/database-errors.js';
import { S3Storage } from '../../src/storage/s3-storage.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';

const READ_TIMEOUT_MS = 1000;
// Larger than the socket and stream buffers, so that backpressure reaches the store.
const LARGE_OBJECT_BYTES = 32 * 1024 ** 2;

/** Starts a mock store that responds to every request with `writeResponse`. */
async function startMockStore(writeResponse: (response: ServerResponse) => unknown) {
  const responses: ServerResponse[] = [];
  const store = createServer((_request, response) => {
    responses.push(response);
    writeResponse(response);
  });
  await once(store.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => store.close().closeAllConnections());

  const config = {
    endpoint: `http://127.0.0.1:${(store.address() as AddressInfo).port}`,
    region: 'us-east-1',
    bucket: 'files',
    credentials: { accessKeyId: 'id', secretAccessKey: 'secret' },
  };
  return { storage: new S3Storage(config, READ_TIMEOUT_MS), responses };
}

/** Sends the headers and `sentBytes` of a longer body. */
function startStallingStore(sentBytes: number) {
  return startMockStore((response) =>
    response.writeHead(200, { 'Content-Length': sentBytes + 1 }).write(Buffer.alloc(sentBytes)),
  );
}

describe('a response body that stalls', () => {
  it.each([0, 10])('fails a read after %i bytes', async (sentBytes) => {
    const { storage } = await startStallingStore(sentBytes);

    const content = await storage.readObject(randomUUID());

    await expect(buffer(content)).rejects.toThrow('no data for 1000 ms');
  });

  it('fails a read that resumes after backpressure', async () => {
    const { storage } = await startStallingStore(LARGE_OBJECT_BYTES);
    const content = await storage.readObject(randomUUID());
    await once(content, 'readable');

    await setTimeout(2 * READ_TIMEOUT_MS);

    await expect(buffer(content)).rejects.toThrow('no data for 1000 ms');
  });

  it('fails a request whose body the SDK reads', async () => {
    const { storage } = await startStallingStore(10);

    await expect(storage.joinParts(randomUUID(), 1)).rejects.toThrow('no data for 1000 ms');
  });

  it('is a connection failure, which clients retry', async () => {
    const { storage } = await startStallingStore(0);

    const content = await storage.readObject(randomUUID());

    await expect(buffer(content)).rejects.toSatisfy(isConnectionFailure);
  });

  it('has its connection closed', async () => {
    const { storage, responses } = await startStallingStore(10);

    await expect(buffer(await storage.readObject(randomUUID()))).rejects.toThrow();

    await expect.poll(() => responses[0]!.closed, WAIT_OPTIONS).toBe(true);
  });
});

describe('a response body that takes longer than the timeout', () => {
  it.each([10, LARGE_OBJECT_BYTES])(
    'is complete when the reader of %i bytes pauses',
    async (sizeBytes) => {
      const { storage } = await startMockStore((response) => response.end(Buffer.alloc(sizeBytes)));
      const content = await storage.readObject(randomUUID());
      await once(content, 'readable');

      await setTimeout(2 * READ_TIMEOUT_MS);

      expect((await buffer(content)).length).toBe(sizeBytes);
    },
  );

  it('is complete when the store sends it slowly', async () => {
    const { storage } = await startMockStore(async (response) => {
      for (let count = 0; count < 20; count++) {
        response.write('x');
        await setTimeout(READ_TIMEOUT_MS / 10);
      }
      response.end();
    });

    const content = await storage.readObject(randomUUID());

    expect((await buffer(content)).length).toBe(20);
  });
});
