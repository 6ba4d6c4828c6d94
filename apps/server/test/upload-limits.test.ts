import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { getUsedBytes, reserveUpload, TestUpload } from './support/uploads.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

function consumeQuota(sizeBytes: number) {
  return createFile(server, { ownerId: user.id, sizeBytes, countsTowardQuota: true });
}

describe('upload limits', () => {
  it.each([
    ['handout', LIMITS.handoutMaxBytes, '50 MB'],
    ['audio', LIMITS.mediaMaxBytes, '500 MB'],
    ['video', LIMITS.mediaMaxBytes, '500 MB'],
    ['annotationSnapshot', LIMITS.annotationSnapshotMaxBytes, '32 MB'],
  ] as const)('accepts a %s up to %i bytes', async (kind, maxBytes, limitText) => {
    const atLimit = await reserveUpload(server, user, maxBytes, kind);
    const overLimit = await reserveUpload(server, user, maxBytes + 1, kind);

    expect(atLimit.status).toBe(200);
    expect(overLimit.body).toEqual({
      statusCode: 413,
      code: 'file_too_large',
      reason: 'file_too_large',
      params: { maxBytes },
      message: `This file is too large. The limit is ${limitText}.`,
    });
  });

  it('returns 413 with the bytes used when over the quota', async () => {
    const usedBytes = 1.75 * 1024 ** 3;
    await consumeQuota(usedBytes);

    const response = await reserveUpload(server, user, LIMITS.mediaMaxBytes);

    expect(response.body).toEqual({
      statusCode: 413,
      code: 'quota_exceeded',
      reason: 'quota_exceeded',
      params: { usedBytes, quotaBytes: LIMITS.storageQuotaBytes },
      message: 'There is not enough storage for this file. You have used 1.75 GB of 2 GB.',
      details: { usedBytes },
    });
    expect(await getUsedBytes(server, user)).toBe(usedBytes);
  });

  it('holds the quota under concurrent uploads', async () => {
    await consumeQuota(LIMITS.storageQuotaBytes - 3000);
    const uploads = Array.from(
      { length: 30 },
      () => new TestUpload(server, user, Buffer.alloc(1000)),
    );

    const responses = await Promise.all(uploads.map((upload) => upload.sendChunk(0)));

    const statuses = responses.map(({ status }) => status).sort();
    expect(statuses).toEqual([...Array(3).fill(200), ...Array(27).fill(413)]);
    expect(await getUsedBytes(server, user)).toBe(LIMITS.storageQuotaBytes);
  });

  it('exempts a snapshot from the quota', async () => {
    await consumeQuota(LIMITS.storageQuotaBytes);

    expect((await reserveUpload(server, user, 10, 'annotationSnapshot')).status).toBe(200);
  });

  it('releases the quota of a cancelled upload', async () => {
    const upload = new TestUpload(server, user, Buffer.alloc(10));
    await upload.queryProgress();

    await server.createClient(user).delete(`/files/${upload.key}`).expect(204);

    expect(await getUsedBytes(server, user)).toBe(0);
  });

  it("does not let a user cancel another user's upload", async () => {
    const upload = new TestUpload(server, user, Buffer.alloc(10));
    await upload.queryProgress();

    await server.createClient(await createUser(server)).delete(`/files/${upload.key}`);

    expect(await getUsedBytes(server, user)).toBe(10);
  });

  it('counts deleted uploads toward the daily limit', async () => {
    const uploadCount = Math.floor(LIMITS.dailyUploadMaxBytes / LIMITS.mediaMaxBytes);
    for (let index = 0; index < uploadCount; index++) {
      const upload = new TestUpload(server, user, Buffer.alloc(0), 'video');
      await upload.queryProgress(LIMITS.mediaMaxBytes).expect(200);
      await server.createClient(user).delete(`/files/${upload.key}`);
    }

    const response = await reserveUpload(server, user, LIMITS.mediaMaxBytes);

    expect(response.body).toMatchObject({ statusCode: 413, code: 'daily_upload_limit' });
  });
});
