import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { FileCleanupService } from '../../src/modules/files/file-cleanup.service.js';
import type { Message } from '../../src/modules/classroom/messages/dto/message.dto.js';
import { attachments, messages } from '../../src/database/schema/messages.schema.js';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { createFile, createUser } from '../support/factories.js';
import { pushNote } from '../support/sync-records.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

async function sendWorksheet(fields: object = {}) {
  const { key: fileKey } = await createFile(server, { ownerId: room.teacher.id });
  const request = { attachments: [buildAttachment({ fileKey })], ...fields };
  const message = await room.sendHomework({}, request);
  return { message, fileKey, attachmentId: message.attachments[0]!.id };
}

async function getFileStatus(fileKey: string, user = room.member) {
  return (await server.createClient(user).get(`/files/${fileKey}`)).status;
}

async function lookUpMessages(request: object, user = room.member) {
  const body = { messageIds: [], attachmentIds: [], ...request };
  return (await server.createClient(user).post('/message-lookups').send(body).expect(200)).body;
}

describe('the file of a former member', () => {
  it('is readable when they annotated it', async () => {
    const { fileKey, attachmentId } = await sendWorksheet();
    await pushNote(server, room.member, attachmentId);

    await room.endMembership(room.teacher, room.member);

    expect(await getFileStatus(fileKey)).toBe(200);
  });

  it('is readable after removal from a group', async () => {
    const { fileKey, attachmentId } = await sendWorksheet(room.groupAudience);
    await pushNote(server, room.member, attachmentId);

    await room.requestGroupUpdate({ studentIds: [room.classmate.id] }).expect(200);

    expect(await getFileStatus(fileKey)).toBe(200);
  });

  it('returns 404 once its message is removed', async () => {
    const { message, fileKey, attachmentId } = await sendWorksheet();
    await pushNote(server, room.member, attachmentId);
    await room.endMembership(room.teacher, room.member);

    await room.removeMessage(message);

    expect(await getFileStatus(fileKey)).toBe(404);
  });

  it('returns 404 when it was sent after they left', async () => {
    await room.endMembership(room.teacher, room.member);
    const { fileKey, attachmentId } = await sendWorksheet();

    await pushNote(server, room.member, attachmentId);

    expect(await getFileStatus(fileKey)).toBe(404);
  });
});

describe("a classmate's attachment from before a student joined", () => {
  async function joinAfterAttachment() {
    const { key: fileKey } = await createFile(server, { ownerId: room.member.id });
    const request = { attachments: [buildAttachment({ fileKey })] };
    const message = await room.sendMessage(room.member, request);
    return { fileKey, attachmentId: message.attachments[0]!.id, student: await room.addStudent() };
  }

  it('is omitted from their lookup', async () => {
    const { attachmentId, student } = await joinAfterAttachment();

    expect(await lookUpMessages({ attachmentIds: [attachmentId] }, student)).toEqual([]);
  });

  it('returns 404 after they store an annotation under its ID', async () => {
    const { fileKey, attachmentId, student } = await joinAfterAttachment();

    await pushNote(server, student, attachmentId);

    expect(await getFileStatus(fileKey, student)).toBe(404);
  });
});

it('keeps annotated homework readable for a student who joined late and then left', async () => {
  const { fileKey, attachmentId } = await sendWorksheet();
  const student = await room.addStudent();
  await pushNote(server, student, attachmentId);

  await room.endMembership(room.teacher, student);

  expect(await getFileStatus(fileKey, student)).toBe(200);
});

