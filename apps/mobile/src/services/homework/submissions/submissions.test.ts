import { randomUUID } from 'node:crypto';

import { upsertMessages } from '@/database/messages/messageRepository';
import { saveAnnotationChange } from '@/database/reader/annotationRepository';
import { threads } from '@/database/schema/classroom';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { readPendingProgress } from '@/services/homework/homeworkProgress';
import {
  getContentFile,
  getSnapshotPath,
  readSnapshot,
} from '@/services/messages/attachments/attachmentFiles';
import { discardMessage, messageHandler } from '@/services/messages/messageHandler';
import {
  createHomeworkMessage,
  createMessage,
  createThread,
  getInstant,
} from '@test/classroomFixtures';
import { addTextNote, createAttachment } from '@test/fakeMessageServer';
import { createTestContext } from '@test/testAccount';

import { listSubmittableAttachments } from './homeworkAttachments';
import {
  findSubmissionStatus,
  listSubmissions,
  listSubmissionsToCorrect,
} from './submissionQueries';
import { returnSubmission, submitHomework } from './submissionSends';

const BOOK_PAGES = createAttachment({
  type: 'book',
  fileKey: null,
  firstPageIndex: 3,
  pageCount: 2,
});
const WORKSHEET = createAttachment();
const HOMEWORK = createHomeworkMessage(
  { dueDate: '2027-01-12' },
  { attachments: [BOOK_PAGES, WORKSHEET] },
);
const AFTER_DUE_DATE = '2027-01-14T12:00:00.000Z';

function createSubmission(second: number, { submittedAt = getInstant(second), ...fields } = {}) {
  const id = randomUUID();
  const submission = { id, homeworkId: HOMEWORK.id, homeworkTitle: 'Fractions', submittedAt };
  return createMessage({
    id,
    kind: 'submission',
    threadId: 'private',
    sentAt: getInstant(second),
    submission,
    ...fields,
  });
}

function createReturn(second: number, { submission }, attachments = []) {
  return createMessage({
    kind: 'return',
    threadId: 'private',
    sentAt: getInstant(second),
    submission,
    attachments,
  });
}

async function setUp(messages = []) {
  const context = {
    ...(await createTestContext()),
    annotationWriter: { flush: async () => true },
    librarySync: { ensureAnnotations: async () => undefined },
  };
  for (const data of [createThread(), createThread({ id: 'private', audienceType: 'student' })]) {
    await context.database.insert(threads).values({ id: data.id, data, isHomeworkStale: false });
  }
  await upsertMessages(context.database, [HOMEWORK, ...messages]);
  await context.adapters.files.write(getContentFile(context, WORKSHEET).path, 'pdf');
  return context;
}

function createNote(pageIndex: number, text: string) {
  return {
    id: randomUUID(),
    pageId: String(pageIndex),
    zIndex: 0,
    content: { kind: 'note', x: 0, y: 0, text },
  };
}

async function readQueuedNotes(context) {
  const [{ payload }] = await listQueueEntries(context.database, messageHandler);
  return (await readSnapshot(context, payload.attachments[0])).annotations.map(
    ({ content }) => content.text,
  );
}

async function submitWorksheet(messages = []) {
  const context = await setUp(messages);
  await addTextNote(context, WORKSHEET.id, 'Answer');
  await submitHomework(context, HOMEWORK, { received: [WORKSHEET], own: [] });
  const [entry] = await listQueueEntries(context.database, messageHandler);
  return { database: context.database, entry };
}

