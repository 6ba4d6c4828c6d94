import { expect, it } from 'vitest';
import { getDateInDays, useTestClassroom } from '../support/classroom.js';
import type { TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

/** A client that follows the catch-up protocol for the class thread, one message a page. */
async function createSyncedClient(user: TestUser) {
  let cursor = (await room.getThread(user)).updatedAt;
  return async function fetchChanges() {
    const changes = [];
    let hasMore = (await room.getThread(user)).updatedAt > cursor;
    while (hasMore) {
      const page = await room.getPage(user, { since: cursor, limit: 1 });
      changes.push(...page.items);
      cursor = page.items.at(-1)?.changedAt ?? cursor;
      hasMore = page.hasMore;
    }
    return changes;
  };
}

it('returns the messages after a sentAt, exclusive', async () => {
  const first = await room.sendMessage(room.teacher, { text: 'first' });
  await room.sendMessage(room.teacher, { text: 'second' });

  expect(await room.listTexts(room.member, { since: first.sentAt })).toEqual(['second']);
});

it('leaves no gap when catch-up runs during concurrent sends', async () => {
  const fetchChanges = await createSyncedClient(room.member);
  const received = [];
  let isSending = true;

  const sends = Promise.all(Array.from({ length: 40 }, () => room.sendMessage(room.teacher)));
  void sends.finally(() => (isSending = false));
  while (isSending) received.push(...(await fetchChanges()));
  received.push(...(await fetchChanges()));

  const sentIds = (await sends).map((message) => message.id);
  expect(received.map((message) => message.id).toSorted()).toEqual(sentIds.toSorted());
});

it('delivers a correction made while the student was offline', async () => {
  const message = await room.sendHomework();
  const fetchChanges = await createSyncedClient(room.member);

  await room.requestCorrection(message, { dueDate: getDateInDays(3) }).expect(200);

  expect(await fetchChanges()).toMatchObject([{ homework: { dueDate: getDateInDays(3) } }]);
});

it('delivers a removal as a tombstone', async () => {
  const message = await room.sendMessage(room.classmate);
  const fetchChanges = await createSyncedClient(room.member);

  await room.removeMessage(message);

  expect(await fetchChanges()).toMatchObject([{ id: message.id, removed: true, text: '' }]);
});

it.each(['teacher', 'member'] as const)("delivers a student's progress to the %s", async (role) => {
  const message = await room.sendHomework();
  const fetchChanges = await createSyncedClient(room[role]);

  await room.requestProgress(room.member, message).expect(200);

  expect(await fetchChanges()).toMatchObject([
    { updatedAt: message.sentAt, homework: { doneBy: [room.member.id] } },
  ]);
});

it("changes nothing that a classmate can fetch on a student's progress or reading", async () => {
  const message = await room.sendHomework();
  const fetchState = () =>
    Promise.all([
      room.listThreads(room.classmate),
      room.getPage(room.classmate),
      room.getPage(room.classmate, { since: message.sentAt }),
    ]);
  const expectedState = await fetchState();

  await room.requestProgress(room.member, message).expect(200);
  await room.markRead(room.member, message);

  expect(await fetchState()).toEqual(expectedState);
});

it('delivers the new audience of every homework to the teacher after a join', async () => {
  await Promise.all([room.sendHomework(), room.sendHomework(), room.sendHomework()]);
  const fetchChanges = await createSyncedClient(room.teacher);

  await room.addStudent();

  const changes = await fetchChanges();
  expect(changes.map((message) => message.homework?.assignedTo.length)).toEqual([3, 3, 3]);
});
