import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { FileCleanupService } from '../../src/modules/files/file-cleanup.service.js';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { createFile } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

function requestSendAttachment(fields: object, sender = room.teacher) {
  return room.requestSend(sender, { text: '', attachments: [buildAttachment(fields)] });
}

async function createTeacherHandout() {
  const { key: fileKey } = await createFile(server, { ownerId: room.teacher.id });
  const handout = { id: randomUUID(), title: 'Diagram', fileKey };
  await server.createClient(room.teacher).post('/handouts').send(handout).expect(201);
  return handout;
}

async function deleteHandoutAndCollectGarbage({ id, fileKey }: { id: string; fileKey: string }) {
  await server.createClient(room.teacher).delete(`/handouts/${id}`).expect(204);
  await server.app.get(FileCleanupService).discardUpload(room.teacher.id, fileKey);
}

it('describes a handout from its file', async () => {
  const file = await createFile(server, { ownerId: room.teacher.id, extension: 'pdf' });

  const { body } = await requestSendAttachment({ fileKey: file.key, pageCount: 99 });

  expect(body.attachments).toMatchObject([
    { pageCount: 1, pageSizes: [{ width: 595, height: 842 }], sizeBytes: 10, extension: 'pdf' },
  ]);
});

it("describes a student's audio from its file", async () => {
  const audio = {
    kind: 'audio',
    pages: null,
    durationSec: 42,
    mimeType: 'audio/mp4',
    extension: 'm4a',
  } as const;
  const file = await createFile(server, { ownerId: room.member.id, ...audio });

  const { body } = await requestSendAttachment({ type: 'audio', fileKey: file.key }, room.member);

  expect(body.attachments).toMatchObject([{ durationSec: 42, mimeType: 'audio/mp4' }]);
});

it("sends a notebook's paper, page count and snapshot", async () => {
  const snapshot = await createFile(server, {
    ownerId: room.teacher.id,
    kind: 'annotationSnapshot',
  });
  const notebook = { type: 'notebook', paper: 'squared', pageCount: 10, snapshotKey: snapshot.key };

  const { body } = await requestSendAttachment(notebook);

  expect(body.attachments).toMatchObject([notebook]);
  await server.createClient(room.member).get(`/files/${snapshot.key}`).expect(200);
});

it('keeps the order of attachments', async () => {
  const titles = ['e', 'd', 'c', 'b', 'a'];
  const attachments = titles.map((title) => buildAttachment({ type: 'notebook', title }));

  const message = await room.sendMessage(room.teacher, { attachments });

  expect(message.attachments.map((attachment) => attachment.title)).toEqual(titles);
});

it("uses the file of the sender's item when fileKey is omitted", async () => {
  const handout = await createTeacherHandout();

  const { body } = await requestSendAttachment({ itemId: handout.id });

  expect(body.attachments).toMatchObject([{ fileKey: handout.fileKey }]);
});

it("rejects another user's item", async () => {
  const handout = await createTeacherHandout();

  expect((await requestSendAttachment({ itemId: handout.id }, room.member)).status).toBe(422);
});

it.each([
  ['fileKey', 'handout'],
  ['snapshotKey', 'annotationSnapshot'],
] as const)("returns file_missing for another user's %s", async (field, kind) => {
  const ownFile = await createFile(server, { ownerId: room.teacher.id });
  const { key } = await createFile(server, { ownerId: room.member.id, kind });

  const { body } = await requestSendAttachment({ fileKey: ownFile.key, [field]: key });

  expect(body).toMatchObject({ code: 'file_missing', details: { fileKeys: [key] } });
  expect(await room.listTexts(room.teacher)).toEqual([]);
});

it('rejects a file of another kind than the attachment', async () => {
  const file = await createFile(server, { ownerId: room.teacher.id, kind: 'handout' });

  expect((await requestSendAttachment({ type: 'video', fileKey: file.key })).status).toBe(422);
});

it("keeps the recipient's copy after the sender deletes the item", async () => {
  const handout = await createTeacherHandout();
  await requestSendAttachment({ fileKey: handout.fileKey }).expect(201);

  await deleteHandoutAndCollectGarbage(handout);

  expect((await server.createClient(room.member).get(`/files/${handout.fileKey}`)).status).toBe(
    200,
  );
});

it('lets the sender attach the file again after deleting the item', async () => {
  const handout = await createTeacherHandout();
  await requestSendAttachment({ fileKey: handout.fileKey }).expect(201);

  await deleteHandoutAndCollectGarbage(handout);

  expect((await requestSendAttachment({ fileKey: handout.fileKey })).status).toBe(201);
});

it('serves the file of a removed message to the teacher but not to classmates', async () => {
  const { key } = await createFile(server, { ownerId: room.member.id });
  const { body: message } = await requestSendAttachment({ fileKey: key }, room.member);

  await room.removeMessage(message);

  expect((await server.createClient(room.teacher).get(`/files/${key}`)).status).toBe(200);
  expect((await server.createClient(room.classmate).get(`/files/${key}`)).status).toBe(404);
});

it("hides a classmate's file from a student who joined after it was sent", async () => {
  const { key: fileKey } = await createFile(server, { ownerId: room.member.id });
  await room.sendMessage(room.member, { attachments: [buildAttachment({ fileKey })] });

  const student = await room.addStudent();

  expect((await server.createClient(student).get(`/files/${fileKey}`)).status).toBe(404);
});
