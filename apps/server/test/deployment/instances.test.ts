import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { attemptCounters } from '../../src/database/schema/attempts.schema.js';
import { FileCleanupService } from '../../src/modules/files/file-cleanup.service.js';
import { files } from '../../src/database/schema/files.schema.js';
import { SendRateLimiter } from '../../src/modules/classroom/messages/send-rate-limiter.js';
import { syncRecords } from '../../src/database/schema/sync.schema.js';
import { SyncService } from '../../src/modules/sync/sync.service.js';
import { requestSignIn } from '../support/accounts.js';
import { useTestClassroom } from '../support/classroom.js';
import { createFile } from '../support/factories.js';
import { pushDeletedNotebook } from '../support/sync-records.js';
import { TestServer, useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';
import { TestUpload } from '../support/uploads.js';

const CHUNK_BYTES = LIMITS.uploadChunkBytes;
const firstServer = useTestServer();
const secondServer = new TestServer();
const servers = [firstServer, secondServer];
const room = useTestClassroom(firstServer);

beforeAll(() => secondServer.startAdditionalInstance(firstServer));
afterAll(() => secondServer.app.close());

it('resumes an upload on the other instance', async () => {
  const content = randomBytes(2 * CHUNK_BYTES);
  const firstUpload = new TestUpload(firstServer, room.member, content);
  const secondUpload = new TestUpload(
    secondServer,
    room.member,
    content,
    'handout',
    firstUpload.key,
  );
  await firstUpload.sendChunk(0).expect(200);
  await (await firstUpload.sendPartialChunk(CHUNK_BYTES, 500)).abortRequest();

  const { body } = await secondUpload.queryProgress();
  await secondUpload.sendChunk(body.receivedBytes).expect(200);

  expect((await firstUpload.downloadContent()).equals(content)).toBe(true);
});

it('delivers an event to a socket on the other instance', async () => {
  const { drainFrames } = await openSocket(secondServer, room.member);

  await room.sendMessage(room.teacher);

  expect(await drainFrames()).toContainEqual(expect.objectContaining({ event: 'message.new' }));
});

describe('sign-out', () => {
  it('closes a socket on the other instance', async () => {
    const { closeCode } = await openSocket(secondServer, room.member);

    await firstServer.createClient(room.member).post('/auth/signout').expect(204);

    expect(await closeCode).toBe(4401);
  });

  it('makes the other instance reject the token at once', async () => {
    await secondServer.createClient(room.member).get('/threads').expect(200);

    await firstServer.createClient(room.member).post('/auth/signout').expect(204);

    expect((await secondServer.createClient(room.member).get('/threads')).status).toBe(401);
  });
});

it('counts failed sign-ins on both instances together', async () => {
  for (let attemptIndex = 0; attemptIndex < LIMITS.signInMaxAttempts; attemptIndex++) {
    await requestSignIn(servers[attemptIndex % 2]!, room.member.email).expect(401);
  }

  expect((await requestSignIn(secondServer, room.member.email)).status).toBe(429);
});

it('deletes expired files without an error when both instances run the job', async () => {
  const ownerId = room.member.id;
  for (let fileIndex = 0; fileIndex < 20; fileIndex++) {
    await createFile(firstServer, { ownerId, expiresAt: new Date(0) });
  }

  await Promise.all(servers.map(({ app }) => app.get(FileCleanupService).deleteExpiredFiles()));

  expect(await firstServer.database.$count(files, eq(files.ownerId, ownerId))).toBe(0);
  expect(servers.flatMap(({ logLines }) => logLines).join()).not.toContain('"level":50');
});

it('purges an expired item once when both instances run the job', async () => {
  const ownerId = room.member.id;
  await pushDeletedNotebook(firstServer, room.member);
  await firstServer.database
    .update(syncRecords)
    .set({ purgeAt: new Date(0) })
    .where(eq(syncRecords.ownerId, ownerId));

  await Promise.all(servers.map(({ app }) => app.get(SyncService).purgeExpiredItems()));

  const records = firstServer.database.select().from(syncRecords);
  expect(await records.where(eq(syncRecords.ownerId, ownerId))).toMatchObject([
    { data: null, version: 2 },
  ]);
});

describe('the send limit', () => {
  const MAX_COUNT = LIMITS.studentMaxMessagesPerMinute;
  const BATCH_SIZE = 20;

  /** Attempts `sendCount` sends at once on each instance, and counts the admitted ones. */
  async function countAdmittedSends(instances: TestServer[], sendCount: number) {
    const sends = instances.flatMap(({ app }) =>
      Array.from({ length: sendCount }, () => app.get(SendRateLimiter).consumeSend(room.member)),
    );
    const results = await Promise.allSettled(sends);
    return results.filter(({ status }) => status === 'fulfilled').length;
  }

  const isSendCounter = () => eq(attemptCounters.key, `send:${room.member.id}`);

  it('is exact on one instance', async () => {
    expect(await countAdmittedSends([firstServer], MAX_COUNT + 1)).toBe(MAX_COUNT);
  });

  it('admits only one batch more on two instances', async () => {
    expect(await countAdmittedSends(servers, MAX_COUNT)).toBe(MAX_COUNT + BATCH_SIZE);
  });

  it("writes no counter for a sender's first batch", async () => {
    await countAdmittedSends([firstServer], BATCH_SIZE);

    expect(await firstServer.database.$count(attemptCounters, isSendCounter())).toBe(0);
  });

  it('rejects only the account that has reached it', async () => {
    await countAdmittedSends(servers, MAX_COUNT);

    const response = await room.requestSend(room.member);

    expect(response.body).toMatchObject({ statusCode: 429, details: { retryAfterSec: 60 } });
    expect((await room.requestSend(room.classmate)).status).toBe(201);
  });

  it('admits the account again in the next window', async () => {
    await countAdmittedSends([firstServer], MAX_COUNT + 1);

    firstServer.app.get(SendRateLimiter).clearBatches();
    await firstServer.database
      .update(attemptCounters)
      .set({ expiresAt: new Date(0) })
      .where(isSendCounter());

    expect(await countAdmittedSends([firstServer], MAX_COUNT)).toBe(MAX_COUNT);
  });
});
