import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../src/common/limits.js';
import { FileCleanupService } from '../src/modules/files/file-cleanup.service.js';
import { files } from '../src/database/schema/files.schema.js';
import { createFile, createUser, type TestUser } from './support/factories.js';
import { useTestServer } from './support/test-server.js';
import { getUsedBytes, TestUpload } from './support/uploads.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createUser(server);
});

async function runCleanupAfter(dayCount: number) {
  await server.database
    .update(files)
    .set({ expiresAt: sql`${files.expiresAt} - make_interval(days => ${dayCount})` })
    .where(eq(files.ownerId, user.id));
  await server.app.get(FileCleanupService).deleteExpiredFiles();
}

async function isStored(key: string) {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  return paths.some((path) => path.includes(key));
}

async function startUpload() {
  const upload = new TestUpload(server, user, Buffer.alloc(LIMITS.uploadChunkBytes + 1));
  await upload.sendChunk(0).expect(200);
  return upload;
}

async function createHandout() {
  const { key } = await createFile(server, { ownerId: user.id, expiresAt: new Date() });
  const request = { id: randomUUID(), title: 'Fractions', fileKey: key };
  await server.createClient(user).post('/handouts').send(request).expect(201);
  return request;
}

describe('file cleanup', () => {
  it('deletes an abandoned upload and releases its quota', async () => {
    const upload = await startUpload();

    await runCleanupAfter(LIMITS.uploadExpiryDays);

    expect(await isStored(upload.key)).toBe(false);
    expect(await getUsedBytes(server, user)).toBe(0);
  });

  it('keeps an upload that has not expired', async () => {
    const upload = await startUpload();

    await runCleanupAfter(LIMITS.uploadExpiryDays - 1);

    expect((await upload.sendChunk(LIMITS.uploadChunkBytes)).status).toBe(200);
  });

  it('keeps the file of a library item', async () => {
    const { fileKey } = await createHandout();

    await runCleanupAfter(1000);

    expect(await isStored(fileKey)).toBe(true);
  });

  it('ignores a request to cancel the upload of a library item', async () => {
    const { fileKey } = await createHandout();

    await server.createClient(user).delete(`/files/${fileKey}`);

    expect(await isStored(fileKey)).toBe(true);
    expect(await getUsedBytes(server, user)).toBe(10);
  });

  it('deletes the file of a deleted item', async () => {
    const { id, fileKey } = await createHandout();
    await server.createClient(user).delete(`/handouts/${id}`);

    await runCleanupAfter(0);

    expect(await isStored(fileKey)).toBe(false);
  });

  it('keeps the bytes, but not the quota, while a foreign key refers to the file', async () => {
    const upload = new TestUpload(server, user, Buffer.alloc(10));
    await upload.sendChunk(0);
    await server.database.execute(sql`create table file_references (key uuid references files)`);
    await server.database.execute(sql`insert into file_references values (${upload.key})`);

    await runCleanupAfter(LIMITS.uploadExpiryDays);

    expect(await isStored(upload.key)).toBe(true);
    expect(await getUsedBytes(server, user)).toBe(0);
  });
});
