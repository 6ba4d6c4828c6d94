import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import type { AgendaItem } from '../../src/modules/classroom/agenda/dto/agenda.dto.js';
import { messages } from '../../src/database/schema/messages.schema.js';
import { getDateInDays, TIME_ZONE, useTestClassroom } from '../support/classroom.js';
import type { TestUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

function requestAgenda(user: TestUser, query: object = {}) {
  const range = { startDate: getDateInDays(-3), endDate: getDateInDays(3), timeZone: TIME_ZONE };
  return server
    .createClient(user)
    .get('/agenda')
    .query({ ...range, ...query });
}

async function listEntries(user: TestUser, query: object = {}) {
  const { body } = await requestAgenda(user, query).expect(200);
  return body.items.map(({ date, message }: AgendaItem) => [date, message.text]);
}

it("shows group homework on its due date in the member's Diary only", async () => {
  await room.sendHomework({ dueDate: getDateInDays(1) }, room.groupAudience);

  expect(await listEntries(room.member)).toEqual([[getDateInDays(1), 'Hello']]);
  expect(await listEntries(room.classmate)).toEqual([]);
});

it('orders by date and then by time', async () => {
  await room.sendHomework({ dueDate: getDateInDays(2) }, { text: 'later homework' });
  await room.sendMessage(room.teacher, { ...room.groupAudience, text: 'message' });
  await room.sendHomework({ dueDate: getDateInDays(0) }, { text: 'homework' });

  expect(await listEntries(room.teacher)).toEqual([
    [getDateInDays(0), 'message'],
    [getDateInDays(0), 'homework'],
    [getDateInDays(2), 'later homework'],
  ]);
});

it.each(['Europe/Rome', 'America/Los_Angeles', 'Pacific/Auckland', 'UTC'])(
  'keeps the due date in %s',
  async (timeZone) => {
    const dueDate = getDateInDays(2);
    await room.sendHomework({ dueDate });

    const query = { timeZone, startDate: dueDate, endDate: dueDate };

    expect(await listEntries(room.member, query)).toEqual([[dueDate, 'Hello']]);
  },
);

it.each([
  ['Europe/Rome', '2026-03-29'],
  ['America/Los_Angeles', '2026-03-29'],
  ['Pacific/Auckland', '2026-03-30'],
])('dates a message sent at 21:59 UTC on 29 March in %s as %s', async (timeZone, date) => {
  const { id } = await room.sendMessage(room.teacher);
  const sentAt = new Date('2026-03-29T21:59:59.999Z');
  await server.database.update(messages).set({ sentAt }).where(eq(messages.id, id));

  const query = { timeZone, startDate: date, endDate: date };

  expect(await listEntries(room.teacher, query)).toEqual([[date, 'Hello']]);
});

it('omits homework that was sent in the range but is due after it', async () => {
  await room.sendHomework({ dueDate: getDateInDays(4) });

  expect(await listEntries(room.member)).toEqual([]);
});

it('omits withdrawn homework', async () => {
  await room.removeMessage(await room.sendHomework());

  expect(await listEntries(room.teacher)).toEqual([]);
});

it('omits leave notices', async () => {
  await room.endMembership(room.member, room.member);

  expect(await listEntries(room.teacher)).toEqual([]);
});

it('filters by group', async () => {
  await room.sendMessage(room.teacher, { text: 'class' });
  await room.sendMessage(room.teacher, { ...room.groupAudience, text: 'group' });

  const entries = await listEntries(room.teacher, { groupId: room.group.id });

  expect(entries).toEqual([[getDateInDays(0), 'group']]);
});

it('filters by class', async () => {
  await room.sendMessage(room.teacher);
  const { body: otherClass } = await server
    .createClient(room.teacher)
    .post('/classes')
    .send({ name: 'Maths', schoolYear: '2026/27' });

  expect(await listEntries(room.teacher, { classId: room.id })).toHaveLength(1);
  expect(await listEntries(room.teacher, { classId: otherClass.id })).toHaveLength(0);
});

it.each([
  { startDate: '2027-02-01', endDate: '2027-01-31' },
  { startDate: '2027-01-01', endDate: '2028-01-02' },
  { startDate: '0000-01-01', endDate: '0000-01-31' },
  { timeZone: '' },
])('returns 422 for %j', async (query) => {
  expect((await requestAgenda(room.member, query)).status).toBe(422);
});
