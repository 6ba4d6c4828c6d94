import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { TestUpload } from './support/uploads.js';

const server = useTestServer();
const CHUNK_BYTES = LIMITS.uploadChunkBytes;
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

function createUpload(sizeBytes: number) {
  return new TestUpload(server, user, randomBytes(sizeBytes));
}

/** A reproducible integer from 0 to max - 1. */
function getSeededInteger(seed: string, max: number) {
  return createHash('sha256').update(seed).digest().readUInt32BE() % max;
}

function listParts(upload: TestUpload) {
  return readdir(join(server.storageDirectory, 'parts', upload.key)).catch(() => []);
}

/** Aborts a chunk in transit, and waits until the server has deleted its temporary file. */
async function abortChunk(upload: TestUpload) {
  const request = await upload.sendPartialChunk(0, 500);
  await vi.waitUntil(async () => (await listParts(upload)).length > 0, 10_000);
  await request.abortRequest();
  await vi.waitUntil(async () => (await listParts(upload)).length === 0, 10_000);
}

describe('PUT /files/:key', () => {
  it('reports the received bytes after each chunk', async () => {
    const upload = createUpload(CHUNK_BYTES + 10);

    const responses = [await upload.sendChunk(0), await upload.sendChunk(CHUNK_BYTES)];

    expect(responses.map(({ body }) => body)).toEqual([
      { receivedBytes: CHUNK_BYTES, totalBytes: CHUNK_BYTES + 10 },
      { receivedBytes: CHUNK_BYTES + 10, totalBytes: CHUNK_BYTES + 10 },
    ]);
  });

  it('resumes 50 MB to identical bytes across interruptions and server restarts', async () => {
    const upload = createUpload(LIMITS.handoutMaxBytes);

    for (let chunkIndex = 0; chunkIndex < 10; chunkIndex++) {
      const sentBytes = getSeededInteger(`cut ${chunkIndex}`, CHUNK_BYTES);
      await (await upload.sendPartialChunk(chunkIndex * CHUNK_BYTES, sentBytes)).abortRequest();
      if (chunkIndex % 4 === 1) await server.restartApp();
      const { body } = await upload.queryProgress();
      await upload.sendChunk(body.receivedBytes).expect(200);
    }

    expect((await upload.downloadContent()).equals(upload.content)).toBe(true);
  });

  it('accepts a retry while the first request is stalled', async () => {
    const upload = createUpload(1000);
    const stalledRequest = await upload.sendPartialChunk(0, 500);

    const response = await upload.sendChunk(0);
    await stalledRequest.abortRequest();

    expect(response.body.receivedBytes).toBe(1000);
  });

  it('keeps a complete file unchanged when a stalled request ends with other bytes', async () => {
    const upload = createUpload(1000);
    const stalledRequest = await upload.sendPartialChunk(0, 500);
    await vi.waitUntil(async () => (await listParts(upload)).length > 0, 10_000);
    await upload.sendChunk(0);

    const status = await stalledRequest.finishRequest(Buffer.alloc(500));

    expect(status).toBe(200);
    expect(await upload.downloadContent()).toEqual(upload.content);
  });

  it('discards the partial chunk of an aborted request', async () => {
    const upload = createUpload(1000);

    await abortChunk(upload);

    expect((await upload.queryProgress()).body.receivedBytes).toBe(0);
  });

  it('logs no error for an aborted request', async () => {
    const upload = createUpload(1000);
    server.logLines.length = 0;

    await abortChunk(upload);
    await upload.queryProgress();

    expect(server.logLines.join('')).not.toContain('"level":50');
  });

  it('stores a chunk once when it is sent concurrently', async () => {
    const upload = createUpload(100_000);

    const responses = await Promise.all(Array.from({ length: 8 }, () => upload.sendChunk(0)));

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await upload.downloadContent()).toEqual(upload.content);
  });

  it('removes the parts of a complete upload', async () => {
    const upload = createUpload(10);

    await upload.sendChunk(0);

    expect(await listParts(upload)).toEqual([]);
  });

  it('returns 409 with receivedBytes for a wrong offset', async () => {
    const upload = createUpload(CHUNK_BYTES + 10);
    await upload.sendChunk(0);

    const response = await upload.sendChunk(0);

    expect(response.body).toMatchObject({
      statusCode: 409,
      code: 'offset_mismatch',
      details: { receivedBytes: CHUNK_BYTES },
    });
  });

  it("returns 409 for another user's key", async () => {
    const upload = createUpload(10);
    await upload.sendChunk(0);
    const otherUser = await createUser(server);

    const response = await new TestUpload(
      server,
      otherUser,
      upload.content,
      'handout',
      upload.key,
    ).sendChunk(0);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'id_conflict' });
  });

  it('returns 409 when the total differs from the first request', async () => {
    const upload = createUpload(10);
    await upload.queryProgress();

    expect((await upload.queryProgress(11)).body.code).toBe('id_conflict');
  });

  it('returns 422 for a short chunk that is not the last', async () => {
    expect((await createUpload(100).sendChunk(0, 50)).status).toBe(422);
  });

  it.each([
    '',
    'bytes 0-3',
    'bytes 3-0/4',
    'bytes 0-3/2',
    'bytes 0-9/10',
    'bytes */0',
    'bytes */-1',
  ])('returns 422 for Content-Range %j with four bytes', async (contentRange) => {
    const response = await server
      .createClient(user)
      .put(`/files/${randomUUID()}?kind=audio`)
      .set('Content-Range', contentRange)
      .send(Buffer.alloc(4));

    expect(response.status).toBe(422);
  });

  it("returns 422 for the publisher's file kinds", async () => {
    const response = await server
      .createClient(user)
      .put(`/files/${randomUUID()}?kind=bookAsset`)
      .set('Content-Range', 'bytes */10');

    expect(response.status).toBe(422);
  });

  it('stores a snapshot sent as application/json byte for byte', async () => {
    const json = '{ "pages": [] }';
    const upload = new TestUpload(server, user, Buffer.from(json), 'annotationSnapshot');

    await server
      .createClient(user)
      .put(upload.path)
      .set('Content-Range', upload.getChunk(0).contentRange)
      .type('json')
      .send(json);

    expect((await upload.downloadContent()).toString()).toBe(json);
  });
});
