import { describe, expect, it } from 'vitest';
import type { Message } from '../../src/modules/classroom/messages/dto/message.dto.js';
import { createBook, createLicensedBook } from '../support/catalog-factories.js';
import { buildAttachment, useTestClassroom } from '../support/classroom.js';
import { createFile, type TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

async function createHandoutAttachment(owner: TestUser) {
  return buildAttachment({ fileKey: (await createFile(server, { ownerId: owner.id })).key });
}

async function listAwaitingIds() {
  const { body } = await server.createClient(room.teacher).get('/homework').expect(200);
  return (body.items as Message[]).filter(({ submission }) => submission).map(({ id }) => id);
}

describe('submitHomework', () => {
  it('stores the submission in the private thread', async () => {
    const homework = await room.sendHomework();

    const submission = await room.submitHomework(room.member, homework);

    expect(submission).toMatchObject({
      kind: 'submission',
      ...room.getPrivateAudience(room.member),
      submission: { id: submission.id, homeworkId: homework.id, homeworkTitle: 'The water cycle' },
    });
  });

  it('marks the homework done', async () => {
    const homework = await room.sendHomework();

    await room.submitHomework(room.member, homework);

    const message = await room.getMessage(room.teacher, homework);
    expect(message.homework?.doneBy).toEqual([room.member.id]);
  });

  it('returns the stored submission for a retry after a withdrawal', async () => {
    const homework = await room.sendHomework();
    const submission = await room.submitHomework(room.member, homework);
    await room.removeMessage(homework);

    expect(await room.submitHomework(room.member, homework, { id: submission.id })).toEqual(
      submission,
    );
  });

  it('returns 404 for withdrawn homework', async () => {
    const homework = await room.sendHomework();
    await room.removeMessage(homework);

    expect((await room.requestSubmission(room.member, homework)).status).toBe(404);
  });

  it('returns 422 without attachments and leaves the homework open', async () => {
    const homework = await room.sendHomework();

    await room.requestSubmission(room.member, homework, { attachments: [] }).expect(422);

    expect((await room.getMessage(room.member, homework)).homework?.doneBy).toEqual([]);
  });

  it("clamps a submittedAt from before the homework to the homework's sentAt", async () => {
    const homework = await room.sendHomework();

    const { submission } = await room.submitHomework(room.member, homework, {
      submittedAt: '2001-01-01T00:00:00Z',
    });

    expect(submission?.submittedAt).toBe(homework.sentAt);
  });

  it("accepts the homework's own worksheet", async () => {
    const attachments = [await createHandoutAttachment(room.teacher)];
    const homework = await room.sendHomework({}, { attachments });

    const submission = await room.submitHomework(room.member, homework, { attachments });

    expect(submission.attachments).toMatchObject(attachments);
  });

  it("returns 422 for another of the teacher's files", async () => {
    const attachments = [await createHandoutAttachment(room.teacher)];

    const response = await room.requestSubmission(room.member, await room.sendHomework(), {
      attachments,
    });

    expect(response.body.code).toBe('file_missing');
  });

  it('does not count as an unread message', async () => {
    await room.submitHomework(room.member, await room.sendHomework());

    expect((await room.getThread(room.teacher, room.member.id)).unreadCount).toBe(0);
  });
});

describe('returnSubmission', () => {
  it("sends the student's file and the comment to the student", async () => {
    const attachments = [await createHandoutAttachment(room.member)];
    const submission = await room.submitHomework(room.member, await room.sendHomework(), {
      attachments,
    });

    const { body } = await room.requestReturn(submission, { attachments }).expect(201);

    expect(await room.getMessage(room.member, body)).toMatchObject({
      kind: 'return',
      text: 'Well done',
      attachments,
      submission: submission.submission,
    });
  });

  it("is the only route on which the teacher can attach the student's file", async () => {
    const attachments = [await createHandoutAttachment(room.member)];
    const homework = await room.sendHomework();
    await room.submitHomework(room.member, homework, { attachments });
    const otherSubmission = await room.submitHomework(room.classmate, homework);

    const responses = [
      await room.requestSend(room.teacher, { attachments }),
      await room.requestReturn(otherSubmission, { attachments }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['file_missing', 'file_missing']);
  });

  it('returns 404 for a message that is not a submission', async () => {
    expect((await room.requestReturn(await room.sendMessage(room.member))).status).toBe(404);
  });
});

describe('listing', () => {
  it("omits a classmate's submissions and returns", async () => {
    const homework = await room.sendHomework();
    await room.requestReturn(await room.submitHomework(room.member, homework)).expect(201);
    const ownSubmission = await room.submitHomework(room.classmate, homework);

    const { body } = await server
      .createClient(room.classmate)
      .get(`/homework/${homework.id}/submissions`);

    expect(body).toEqual([ownSubmission]);
  });

  it('lists only the latest submission as awaiting a return', async () => {
    const homework = await room.sendHomework();
    const first = await room.submitHomework(room.member, homework);
    const second = await room.submitHomework(room.member, homework);
    await room.requestReturn(first).expect(201);

    expect(await listAwaitingIds()).toEqual([second.id]);
  });

  it('stops listing a submission once it is returned', async () => {
    await room
      .requestReturn(await room.submitHomework(room.member, await room.sendHomework()))
      .expect(201);

    expect(await listAwaitingIds()).toEqual([]);
  });
});

describe('book pages', () => {
  function buildBookPages(itemId: string, firstPageIndex = 0) {
    return [buildAttachment({ type: 'book', itemId, firstPageIndex, pageCount: 1 })];
  }

  it('links pages without giving access to the book', async () => {
    const book = await createLicensedBook(server, room.teacher.id);

    const homework = await room.sendHomework({}, { attachments: buildBookPages(book.id) });

    expect(homework.attachments).toMatchObject([
      { itemId: book.id, firstPageIndex: 0, fileKey: null },
    ]);
    expect((await server.createClient(room.member).get(`/books/${book.id}`)).ok).toBe(false);
  });

  it('returns 422 for pages past the end of the book', async () => {
    const book = await createLicensedBook(server, room.teacher.id);

    const response = await room.requestSend(room.teacher, {
      attachments: buildBookPages(book.id, 9999),
    });

    expect(response.status).toBe(422);
  });

  it('returns 422 for a book that the sender has no licence for', async () => {
    const book = await createBook(server);

    const response = await room.requestSend(room.teacher, { attachments: buildBookPages(book.id) });

    expect(response.status).toBe(422);
  });
});
