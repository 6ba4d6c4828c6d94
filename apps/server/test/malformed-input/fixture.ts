import { randomUUID } from 'node:crypto';
import { once } from 'es-toolkit';
import { hashPassword } from '../../src/modules/auth/passwords.js';
import { FilesRepository } from '../../src/modules/files/files.repository.js';
import { PASSWORD } from '../support/accounts.js';
import { createLicensedBook } from '../support/catalog-factories.js';
import { TestClassroom } from '../support/classroom.js';
import { createFile, createUser, type TestUser } from '../support/factories.js';
import type { TestServer } from '../support/test-server.js';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

const getPasswordHash = once(() => hashPassword(PASSWORD));

export async function createAccount(server: TestServer) {
  return createUser(server, { passwordHash: await getPasswordHash() });
}

export async function createItemBody(
  server: TestServer,
  owner: TestUser,
  kind: 'handout' | 'audio',
) {
  const mediaFields = { mimeType: 'audio/wav', extension: 'wav', pages: null };
  const file = await createFile(server, {
    ownerId: owner.id,
    kind,
    ...(kind === 'audio' && mediaFields),
  });
  return { id: randomUUID(), title: 'Clouds', fileKey: file.key };
}

async function createAttachment(server: TestServer, owner: TestUser, bookId: string) {
  const ownerId = owner.id;
  const { key: fileKey } = await createFile(server, { ownerId });
  const { key: imageKey } = await createFile(server, { ownerId, kind: 'image' });
  const { key: snapshotKey } = await createFile(server, { ownerId, kind: 'annotationSnapshot' });
  await server.app.get(FilesRepository).insertText(fileKey, { language: null, pages: [] });
  // With these fields, `type` can change to each of the other types of document.
  const pageFields = { paper: 'ruled', pageCount: 1, firstPageIndex: 0, pageHeight: 842 };
  return {
    type: 'notebook',
    itemId: bookId,
    title: 'Notes',
    fileKey,
    snapshotKey,
    imageKeys: [imageKey],
    ...pageFields,
  };
}

/** The existing resources that the valid requests refer to. */
export async function createFixture(server: TestServer) {
  const room = new TestClassroom(server);
  await room.setUp();
  const { teacher, member: student } = room;
  const book = await createLicensedBook(server, teacher.id);
  const homework = await room.sendHomework({ isStudyPlan: true, steps: ['Read'] });
  const handout = await createItemBody(server, teacher, 'handout');
  const media = await createItemBody(server, teacher, 'audio');
  await server.createClient(teacher).post('/handouts').send(handout).expect(201);
  await server.createClient(teacher).post('/media').send(media).expect(201);
  return {
    server,
    room,
    teacher,
    student,
    book,
    homework,
    handout,
    media,
    game: await createFile(server, { catalogBookId: book.id, kind: 'gamePackage' }),
    submission: await room.submitHomework(student, homework),
    teacherAttachment: await createAttachment(server, teacher, book.id),
    studentAttachment: await createAttachment(server, student, book.id),
  };
}
