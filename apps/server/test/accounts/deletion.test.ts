import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { SyncService } from '../../src/modules/sync/sync.service.js';
import { PASSWORD, requestSignIn, setPassword } from '../support/accounts.js';
import { createLicensedBook } from '../support/catalog-factories.js';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { createFile, type TestUser } from '../support/factories.js';
import { pushCollection } from '../support/sync-records.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();
const room = useTestClassroom(server);

async function deleteAccount(user: TestUser, currentPassword = PASSWORD, expectedStatus = 204) {
  await setPassword(server, user);
  await server
    .createClient(user)
    .post('/account/deletion')
    .send({ currentPassword })
    .expect(expectedStatus);
}

async function sendFile(sender: TestUser, fields: object = {}) {
  const { key } = await createFile(server, { ownerId: sender.id });
  await room.sendMessage(sender, { attachments: [buildAttachment({ fileKey: key })], ...fields });
  return key;
}

/** Searches every row of every table, so a table that deletion overlooks is reported. */
async function findTablesContaining(text: string) {
  const tables = await server.database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by name`,
  );
  const names = [];
  for (const { name } of tables.rows) {
    const { rowCount } = await server.database.execute(
      sql`select from ${sql.identifier(name)} record where strpos(record::text, ${text}) > 0`,
    );
    if (rowCount) names.push(name);
  }
  return names;
}

it('deletes nothing after a wrong password', async () => {
  await deleteAccount(room.member, 'wrong', 403);

  await server.createClient(room.member).get('/auth/me').expect(200);
});

it('revokes the sessions', async () => {
  await deleteAccount(room.member);

  await server.createClient(room.member).get('/auth/me').expect(401);
});

it('revokes the password', async () => {
  await deleteAccount(room.member);

  await requestSignIn(server, room.member.email).expect(401);
});

describe('GET /account/deletion/:profileId', () => {
  const requestStatus = (profileId: string) =>
    server.createClient().get(`/account/deletion/${profileId}`);

  it('reports a deleted account without a token', async () => {
    await deleteAccount(room.member);

    await requestStatus(room.member.id).expect(200, { isDeleted: true });
  });

  it('does not report an existing account', async () => {
    await requestStatus(room.member.id).expect(200, { isDeleted: false });
  });

  it('does not report a profile that a restored database lacks', async () => {
    await requestStatus(randomUUID()).expect(200, { isDeleted: false });
  });
});

it('frees the email for a new account', async () => {
  await deleteAccount(room.member);

  const fields = {
    email: room.member.email,
    password: PASSWORD,
    displayName: 'Sofia',
    role: 'student',
  };
  await server.createClient().post('/auth/signup').send(fields).expect(201);
});

it('stores nothing from a push that was authenticated before the deletion', async () => {
  await deleteAccount(room.member);

  const request = { deviceId: 'tablet', knownVersion: 0, changes: [] };
  const push = server.app.get(SyncService).pushChanges(room.member.id, request);

  await expect(push).rejects.toMatchObject({ body: { statusCode: 401 } });
  expect(await findTablesContaining(room.member.id)).not.toContain('sync_accounts');
});

describe('a student', () => {
  it('leaves no name, email or text in any table', async () => {
    const student = await room.addStudent('Zuleika');
    await room.sendMessage(student, { text: 'My secret' });

    await deleteAccount(student);

    for (const text of ['Zuleika', student.email, 'My secret']) {
      expect(await findTablesContaining(text)).toEqual([]);
    }
  });

  it('leaves their ID only in expiring counters and anonymous rows', async () => {
    await createLicensedBook(server, room.member.id);
    await room.requestProgress(room.member, await room.sendHomework()).expect(200);
    await sendFile(room.member);
    await pushCollection(server, room.member, 'Term');
    await room.setMuted(room.member, true);

    await deleteAccount(room.member);

    expect(await findTablesContaining(room.member.id)).toEqual([
      'attempt_counters',
      'messages',
      'profiles',
      'threads',
    ]);
  });

  it('has their attached files deleted from storage', async () => {
    const key = await sendFile(room.member, room.getPrivateAudience(room.member));

    await deleteAccount(room.member);

    await expect(server.storage.readObject(key)).rejects.toThrow('ENOENT');
  });

  it.each(['teacher', 'classmate'] as const)(
    "has each message removed by the %s's catch-up",
    async (viewer) => {
      await room.sendMessage(room.member);
      const { updatedAt } = await room.sendMessage(room.member);

      await deleteAccount(room.member);

      const firstPage = await room.getPage(room[viewer], { since: updatedAt, limit: 1 });
      const secondPage = await room.getPage(room[viewer], { since: firstPage.items[0]!.changedAt });
      const tombstone = { removed: true, text: '', senderName: 'Former student' };
      expect([...firstPage.items, ...secondPage.items]).toMatchObject([tombstone, tombstone]);
      expect((await room.getThread(room[viewer])).updatedAt).toEqual(
        secondPage.items[0]!.changedAt,
      );
    },
  );

  it('disappears from the roster and the group', async () => {
    await deleteAccount(room.member);

    expect(await room.getClass(room.teacher)).toMatchObject({
      students: [{ id: room.classmate.id }],
      removedStudents: [],
      groups: [{ studentIds: [] }],
    });
  });

  it('is announced to connected classmates', async () => {
    const { drainFrames } = await openSocket(server, room.classmate);
    await drainFrames();

    await deleteAccount(room.member);

    expect(await drainFrames()).toEqual([{ event: 'class.updated', data: { classId: room.id } }]);
  });
});

describe('a teacher', () => {
  it('has their classes archived', async () => {
    await deleteAccount(room.teacher);

    expect(await room.getClass(room.member)).toMatchObject({
      archived: true,
      teacherName: 'Former teacher',
    });
  });

  it('leaves students the messages and files that they received', async () => {
    const key = await sendFile(room.teacher, { text: 'Read this' });

    await deleteAccount(room.teacher);

    expect(await room.listTexts(room.member)).toEqual(['Read this']);
    await server.createClient(room.member).get(`/files/${key}`).expect(200);
  });

  it('has unsent files deleted from storage', async () => {
    const { key } = await createFile(server, { ownerId: room.teacher.id });

    await deleteAccount(room.teacher);

    await expect(server.storage.readObject(key)).rejects.toThrow('ENOENT');
  });

  it('has the title of withdrawn homework erased', async () => {
    await room.removeMessage(await room.sendHomework({ title: 'Misdirected' }));

    await deleteAccount(room.teacher);

    expect(await findTablesContaining('Misdirected')).toEqual([]);
  });

  it('has focus notes erased', async () => {
    await room.requestGroupUpdate({ focusNote: 'Confidential' }).expect(200);

    await deleteAccount(room.teacher);

    expect(await findTablesContaining('Confidential')).toEqual([]);
  });

  it('has withdrawn messages erased', async () => {
    await room.removeMessage(await room.sendMessage(room.teacher, { text: 'Retracted' }));

    await deleteAccount(room.teacher);

    expect(await findTablesContaining('Retracted')).toEqual([]);
  });
});

it("erases the returned copy of a deleted student's submission", async () => {
  const { key } = await createFile(server, { ownerId: room.member.id });
  const attachments = [buildAttachment({ fileKey: key })];
  const submission = await room.submitHomework(room.member, await room.sendHomework(), {
    attachments,
  });
  await room.requestReturn(submission, { attachments }).expect(201);

  await deleteAccount(room.member);

  expect(await findTablesContaining(key)).not.toContain('attachments');
});

it("deletes the teacher's snapshot of a deleted student's returned submission", async () => {
  const { key: fileKey } = await createFile(server, { ownerId: room.member.id });
  const submission = await room.submitHomework(room.member, await room.sendHomework(), {
    attachments: [buildAttachment({ fileKey })],
  });
  const { key: snapshotKey } = await createFile(server, {
    ownerId: room.teacher.id,
    kind: 'annotationSnapshot',
  });
  const attachments = [buildAttachment({ fileKey, snapshotKey })];
  await room.requestReturn(submission, { attachments }).expect(201);

  await deleteAccount(room.member);

  await expect(server.storage.readObject(snapshotKey)).rejects.toThrow('ENOENT');
});
