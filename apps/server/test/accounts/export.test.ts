import { randomUUID } from 'node:crypto';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { libraryItems } from '../../src/database/schema/library.schema.js';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { createFile, type TestUser } from '../support/factories.js';
import { pushCollection } from '../support/sync-records.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

function requestExport(user: TestUser) {
  return server.createClient(user).get('/account/export').responseType('blob');
}

/** Returns each entry's text by its path. */
async function readExport(user: TestUser): Promise<Record<string, string>> {
  const zip = await JSZip.loadAsync((await requestExport(user).expect(200)).body);
  const entries = Object.values(zip.files).map(async (entry) => [
    entry.name,
    await entry.async('text'),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function readExportedJson(user: TestUser, path: string) {
  return JSON.parse((await readExport(user))[path]!);
}

it('contains the profile', async () => {
  expect(await readExportedJson(room.member, 'profile.json')).toMatchObject({
    email: room.member.email,
  });
});

it('contains the classes', async () => {
  expect(await readExportedJson(room.member, 'classes.json')).toMatchObject([{ name: 'Science' }]);
});

it('contains the sent messages', async () => {
  const { key: fileKey } = await createFile(server, { ownerId: room.member.id });
  await room.sendMessage(room.member, {
    text: 'My answer',
    attachments: [buildAttachment({ fileKey })],
  });

  const messages = await readExportedJson(room.member, 'messages.json');

  expect(messages).toMatchObject([{ text: 'My answer', attachments: [{ fileKey }] }]);
});

it('contains the homework progress', async () => {
  await room.requestProgress(room.member, await room.sendHomework());

  const progress = await readExportedJson(room.member, 'homework-progress.json');

  expect(progress).toMatchObject([{ title: 'The water cycle', done: true }]);
});

it('contains submissions', async () => {
  const { key: fileKey } = await createFile(server, { ownerId: room.member.id });
  await room.submitHomework(room.member, await room.sendHomework(), {
    attachments: [buildAttachment({ fileKey })],
  });

  const messages = await readExportedJson(room.member, 'messages.json');

  expect(messages).toMatchObject([{ attachments: [{ fileKey }] }]);
});

describe('returned submissions', () => {
  async function returnWorksheet() {
    const submission = await room.submitHomework(room.member, await room.sendHomework());
    const ownerId = room.teacher.id;
    const file = await createFile(server, { ownerId }, Buffer.from('Worksheet'));
    const snapshot = await createFile(
      server,
      { ownerId, kind: 'annotationSnapshot' },
      Buffer.from('Corrections'),
    );
    const attachments = [buildAttachment({ fileKey: file.key, snapshotKey: snapshot.key })];
    return (await room.requestReturn(submission, { text: 'Well done', attachments }).expect(201))
      .body;
  }

  it("is in the student's export with its comment", async () => {
    await returnWorksheet();

    const returns = await readExportedJson(room.member, 'returned-work.json');

    expect(returns).toMatchObject([{ homeworkTitle: 'The water cycle', text: 'Well done' }]);
  });

  it("is in the student's export with its files", async () => {
    await returnWorksheet();

    const contents = Object.values(await readExport(room.member));

    expect(contents).toEqual(expect.arrayContaining(['Worksheet', 'Corrections']));
  });

  it("is in the teacher's export as their own comment", async () => {
    await returnWorksheet();

    const messages = await readExportedJson(room.teacher, 'messages.json');

    expect(messages).toContainEqual(expect.objectContaining({ kind: 'return', text: 'Well done' }));
  });

  it("is not in a classmate's export", async () => {
    await returnWorksheet();

    const content = JSON.stringify(await readExport(room.classmate));

    expect(content).not.toMatch(/Well done|Worksheet|Corrections/);
  });

  it("is not in the student's export after its removal", async () => {
    const { id } = await returnWorksheet();
    await server.createClient(room.teacher).delete(`/messages/${id}`);

    const content = JSON.stringify(await readExport(room.member));

    expect(content).not.toMatch(/Well done|Worksheet|Corrections/);
  });
});

it('contains the synced library of its owner only', async () => {
  await pushCollection(server, room.member, 'Mine');
  await pushCollection(server, room.classmate, 'Theirs');

  const record = await readExportedJson(room.member, 'library.jsonl');

  expect(record).toMatchObject({
    type: 'collection',
    data: { name: 'Mine' },
  });
});

it('contains each file under a name that stays inside files/', async () => {
  const ownerId = room.member.id;
  const { key } = await createFile(server, { ownerId }, Buffer.from('PDF content'));
  await server.database
    .insert(libraryItems)
    .values({ id: randomUUID(), ownerId, fileKey: key, title: '../Città: 1' });

  const entries = await readExport(room.member);

  expect(entries[`files/_Città_ 1 ${key}.pdf`]).toBe('PDF content');
});

it.each(['teacher', 'member'] as const)(
  "gives the %s no secret and nobody else's data",
  async (actor) => {
    const file = await createFile(server, { ownerId: room.classmate.id });
    await room.sendMessage(room.classmate, {
      text: 'From Luca',
      attachments: [buildAttachment({ fileKey: file.key })],
    });

    const content = JSON.stringify(await readExport(room[actor]));

    const { id, email } = room.classmate;
    for (const text of [
      id,
      email,
      'Luca',
      file.key,
      'Reading support',
      'Hash',
      room[actor].authUserId,
    ]) {
      expect(content).not.toContain(text);
    }
  },
);

it('fails the download when a file cannot be read', async () => {
  const { key } = await createFile(server, { ownerId: room.member.id });
  await server.storage.deleteObject(key);

  await expect(requestExport(room.member)).rejects.toThrow(/aborted|socket hang up/i);
});

it('returns 429 after too many exports', async () => {
  for (let count = 0; count < LIMITS.exportMaxAttempts; count++) await requestExport(room.member);

  await requestExport(room.member).expect(429);
});

it('reports the limit before a download', async () => {
  for (let count = 0; count < LIMITS.exportMaxAttempts; count++) await requestExport(room.member);

  const response = await server.createClient(room.member).get('/account/export/availability');

  expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
});

it('does not count an availability check as an export', async () => {
  for (let count = 0; count < LIMITS.exportMaxAttempts; count++) {
    await server.createClient(room.member).get('/account/export/availability').expect(204);
  }

  await requestExport(room.member).expect(200);
});
