import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildHomework, getDateInDays, useTestClassroom } from '../support/classroom.js';
import type { TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

function requestHomework(overrides: object) {
  return room.requestSend(room.teacher, { homework: buildHomework(overrides) });
}

/** A study plan whose first step the group member has ticked. */
async function sendStartedStudyPlan() {
  const message = await room.sendHomework({ isStudyPlan: true, steps: ['Read', 'Draw'] });
  const [tickedStepId] = message.homework.stepIds;
  const progress = { done: false, completedStepIds: [tickedStepId] };
  await room.requestProgress(room.member, message, progress).expect(200);
  return { message, tickedStepId };
}

describe('due date', () => {
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('may be today in %s', async (timeZone) => {
    const response = await requestHomework({ timeZone, dueDate: getDateInDays(0, timeZone) });

    expect(response.status).toBe(201);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'may not be yesterday in %s',
    async (timeZone) => {
      const response = await requestHomework({ timeZone, dueDate: getDateInDays(-1, timeZone) });

      expect(response.body).toMatchObject({ statusCode: 422, code: 'due_date_past' });
    },
  );

  it.each([
    { createdDay: -7, dueDay: -6, expectedStatus: 201 },
    { createdDay: -2, dueDay: -3, expectedStatus: 422 },
    { createdDay: -8, dueDay: -1, expectedStatus: 422 },
    { createdDay: -30, dueDay: 1, expectedStatus: 201 },
    { createdDay: 5, dueDay: 0, expectedStatus: 201 },
  ])(
    'returns $expectedStatus when composed on day $createdDay and due on day $dueDay',
    async ({ createdDay, dueDay, expectedStatus }) => {
      const dates = { createdDate: getDateInDays(createdDay), dueDate: getDateInDays(dueDay) };

      expect((await requestHomework(dates)).status).toBe(expectedStatus);
    },
  );
});

describe('setting homework', () => {
  it.each([
    { dueDate: '2099-02-30' },
    { dueDate: '2099-01-01T00:00:00Z' },
    { timeZone: 'Mars/Olympus' },
    { title: '' },
    { steps: [1] },
    { steps: ['Read'], stepIds: [] },
  ])('returns 422 for %j', async (overrides) => {
    expect((await requestHomework(overrides)).status).toBe(422);
  });

  it('drops blank steps', async () => {
    const { homework } = await room.sendHomework({ steps: [' Read ', ' ', 'Draw'] });

    expect(homework.steps).toEqual(['Read', 'Draw']);
    expect(homework.stepIds).toHaveLength(2);
  });
});

describe('progress', () => {
  it('shows the teacher who has and has not done it', async () => {
    const message = await room.sendHomework();

    await room.requestProgress(room.member, message).expect(200);

    const { homework } = await room.getMessage(room.teacher, message);
    expect(homework?.doneBy).toEqual([room.member.id]);
    expect(homework?.assignedTo).toContain(room.classmate.id);
  });

  it('omits the progress of a student who was removed', async () => {
    const { message } = await sendStartedStudyPlan();
    await room.requestProgress(room.member, message).expect(200);

    await room.endMembership(room.teacher, room.member);

    const { homework } = await room.getMessage(room.teacher, message);
    expect(homework).toMatchObject({
      assignedTo: [room.classmate.id],
      doneBy: [],
      stepProgress: [],
    });
  });

  it('can be set back to not done', async () => {
    const message = await room.sendHomework();
    await room.requestProgress(room.member, message).expect(200);

    const { body } = await room.requestProgress(room.member, message, { done: false });

    expect(body.doneBy).toEqual([]);
  });

  it('keeps the ticks when completedStepIds is omitted', async () => {
    const { message, tickedStepId } = await sendStartedStudyPlan();

    const { body } = await room.requestProgress(room.member, message, { done: true });

    expect(body.completedStepIds).toEqual([tickedStepId]);
  });

  it("never gives a student a classmate's ID", async () => {
    const { message } = await sendStartedStudyPlan();
    await room.requestProgress(room.member, message).expect(200);

    const { text } = await room.requestProgress(room.classmate, message).expect(200);

    expect(text).not.toContain(room.member.id);
  });

  it('returns 404 for withdrawn homework', async () => {
    const message = await room.sendHomework();
    await room.removeMessage(message);

    expect((await room.requestProgress(room.member, message)).status).toBe(404);
  });

  it('returns 404 for a message without homework', async () => {
    const message = await room.sendMessage(room.teacher);

    expect((await room.requestProgress(room.member, message)).status).toBe(404);
  });
});

describe('step changes', () => {
  async function sendPlan() {
    const message = await room.sendHomework({ isStudyPlan: true, steps: ['Read', 'Draw', 'Sing'] });
    const changeProgress = async (request: object) =>
      (await room.requestProgress(room.member, message, request).expect(200)).body;
    const editSteps = async (steps: string[]) =>
      (await room.requestCorrection(message, { steps }).expect(200)).body.homework;
    return { stepIds: message.homework.stepIds, changeProgress, editSteps };
  }

  it("keeps another device's completed step", async () => {
    const { stepIds, changeProgress } = await sendPlan();
    await changeProgress({ addedStepIds: [stepIds[0]] });

    const homework = await changeProgress({ addedStepIds: [stepIds[1]] });

    expect(homework).toMatchObject({ completedStepIds: stepIds.slice(0, 2), doneBy: [] });
  });

  it('completes the homework when two devices complete every step between them', async () => {
    const { stepIds, changeProgress } = await sendPlan();
    await changeProgress({ addedStepIds: stepIds.slice(0, 2) });

    const homework = await changeProgress({ addedStepIds: [stepIds[2]] });

    expect(homework.doneBy).toEqual([room.member.id]);
  });

  it('reopens the homework when a step is cleared', async () => {
    const { stepIds, changeProgress } = await sendPlan();
    await changeProgress({ addedStepIds: stepIds });

    const homework = await changeProgress({ removedStepIds: [stepIds[0]] });

    expect(homework).toMatchObject({ completedStepIds: stepIds.slice(1), doneBy: [] });
  });

  it('reopens the homework when the teacher adds a step', async () => {
    const { stepIds, changeProgress, editSteps } = await sendPlan();
    await changeProgress({ done: true, completedStepIds: stepIds });

    expect((await editSteps(['Read', 'Draw', 'Sing', 'Count'])).doneBy).toEqual([]);
  });

  it('completes the homework when the teacher deletes the last open step', async () => {
    const { stepIds, changeProgress, editSteps } = await sendPlan();
    await changeProgress({ done: false, completedStepIds: stepIds.slice(0, 2) });

    expect((await editSteps(['Read', 'Draw'])).doneBy).toEqual([room.member.id]);
  });

  it('leaves the homework done when the teacher reorders the steps', async () => {
    const { changeProgress, editSteps } = await sendPlan();
    await changeProgress({ done: true });

    expect((await editSteps(['Sing', 'Draw', 'Read'])).doneBy).toEqual([room.member.id]);
  });
});

describe('correcting', () => {
  it('keeps a tick when its step is reworded and moved', async () => {
    const { message, tickedStepId } = await sendStartedStudyPlan();

    const steps = { steps: ['Listen', 'Read page 4'], stepIds: [randomUUID(), tickedStepId] };
    await room.requestCorrection(message, steps).expect(200);

    const { homework } = await room.getMessage(room.member, message);
    expect(homework).toMatchObject({ ...steps, completedStepIds: [tickedStepId] });
  });

  it('keeps the ID of an unchanged step when stepIds is omitted', async () => {
    const { message, tickedStepId } = await sendStartedStudyPlan();

    const { body } = await room.requestCorrection(message, { steps: ['Listen', 'Read'] });

    expect(body.homework.stepIds[1]).toBe(tickedStepId);
  });

  it('drops the tick of a deleted step', async () => {
    const { message } = await sendStartedStudyPlan();

    const { body } = await room.requestCorrection(message, { steps: ['Draw'] });

    expect(body.homework.stepProgress).toEqual([]);
  });

  it('rejects moving the due date into the past', async () => {
    const message = await room.sendHomework();

    const response = await room.requestCorrection(message, { dueDate: getDateInDays(-1) });

    expect(response.body.code).toBe('due_date_past');
  });

  it('accepts a new title for overdue homework', async () => {
    const message = await room.sendHomework();
    await room.moveDueDateToYesterday(message);

    const changes = { title: 'Rivers', dueDate: getDateInDays(-1) };

    expect((await room.requestCorrection(message, changes)).body.homework).toMatchObject(changes);
  });
});

describe('open homework', () => {
  async function listOpenIds(user: TestUser) {
    const { body } = await server.createClient(user).get('/homework').expect(200);
    return body.items.map((message: { id: string }) => message.id);
  }

  it('includes done homework until it is due', async () => {
    const message = await room.sendHomework();
    await room.requestProgress(room.member, message).expect(200);

    expect(await listOpenIds(room.member)).toEqual([message.id]);
  });

  it('includes past homework only where it is not done', async () => {
    const message = await room.sendHomework();
    await room.requestProgress(room.member, message).expect(200);
    await room.moveDueDateToYesterday(message);

    expect(await listOpenIds(room.member)).toEqual([]);
    expect(await listOpenIds(room.classmate)).toEqual([message.id]);
    expect(await listOpenIds(room.teacher)).toEqual([message.id]);
  });

  it('has nothing from an archived class', async () => {
    await room.sendHomework();
    await room.requestUpdate({ archived: true }).expect(200);

    expect(await listOpenIds(room.member)).toEqual([]);
  });

  it('continues after afterId', async () => {
    await Promise.all([room.sendHomework(), room.sendHomework()]);
    const [afterId, secondId] = await listOpenIds(room.member);

    const { body } = await server.createClient(room.member).get('/homework').query({ afterId });

    expect(body).toMatchObject({ items: [{ id: secondId }], hasMore: false });
  });
});
