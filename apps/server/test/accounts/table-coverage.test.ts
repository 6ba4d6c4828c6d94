import { randomUUID } from 'node:crypto';
import { difference, union } from 'es-toolkit';
import JSZip from 'jszip';
import { beforeAll, describe, expect, it } from 'vitest';
import { bookCodes } from '../../src/database/schema/catalog.schema.js';
import { fileTexts } from '../../src/database/schema/files.schema.js';
import { issueResetCode, PASSWORD, requestSignIn, setPassword } from '../support/accounts.js';
import { createLicensedBook } from '../support/catalog-factories.js';
import { buildAttachment, TestClassroom } from '../support/classroom.js';
import { createFile, type TestUser } from '../support/factories.js';
import { pushCollection } from '../support/sync-records.js';
import { useTestServer } from '../support/test-server.js';
import { listTables, listTablesOfUser } from '../support/user-tables.js';

// A new table fails these tests until `createUsedClassroom` fills it and the lists account for it.

const IMPERSONAL_TABLES = [
  'attempt_counters', // Expire within a day.
  'catalog_books',
  'catalog_extras',
  'catalog_pages',
  'teacher_code',
];

/** A text that is in the student's or the teacher's archive only if the table is exported. */
const EXPORTED_TEXTS = {
  attachment_images: 'files/image',
  attachments: 'Attached diagram',
  book_codes: 'REDEEMED',
  book_licences: 'Test book',
  classes: '2026/27',
  files: 'files/Uploaded handout',
  groups: 'Explorers',
  homework: 'A study step',
  homework_progress: '"done": true',
  library_items: 'Uploaded handout',
  messages: 'A sent message',
  muted_students: 'mutedInClassId',
  profiles: '"displayName": "Sofia"',
  sessions: 'A school tablet',
  submission_messages: '"answeredHomeworkTitle": "The water cycle"',
  sync_records: 'A collection',
};

const UNEXPORTED_TABLES = [
  // Hashes of secrets.
  'known_devices',
  'sign_in_codes',
  // Derived from a file.
  'file_texts',
  // Counters and cursors of the sync protocol.
  'sync_accounts',
  'sync_devices',
  // Links that select the exported classes, groups and messages.
  'class_teachers',
  'memberships',
  'thread_members',
  'threads',
];

/** The anonymous profile, a code that must stay used, and the tombstones of messages. */
const RETAINED_STUDENT_TABLES = ['book_codes', 'messages', 'profiles', 'submission_messages'];

/** Also the archived classes, with what the students received and did in them. */
const RETAINED_TEACHER_TABLES = [
  ...RETAINED_STUDENT_TABLES,
  ...['classes', 'class_teachers', 'groups', 'memberships', 'muted_students'],
  ...[
    'threads',
    'thread_members',
    'attachments',
    'attachment_images',
    'homework',
    'homework_progress',
  ],
];

const server = useTestServer();

async function fillAccount(user: TestUser) {
  await setPassword(server, user);
  const device = { deviceName: 'A school tablet', deviceKey: randomUUID() };
  await requestSignIn(server, user.email, device).expect(200);
  await issueResetCode(server, user);
  const { id: catalogBookId } = await createLicensedBook(server, user.id);
  const code = `REDEEMED${user.id}`;
  await server.database.insert(bookCodes).values({ code, catalogBookId, redeemedBy: user.id });
  const { key: fileKey } = await createFile(server, { ownerId: user.id });
  await server.database.insert(fileTexts).values({ fileKey, pages: [] });
  const handout = { id: randomUUID(), title: 'Uploaded handout', fileKey };
  await server.createClient(user).post('/handouts').send(handout).expect(201);
  await pushCollection(server, user, 'A collection');
}

async function createUsedClassroom() {
  const room = new TestClassroom(server);
  await room.setUp();
  const { teacher, member: student } = room;
  await fillAccount(teacher);
  await fillAccount(student);
  const { key: fileKey } = await createFile(server, { ownerId: student.id });
  const { key: imageKey } = await createFile(server, { ownerId: student.id, kind: 'image' });
  const attachments = [
    buildAttachment({ fileKey, title: 'Attached diagram', imageKeys: [imageKey] }),
  ];
  await room.sendMessage(student, { text: 'A sent message', attachments });
  await room.sendHomework({ isStudyPlan: true, steps: ['A study step'] });
  const homework = await room.sendHomework();
  await room.requestProgress(student, homework).expect(200);
  await room.requestReturn(await room.submitHomework(student, homework)).expect(201);
  await room.setMuted(student, true);
  return { teacher, student };
}

async function readExportText(user: TestUser) {
  const request = server.createClient(user).get('/account/export').responseType('blob');
  const zip = await JSZip.loadAsync((await request.expect(200)).body);
  return (await Promise.all(Object.values(zip.files).map((entry) => entry.async('text')))).join();
}

async function listPersonalTables() {
  return difference(await listTables(server), IMPERSONAL_TABLES);
}

it('fills every table that can hold personal data', async () => {
  const { teacher, student } = await createUsedClassroom();

  const filledTables = union(
    await listTablesOfUser(server, teacher.id),
    await listTablesOfUser(server, student.id),
  );

  expect(filledTables.sort()).toEqual((await listPersonalTables()).sort());
});

describe('the export', () => {
  let exportText: string;

  beforeAll(async () => {
    const { teacher, student } = await createUsedClassroom();
    exportText = (await readExportText(student)) + (await readExportText(teacher));
  });

  it('accounts for every personal table', async () => {
    const listedTables = [...Object.keys(EXPORTED_TEXTS), ...UNEXPORTED_TABLES];

    expect(listedTables.sort()).toEqual((await listPersonalTables()).sort());
  });

  it.each(Object.entries(EXPORTED_TEXTS))('has the rows of %s', (_table, expectedText) => {
    expect(exportText).toContain(expectedText);
  });
});

it.each([
  ['student', RETAINED_STUDENT_TABLES],
  ['teacher', RETAINED_TEACHER_TABLES],
] as const)(
  "deletes a %s's rows from every table but the retained ones",
  async (role, retainedTables) => {
    const user = (await createUsedClassroom())[role];

    const client = server.createClient(user);
    await client.post('/account/deletion').send({ currentPassword: PASSWORD }).expect(204);

    expect(difference(await listTablesOfUser(server, user.id), retainedTables)).toEqual([]);
  },
);
