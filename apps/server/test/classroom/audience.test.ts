import { describe, expect, it } from 'vitest';
import { getDateInDays, useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('a student who joins late', () => {
  it('receives no earlier message', async () => {
    await room.sendMessage(room.teacher);

    const student = await room.addStudent();

    expect(await room.listTexts(student)).toEqual([]);
    expect(await room.getThread(student)).toMatchObject({ unreadCount: 0, lastMessage: null });
  });

  it('is a reader of only the messages sent after joining', async () => {
    await room.sendMessage(room.teacher);
    const student = await room.addStudent();
    await room.markRead(student, await room.sendMessage(room.teacher));

    const { items } = await room.getPage(room.teacher);

    expect(items.map(({ readBy }) => readBy.includes(student.id))).toEqual([false, true]);
  });

  it('receives homework that is not yet due, as unread', async () => {
    await room.sendHomework({}, { text: 'pending' });

    const student = await room.addStudent();

    expect(await room.listTexts(student)).toEqual(['pending']);
    expect(await room.getThread(student)).toMatchObject({ unreadCount: 1 });
  });

  it('receives no tombstone of withdrawn homework', async () => {
    await room.removeMessage(await room.sendHomework());

    const student = await room.addStudent();

    expect((await room.getPage(student)).items).toEqual([]);
  });

  it('is not assigned homework that was already due', async () => {
    const message = await room.sendHomework();
    await room.moveDueDateToYesterday(message);

    const student = await room.addStudent();

    expect(await room.listTexts(student)).toEqual([]);
    const { homework } = await room.getMessage(room.teacher, message);
    expect(homework?.assignedTo).not.toContain(student.id);
  });
});

describe('a student who leaves and rejoins', () => {
  it('receives the messages of both memberships and none from between', async () => {
    await room.sendMessage(room.teacher, { text: 'before' });
    await room.endMembership(room.member, room.member);
    await room.sendMessage(room.teacher, { text: 'between' });
    await room.requestJoin(room.member).expect(200);
    await room.sendMessage(room.teacher, { text: 'after' });

    expect(await room.listTexts(room.member)).toEqual(['before', 'after']);
  });

  it('sees a new joinedAt', async () => {
    const { joinedAt } = await room.getThread(room.member);

    await room.endMembership(room.member, room.member);
    await room.requestJoin(room.member).expect(200);

    expect((await room.getThread(room.member)).joinedAt).not.toBe(joinedAt);
  });
});

describe('a change of group members', () => {
  it('hides the thread and its messages from the removed student', async () => {
    const { id } = await room.sendMessage(room.teacher, room.groupAudience);

    await room.requestGroupUpdate({ studentIds: [] }).expect(200);

    expect(await room.getThread(room.member, room.group.id)).toBeUndefined();
    expect((await server.createClient(room.member).get(`/messages/${id}`)).status).toBe(404);
  });

  it('hides earlier messages from the added student', async () => {
    const { id } = await room.sendMessage(room.teacher, room.groupAudience);

    await room.requestGroupUpdate({ studentIds: [room.classmate.id] }).expect(200);

    expect((await server.createClient(room.classmate).get(`/messages/${id}`)).status).toBe(404);
  });
});

it('withholds homework from a student who joins after its corrected due date', async () => {
  const message = await room.sendHomework({ dueDate: getDateInDays(10) });
  const yesterday = getDateInDays(-1);
  await room.requestCorrection(message, { dueDate: yesterday, createdDate: yesterday }).expect(200);

  const lateStudent = await room.addStudent();

  expect(await room.listTexts(lateStudent)).toEqual([]);
  expect(await room.listTexts(room.member)).toEqual(['Hello']);
});
