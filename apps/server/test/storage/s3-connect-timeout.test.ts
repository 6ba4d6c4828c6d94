import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import { Socket } from 'node:net';
import { Readable } from 'node:stream';
import { expect, it, onTestFinished, vi } from 'vitest';
import { isConnectionFailure } from '../../src/database/database-errors.js';
import { S3Storage } from '../../src/storage/s3-storage.js';

it('treats a connect timeout as a connection failure, which the API reports with 503', async () => {
  // The lookup never completes, so the socket stays in its connecting state.
  const createConnection = vi
    .spyOn(Agent.prototype, 'createConnection')
    .mockImplementation(() => new Socket().connect({ host: 'localhost', port: 1, lookup() {} }));
  onTestFinished(() => createConnection.mockRestore());
  const storage = new S3Storage({
    endpoint: 'http://localhost:1',
    region: 'us-east-1',
    bucket: 'files',
    credentials: { accessKeyId: 'id', secretAccessKey: 'secret' },
  });

  const error = await storage
    .writePart(randomUUID(), 0, Readable.from([Buffer.of(1)]), 1)
    .catch((cause: unknown) => cause);

  expect(error).toHaveProperty(
    'message',
    expect.stringContaining('did not establish a connection'),
  );
  expect(error).toSatisfy(isConnectionFailure);
});
