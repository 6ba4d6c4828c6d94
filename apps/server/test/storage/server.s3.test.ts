import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { eq } from 'drizzle-orm';
import JSZip from 'jszip';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { FileCleanupService } from '../../src/modules/files/file-cleanup.service.js';
import { files } from '../../src/database/schema/files.schema.js';
import { createBookDirectory } from '../book-import/book-fixtures.js';
import { createCliRunner } from '../support/cli.js';
import { createFile, createUser, type TestUser } from '../support/factories.js';
import { useTestBucket } from '../support/s3.js';
import { startTcpRelay } from '../support/tcp-relay.js';
import { TestServer, useTestServer } from '../support/test-server.js';
import { createBlankPdf, createSilentWav } from '../support/upload-fixtures.js';
import { TestUpload, uploadFile } from '../support/uploads.js';
import { WAIT_OPTIONS } from '../support/wait-options.js';

const CHUNK_BYTES = LIMITS.uploadChunkBytes;
const bucket = useTestBucket();
const server = useTestServer(() => bucket.environment);
const runCli = createCliRunner(server);
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

function requestItem(path: '/handouts' | '/media', fileKey: string) {
  return server.createClient(user).post(path).send({ id: randomUUID(), title: 'Rivers', fileKey });
}

it('serves the page images of an imported book', async () => {
  const bookId = (await runCli(['import-book', await createBookDirectory()])).stdout.trim();
  const code = (await runCli(['create-codes', bookId, '1'])).stdout.trim();
  await server.createClient(user).post('/codes/redeem').send({ code }).expect(201);
  const { body: book } = await server.createClient(user).get(`/books/${bookId}`);

  const response = await server.createClient(user).get(`/files/${book.pages[0].imageKey}`);

  expect(response.body.toString('latin1', 8, 12)).toBe('WEBP');
});

it('resumes an interrupted upload and returns the same bytes', async () => {
  const upload = new TestUpload(server, user, randomBytes(CHUNK_BYTES + 1000));
  await upload.sendChunk(0).expect(200);
  await (await upload.sendPartialChunk(CHUNK_BYTES, 500)).abortRequest();

  await upload.sendChunk(CHUNK_BYTES).expect(200);

  expect((await upload.downloadContent()).equals(upload.content)).toBe(true);
});

it('verifies a handout', async () => {
  const fileKey = await uploadFile(server, user, await createBlankPdf(3));

  expect((await requestItem('/handouts', fileKey)).body).toMatchObject({ pageCount: 3 });
});

it('verifies audio of several chunks', async () => {
  const fileKey = await uploadFile(server, user, createSilentWav(700), 'audio');

  expect((await requestItem('/media', fileKey)).body).toMatchObject({ durationSec: 700 });
});

it("exports an account's files", async () => {
  const content = await createBlankPdf();
  await requestItem('/handouts', await uploadFile(server, user, content)).expect(201);

  const response = await server.createClient(user).get('/account/export').responseType('blob');

  const [entry] = (await JSZip.loadAsync(response.body)).file(/\.pdf$/);
  expect(await entry!.async('nodebuffer')).toEqual(content);
});

it('deletes the parts of an expired upload', async () => {
  const upload = new TestUpload(server, user, Buffer.alloc(CHUNK_BYTES + 1));
  await upload.sendChunk(0).expect(200);
  await server.database
    .update(files)
    .set({ expiresAt: new Date(0) })
    .where(eq(files.key, upload.key));

  await server.app.get(FileCleanupService).deleteExpiredFiles();

  expect(await bucket.listPaths(upload.key)).toEqual([]);
});

describe('failures', () => {
  async function startRelayedServer() {
    const relay = await startTcpRelay(bucket.config.endpoint);
    const relayedServer = new TestServer();
    await relayedServer.startAdditionalInstance(server, { S3_ENDPOINT: relay.url });
    onTestFinished(() => relayedServer.app.close());
    return { relay, relayedServer };
  }

  async function startDownload() {
    const { key } = await createFile(server, { ownerId: user.id }, Buffer.alloc(6 * CHUNK_BYTES));
    const headers = { Authorization: `Bearer ${user.token}` };
    return get(`${server.url}/files/${key}`, { headers }).on('error', () => {});
  }

  it('responds to a chunk with a server error while the store is down', async () => {
    const { relay, relayedServer } = await startRelayedServer();
    relay.closeRelay();
    const upload = new TestUpload(relayedServer, user, Buffer.alloc(CHUNK_BYTES));

    const response = await upload.sendChunk(0);

    expect(response.serverError).toBe(true);
    expect((await upload.queryProgress()).body.receivedBytes).toBe(0);
  });

  it('destroys the connection when the stored bytes end early', async () => {
    const { key } = await createFile(server, { ownerId: user.id, sizeBytes: 20 });
    const headers = { Authorization: `Bearer ${user.token}` };

    const download = fetch(`${server.url}/files/${key}`, {
      headers,
      signal: AbortSignal.timeout(WAIT_OPTIONS.timeout),
    }).then((response) => response.arrayBuffer());

    await expect(download).rejects.toThrow(/terminated|fetch failed/);
  });

  it("destroys the store's stream when the client leaves during a download", async () => {
    const read = vi.spyOn(server.storage, 'readObject');
    onTestFinished(() => read.mockRestore());
    const request = await startDownload();
    await once(request, 'response');

    request.destroy();

    const stream = await read.mock.results[0]!.value;
    await expect.poll(() => stream.destroyed, WAIT_OPTIONS).toBe(true);
  });

  it("destroys the store's stream when the client leaves before the store answers", async () => {
    const readObject = server.storage.readObject.bind(server.storage);
    const read = vi.spyOn(server.storage, 'readObject').mockImplementation(async (key, range) => {
      await closed;
      return readObject(key, range);
    });
    onTestFinished(() => read.mockRestore());
    const closed = once(server.app.getHttpServer(), 'request').then(([, response]) =>
      once(response, 'close'),
    );
    const request = await startDownload();
    await vi.waitUntil(() => read.mock.calls.length > 0, WAIT_OPTIONS);

    request.destroy();

    const stream = await read.mock.results[0]!.value;
    await expect.poll(() => stream.destroyed, WAIT_OPTIONS).toBe(true);
  });
});