describe('a worksheet inside a submission', () => {
  async function withdrawSubmittedWorksheet() {
    const { message, fileKey } = await sendWorksheet();
    const attachments = [buildAttachment({ fileKey })];
    const submission = await room.submitHomework(room.member, message, { attachments });
    await room.removeMessage(message);
    return { submission, fileKey };
  }

  it('is withdrawn from the student with its homework', async () => {
    const { submission, fileKey } = await withdrawSubmittedWorksheet();

    expect((await room.getMessage(room.member, submission)).attachments[0]!.fileKey).toBeNull();
    expect(await getFileStatus(fileKey)).toBe(404);
  });

  it("reaches the student's catch-up when it is withdrawn", async () => {
    const { submission } = await withdrawSubmittedWorksheet();
    const path = `/threads/${submission.threadId}/messages`;

    const { body } = await server
      .createClient(room.member)
      .get(path)
      .query({ since: submission.changedAt });

    expect(body.items).toMatchObject([{ id: submission.id, attachments: [{ fileKey: null }] }]);
  });

  it("leaves the student's own file in the submission", async () => {
    const { message } = await sendWorksheet();
    const { key: fileKey } = await createFile(server, { ownerId: room.member.id });
    const attachments = [buildAttachment({ fileKey })];
    const submission = await room.submitHomework(room.member, message, { attachments });

    await room.removeMessage(message);

    expect((await room.getMessage(room.member, submission)).attachments).toMatchObject([
      { fileKey },
    ]);
  });

  it('stays for the teacher', async () => {
    const { submission, fileKey } = await withdrawSubmittedWorksheet();

    expect((await room.getMessage(room.teacher, submission)).attachments).toMatchObject([
      { fileKey },
    ]);
  });
});

describe('POST /message-lookups', () => {
  it('reports current access to a member', async () => {
    const { message } = await sendWorksheet();

    expect(await lookUpMessages({ messageIds: [message.id] })).toMatchObject([
      { id: message.id, access: 'current', attachments: [] },
    ]);
  });

  it("marks the teacher's message", async () => {
    const { message } = await sendWorksheet();

    expect(await lookUpMessages({ messageIds: [message.id] })).toMatchObject([
      { isFromTeacher: true },
    ]);
  });

  it('describes an attachment to a former member', async () => {
    const { message, attachmentId } = await sendWorksheet();
    await room.endMembership(room.teacher, room.member);

    expect(await lookUpMessages({ attachmentIds: [attachmentId] })).toMatchObject([
      { id: message.id, access: 'closed', attachments: message.attachments },
    ]);
  });

  it('reports a removal to a former member, without file keys', async () => {
    const { message, attachmentId } = await sendWorksheet();
    await room.removeMessage(message);
    await room.endMembership(room.teacher, room.member);

    expect(await lookUpMessages({ attachmentIds: [attachmentId] })).toMatchObject([
      { access: 'removed', attachments: [{ id: attachmentId, fileKey: null, pageCount: 1 }] },
    ]);
  });

  it('omits a message that does not exist', async () => {
    expect(await lookUpMessages({ messageIds: [randomUUID()] })).toEqual([]);
  });

  it('omits a message of a thread that the caller was never in', async () => {
    const { message, attachmentId } = await sendWorksheet(room.groupAudience);
    const request = { messageIds: [message.id], attachmentIds: [attachmentId] };

    expect(await lookUpMessages(request, room.classmate)).toEqual([]);
  });
});

describe('POST /attachment-backups', () => {
  it('keeps the upload from garbage collection', async () => {
    const { key: fileKey } = await createFile(server, {
      ownerId: room.member.id,
      expiresAt: new Date(0),
    });

    await server
      .createClient(room.member)
      .post('/attachment-backups')
      .send({ fileKey })
      .expect(204);
    await server.app.get(FileCleanupService).deleteExpiredFiles();

    expect(await getFileStatus(fileKey)).toBe(200);
  });

  it("returns 422 for another user's file", async () => {
    const { key: fileKey } = await createFile(server, { ownerId: (await createUser(server)).id });

    await server
      .createClient(room.member)
      .post('/attachment-backups')
      .send({ fileKey })
      .expect(422);
  });
});

it('gives a message that is sent again after a restore the same attachment IDs', async () => {
  const notebook = buildAttachment({ type: 'notebook', paper: 'ruled', pageCount: 1 });
  const request = { id: randomUUID(), attachments: [notebook, notebook] };
  const listIds = (message: Message) => message.attachments.map(({ id }) => id);
  const original = await room.sendMessage(room.teacher, request);
  await server.database.delete(attachments).where(eq(attachments.messageId, request.id));
  await server.database.delete(messages).where(eq(messages.id, request.id));

  const resent = await room.sendMessage(room.teacher, request);

  expect(listIds(resent)).toEqual(listIds(original));
});

it("sends a notebook's page height as its one page size", async () => {
  const notebook = { type: 'notebook', paper: 'ruled', pageCount: 300, pageHeight: 1200 };

  const message = await room.sendMessage(room.member, { attachments: [buildAttachment(notebook)] });

  expect(message.attachments).toMatchObject([{ pageSizes: [{ width: 595, height: 1200 }] }]);
});
