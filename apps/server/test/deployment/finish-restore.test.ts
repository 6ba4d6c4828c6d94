import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { files } from '../../src/database/schema/files.schema.js';
import { useTestClassroom } from '../support/classroom.js';
import { createCliRunner } from '../support/cli.js';
import { createFile, type TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { TestUpload } from '../support/uploads.js';

const server = useTestServer();
const room = useTestClassroom(server);
const runCli = createCliRunner(server);

async function finishRestoreAndSignIn(user: TestUser) {
  expect((await runCli(['finish-restore'])).exitCode).toBe(0);
  user.token = await server.app.get(SessionsService).issueToken(user.id);
}

it('ends every session', async () => {
  await runCli(['finish-restore']);

  expect((await server.createClient(room.member).get('/threads')).status).toBe(401);
});

it("moves a thread's joinedAt, so that devices fetch the thread again", async () => {
  const { joinedAt } = await room.getThread(room.member);

  await finishRestoreAndSignIn(room.member);

  expect((await room.getThread(room.member)).joinedAt > joinedAt).toBe(true);
});

it('keeps the messages', async () => {
  await room.sendMessage(room.teacher, { text: 'Before' });

  await finishRestoreAndSignIn(room.teacher);

  expect(await room.listTexts(room.teacher)).toEqual(['Before']);
});

it('keeps the read cursors', async () => {
  await room.markRead(room.member, await room.sendMessage(room.teacher));
  const { readCursors } = await room.getThread(room.teacher);

  await finishRestoreAndSignIn(room.teacher);

  expect((await room.getThread(room.teacher)).readCursors).toEqual(readCursors);
});

it('restarts an upload whose parts the backup lacks', async () => {
  const upload = new TestUpload(server, room.member, randomBytes(LIMITS.uploadChunkBytes + 1));
  await upload.sendChunk(0).expect(200);
  await server.storage.deleteParts(upload.key);

  await finishRestoreAndSignIn(room.member);

  expect((await upload.queryProgress()).body.receivedBytes).toBe(0);
});

it('lists a file that the storage lacks, and exits with status 1', async () => {
  await createFile(server, { ownerId: room.member.id });
  const { key } = await createFile(server, { ownerId: room.member.id });
  onTestFinished(async () => void (await server.database.delete(files).where(eq(files.key, key))));
  await server.storage.deleteObject(key);

  const { exitCode, stdout } = await runCli(['finish-restore']);

  expect(exitCode).toBe(1);
  expect(stdout).toMatch(RegExp(`^${key}\t.*\n$`));
});