describe('submitHomework', () => {
  it('sends only the annotations of the linked book pages', async () => {
    const context = await setUp();
    const added = [2, 3, 4, 5].map((pageIndex) => createNote(pageIndex, `Index ${pageIndex}`));
    await saveAnnotationChange(context.database, BOOK_PAGES.itemId, { added, removed: [] });

    await submitHomework(context, HOMEWORK, { received: [BOOK_PAGES], own: [] });

    expect(await readQueuedNotes(context)).toEqual(['Index 3', 'Index 4']);
  });

  it("uploads the annotations but not the teacher's worksheet, to the private thread", async () => {
    const { entry } = await submitWorksheet();

    expect(entry).toMatchObject({
      partitionKey: 'private',
      files: [{ kind: 'annotationSnapshot' }],
    });
  });

  it.each([
    ['a worksheet', WORKSHEET],
    ['book pages', BOOK_PAGES],
  ])('rejects %s without annotations', async (_description, attachment) => {
    const submission = submitHomework(await setUp(), HOMEWORK, { received: [attachment], own: [] });

    await expect(submission).rejects.toThrow('You have not written on');
  });

  it('rejects a notebook without annotations', async () => {
    const notebook = createAttachment({ type: 'notebook', fileKey: null });

    const submission = submitHomework(await setUp(), HOMEWORK, { received: [], own: [notebook] });

    await expect(submission).rejects.toThrow('You have not written on');
  });

  it('marks the homework done', async () => {
    const { database } = await submitWorksheet();

    expect((await readPendingProgress(database))[HOMEWORK.id].done).toBe(true);
  });

  it('reopens the homework when the server rejects the submission', async () => {
    const { database, entry } = await submitWorksheet();

    await messageHandler.onFailed(database, entry.payload, { code: 'quota_exceeded', message: '' });

    expect((await readPendingProgress(database))[HOMEWORK.id].done).toBe(false);
  });

  it('keeps the homework done when an earlier submission was accepted', async () => {
    const { database, entry } = await submitWorksheet([createSubmission(2)]);

    await messageHandler.onFailed(database, entry.payload, { code: 'quota_exceeded', message: '' });

    expect((await readPendingProgress(database))[HOMEWORK.id].done).toBe(true);
  });

  it('reopens the homework when the student cancels the upload', async () => {
    const { database, entry } = await submitWorksheet();

    await discardMessage(database, entry.payload);

    expect(await listQueueEntries(database, messageHandler)).toEqual([]);
    expect((await readPendingProgress(database))[HOMEWORK.id].done).toBe(false);
  });
});

describe('listSubmittableAttachments', () => {
  const [first, second] = [createSubmission(2), createSubmission(4)];
  const earlierCopy = { ...WORKSHEET, id: randomUUID() };
  const laterCopy = { ...WORKSHEET, id: randomUUID() };

  async function listCorrectedCopies({ database }) {
    const options = await listSubmittableAttachments(database, HOMEWORK);
    return options.filter((option) => option.isCorrectedCopy).map((option) => option.attachment);
  }

  it.each([
    ['a return with only a comment', createReturn(5, second), [earlierCopy]],
    [
      'a second return of the same submission',
      createReturn(5, first, [laterCopy]),
      [laterCopy, earlierCopy],
    ],
  ])(
    'keeps a corrected copy with annotations after %s',
    async (_description, laterReturn, expected) => {
      const context = await setUp([
        first,
        createReturn(3, first, [earlierCopy]),
        second,
        laterReturn,
      ]);
      await addTextNote(context, earlierCopy.id, 'Second attempt');

      expect(await listCorrectedCopies(context)).toEqual(expected);
    },
  );

  it('omits an earlier corrected copy without annotations', async () => {
    const returns = [createReturn(3, first, [earlierCopy]), createReturn(5, second, [laterCopy])];

    expect(await listCorrectedCopies(await setUp([first, second, ...returns]))).toEqual([
      laterCopy,
    ]);
  });
});

