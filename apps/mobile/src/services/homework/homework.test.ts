import { waitFor } from '@testing-library/react-native';

import { upsertMessages } from '@/database/messages/messageRepository';
import { threads } from '@/database/schema/classroom';
import { enqueueSend } from '@/database/sync/sendQueueRepository';
import {
  createHomeworkMessage,
  createMessage,
  createThread,
  getInstant,
} from '@test/classroomFixtures';
import { createErrorResponse, installFakeServer } from '@test/fakeServer';
import { createTestAccount, createTestContext } from '@test/testAccount';

import { findAgendaEntry, listAgendaEntries } from './agendaEntries';
import {
  homeworkProgressHandler,
  readPendingProgress,
  setHomeworkDone,
  toggleHomeworkStep,
} from './homeworkProgress';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const STUDY_PLAN = { isStudyPlan: true, steps: ['Read', 'Draw'], stepIds: ['read', 'draw'] };

async function storeMessages({ database }, messages) {
  await database
    .insert(threads)
    .values({ id: 'thread-1', data: createThread(), isHomeworkStale: false });
  await upsertMessages(database, messages);
  return database;
}

async function readHomework(database, messageId) {
  return (await findAgendaEntry(database, messageId)).message.homework;
}

describe('listAgendaEntries', () => {
  it('orders homework by due date and messages by sent date, then by time', async () => {
    const database = await storeMessages(await createTestContext(), [
      createHomeworkMessage({ dueDate: '2027-01-20' }, { id: 'due-late', sentAt: getInstant(1) }),
      createHomeworkMessage(
        { dueDate: '2027-01-15' },
        { id: 'sent-second', sentAt: getInstant(3) },
      ),
      createHomeworkMessage({ dueDate: '2027-01-15' }, { id: 'sent-first', sentAt: getInstant(2) }),
      createMessage({ id: 'message', sentAt: getInstant(4) }),
    ]);

    const entries = await listAgendaEntries(database, JANUARY);

    expect(entries.map(({ message }) => message.id)).toEqual([
      'message',
      'sent-first',
      'sent-second',
      'due-late',
    ]);
  });

  it.each([
    ['homework due in another month', createHomeworkMessage({ dueDate: '2027-02-01' })],
    ['withdrawn homework', createHomeworkMessage({}, { removed: true })],
    ['a notice', createMessage({ kind: 'studentLeft' })],
  ])('leaves out %s', async (_description, message) => {
    const database = await storeMessages(await createTestContext(), [message]);

    expect(await listAgendaEntries(database, JANUARY)).toEqual([]);
  });
});

describe('homework progress', () => {
  it('keeps an edit that arrived before the response to a progress change', async () => {
    const message = createHomeworkMessage({ dueDate: '2027-01-20' });
    const database = await storeMessages(await createTestContext(), [message]);
    const progress = { messageId: message.id, done: true, completedStepIds: [] };
    const response = { ...message.homework, dueDate: '2027-01-12', doneBy: ['student-1'] };

    await homeworkProgressHandler.onSent(database, progress, response);

    expect(await readHomework(database, message.id)).toMatchObject({
      dueDate: '2027-01-20',
      doneBy: ['student-1'],
    });
  });

  it('keeps both of two simultaneous step changes', async () => {
    const message = createHomeworkMessage(STUDY_PLAN);
    const database = await storeMessages(await createTestContext(), [message]);

    await Promise.all(
      ['read', 'draw'].map((stepId) => toggleHomeworkStep(database, message.id, stepId)),
    );

    expect((await readHomework(database, message.id)).completedStepIds).toEqual(['read', 'draw']);
  });

  it('queues only the step that was changed', async () => {
    const message = createHomeworkMessage({ ...STUDY_PLAN, completedStepIds: ['read'] });
    const database = await storeMessages(await createTestContext(), [message]);

    await toggleHomeworkStep(database, message.id, 'draw');

    expect(await readPendingProgress(database)).toEqual({
      [message.id]: { messageId: message.id, addedStepIds: ['draw'], removedStepIds: [] },
    });
  });

  it("shows another device's step together with an unsent one", async () => {
    const message = createHomeworkMessage(STUDY_PLAN);
    const database = await storeMessages(await createTestContext(), [message]);
    await toggleHomeworkStep(database, message.id, 'draw');

    const homework = { ...message.homework, completedStepIds: ['read'] };
    await upsertMessages(database, [{ ...message, homework }]);

    expect(await readHomework(database, message.id)).toMatchObject({
      completedStepIds: ['read', 'draw'],
      doneBy: ['student-1'],
    });
  });

  it('merges a change into an entry that version 1.0.0 queued', async () => {
    const message = createHomeworkMessage(STUDY_PLAN);
    const database = await storeMessages(await createTestContext(), [message]);
    const id = `homework-progress:${message.id}`;
    const payload = { messageId: message.id, done: false, completedStepIds: ['read'] };
    await enqueueSend(database, homeworkProgressHandler, { id, partitionKey: id, payload });

    await toggleHomeworkStep(database, message.id, 'draw');

    expect(await readHomework(database, message.id)).toMatchObject({
      completedStepIds: ['read', 'draw'],
      doneBy: ['student-1'],
    });
  });

  it('marks the homework done with its last step', async () => {
    const message = createHomeworkMessage({ ...STUDY_PLAN, completedStepIds: ['read'] });
    const database = await storeMessages(await createTestContext(), [message]);

    await toggleHomeworkStep(database, message.id, 'draw');

    expect((await readHomework(database, message.id)).doneBy).toEqual(['student-1']);
  });

  it('clears only the toggled step of a study plan that was marked done', async () => {
    const message = createHomeworkMessage({ ...STUDY_PLAN, doneBy: ['student-1'] });
    const database = await storeMessages(await createTestContext(), [message]);

    await toggleHomeworkStep(database, message.id, 'draw');

    expect(await readHomework(database, message.id)).toMatchObject({
      completedStepIds: ['read'],
      doneBy: [],
    });
  });

  it('restores the completed steps when Mark as done is undone', async () => {
    const message = createHomeworkMessage({ ...STUDY_PLAN, completedStepIds: ['read'] });
    const database = await storeMessages(await createTestContext(), [message]);
    await setHomeworkDone(database, message.id, true);

    await setHomeworkDone(database, message.id, false);

    expect((await readHomework(database, message.id)).completedStepIds).toEqual(['read']);
  });

  it('keeps an unsent change when the server copy is stored again', async () => {
    const message = createHomeworkMessage();
    const database = await storeMessages(await createTestContext(), [message]);
    await setHomeworkDone(database, message.id, true);

    await upsertMessages(database, [message]);

    expect((await readHomework(database, message.id)).doneBy).toEqual(['student-1']);
  });

  it('reverts a change that the server rejects', async () => {
    const server = installFakeServer({
      'PATCH /homework/:id/done': () => createErrorResponse(404, 'not_found'),
    });
    const message = createHomeworkMessage();
    const database = await storeMessages(await createTestAccount(), [message]);

    await setHomeworkDone(database, message.id, true);

    await waitFor(async () => expect(await readPendingProgress(database)).toEqual({}));
    expect(server.requests.map(({ method }) => method)).toContain('PATCH');
    expect((await readHomework(database, message.id)).doneBy).toEqual([]);
  });
});