describe('returnSubmission', () => {
  it("puts the corrections over the student's annotations", async () => {
    const submittedPages = { ...BOOK_PAGES, id: randomUUID(), snapshotKey: randomUUID() };
    const context = await setUp([createSubmission(2, { attachments: [submittedPages] })]);
    const snapshot = JSON.stringify({
      version: 1,
      annotations: [{ ...createNote(0, 'Answer'), pageIndex: 0 }],
    });
    await context.adapters.files.write(
      getSnapshotPath(context, submittedPages.snapshotKey),
      snapshot,
    );
    await addTextNote(context, submittedPages.id, 'Correction');
    await addTextNote(context, BOOK_PAGES.itemId, "The teacher's answer key");

    await returnSubmission(context, (await listSubmissions(context.database, HOMEWORK.id))[0], {
      text: '',
    });

    expect(await readQueuedNotes(context)).toEqual(['Answer', 'Correction']);
  });

  it("lists the corrections' images, and no key that only the submitted snapshot names", async () => {
    const submittedPages = { ...BOOK_PAGES, id: randomUUID(), snapshotKey: randomUUID() };
    const context = await setUp([createSubmission(2, { attachments: [submittedPages] })]);
    const [privateKey, unknownKey, correctionKey] = [randomUUID(), randomUUID(), randomUUID()];
    const createPicture = (fileKey: string) => ({
      ...createNote(0, ''),
      content: { kind: 'picture', x: 0, y: 0, width: 10, height: 10, fileKey },
    });
    const savePicture = (itemId: string, fileKey: string) =>
      saveAnnotationChange(context.database, itemId, {
        added: [createPicture(fileKey)],
        removed: [],
      });
    const annotations = [privateKey, unknownKey].map((key) => ({
      ...createPicture(key),
      pageIndex: 0,
    }));
    await context.adapters.files.write(
      getSnapshotPath(context, submittedPages.snapshotKey),
      JSON.stringify({ version: 2, annotations }),
    );
    await savePicture('private-notebook', privateKey);
    await savePicture(submittedPages.id, correctionKey);

    await returnSubmission(context, (await listSubmissions(context.database, HOMEWORK.id))[0], {
      text: '',
    });

    const [{ payload }] = await listQueueEntries(context.database, messageHandler);
    expect(payload.attachments[0].imageKeys).toEqual([correctionKey]);
  });

  it('removes the submission from the list to correct before the return is sent', async () => {
    const context = await setUp([createSubmission(2)]);

    await returnSubmission(context, (await listSubmissionsToCorrect(context.database))[0], {
      text: 'Good',
    });

    expect(await listSubmissionsToCorrect(context.database)).toEqual([]);
  });
});

describe('listSubmissionsToCorrect', () => {
  const [first, second] = [createSubmission(2), createSubmission(4)];

  it.each([
    ['a returned submission', [first, createReturn(3, first)], []],
    ['a resubmission', [first, second], [second.id]],
    ['a late return of the earlier version', [first, second, createReturn(5, first)], [second.id]],
    ['withdrawn homework', [first, { ...HOMEWORK, removed: true }], []],
  ])('handles %s', async (_description, messages, expectedIds) => {
    const { database } = await setUp(messages);

    expect((await listSubmissionsToCorrect(database)).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('findSubmissionStatus', () => {
  const [first, second] = [createSubmission(2), createSubmission(4)];

  it.each([
    [null, 'no submission', []],
    ['submitted', 'a submission', [first]],
    ['returned', 'a returned submission', [first, createReturn(3, first)]],
    ['submitted', 'a submission after a return', [first, createReturn(3, first), second]],
  ])('returns %s for %s', async (expectedStatus, _description, messages) => {
    const { database } = await setUp(messages);

    expect(await findSubmissionStatus(database, HOMEWORK.id)).toBe(expectedStatus);
  });

  it('returns pending for a queued submission', async () => {
    const { database } = await submitWorksheet();

    expect(await findSubmissionStatus(database, HOMEWORK.id)).toBe('pending');
  });
});

describe('isLate', () => {
  it.each([
    ['pressed after the due date', [{ submittedAt: AFTER_DUE_DATE }], true],
    ['pressed in time and received later', [{ sentAt: AFTER_DUE_DATE }], false],
    ['submitted again after the due date', [{}, { submittedAt: AFTER_DUE_DATE }], false],
  ])('for a submission %s', async (_description, attempts, expected) => {
    const { database } = await setUp(
      attempts.map((fields, index) => createSubmission(index + 2, fields)),
    );

    expect((await listSubmissions(database, HOMEWORK.id)).at(-1).isLate).toBe(expected);
  });
});
