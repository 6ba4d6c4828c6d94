import { describe, expect, it } from 'vitest';
import { buildAttachment, getDateInDays, useTestClassroom } from '../support/classroom.js';
import { createFile } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('a student who joins late', () => {
  it("receives the teacher's earlier messages and no classmate's", async () => {
    await room.sendMessage(room.teacher, { text: 'announcement' });
    await room.sendMessage(room.classmate, { text: 'reply' });

    const student = await room.addStudent();

    expect(await room.listTexts(student)).toEqual(['announcement']);
    expect((await room.getThread(student)).lastMessage).toMatchObject({ text: 'announcement' });
  });

  it("has the teacher's earlier messages already read", async () => {
    const message = await room.sendMessage(room.teacher);

    const student = await room.addStudent();

    expect(await room.getThread(student)).toMatchObject({ unreadCount: 0 });
    expect(await room.getMessage(student, message)).toMatchObject({ readBy: [student.id] });
  });

  it('can download the attachment of an earlier message', async () => {
    const { key } = await createFile(server, { ownerId: room.teacher.id });
    await room.sendMessage(room.teacher, { attachments: [buildAttachment({ fileKey: key })] });

    const student = await room.addStudent();

    expect((await server.createClient(student).get(`/files/${key}`)).status).toBe(200);
  });

  it('receives the tombstone of an earlier message that is removed later', async () => {
    const message = await room.sendMessage(room.teacher);
    const student = await room.addStudent();
    const { updatedAt } = await room.getThread(student);

    await room.removeMessage(message);

    const { items } = await room.getPage(student, { since: updatedAt });
    expect(items).toMatchObject([{ id: message.id, removed: true, text: '' }]);
  });

  it.each(['teacher', 'classmate'] as const)(
    "receives no tombstone of the %s's message that was removed earlier",
    async (sender) => {
      await room.removeMessage(await room.sendMessage(room[sender]));

      expect((await room.getPage(await room.addStudent())).items).toEqual([]);
    },
  );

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

it('sends class.updated to classmates when a student joins', async () => {
  const { drainFrames } = await openSocket(server, room.classmate);
  await drainFrames();

  await room.addStudent();

  expect(await drainFrames()).toEqual([{ event: 'class.updated', data: { classId: room.id } }]);
});

it.each([
  ['teacher', ['class.updated', 'message.new']],
  ['classmate', ['class.updated']],
] as const)('sends the %s %j when a student leaves', async (recipient, expectedEvents) => {
  const { drainFrames } = await openSocket(server, room[recipient]);
  await drainFrames();

  await room.endMembership(room.member, room.member);

  expect((await drainFrames()).map(({ event }) => event)).toEqual(expectedEvents);
});

describe('a student who leaves and rejoins', () => {
  it("receives the messages of both memberships and only the teacher's from between", async () => {
    await room.sendMessage(room.classmate, { text: 'before' });
    await room.endMembership(room.member, room.member);
    await room.sendMessage(room.teacher, { text: 'between' });
    await room.sendMessage(room.classmate, { text: 'reply' });
    await room.requestJoin(room.member).expect(200);
    await room.sendMessage(room.teacher, { text: 'after' });

    expect(await room.listTexts(room.member)).toEqual(['before', 'between', 'after']);
  });

  it("has the earlier membership in the teacher's read cursor", async () => {
    const { joinedAt } = await room.getThread(room.member);

    await room.endMembership(room.member, room.member);
    await room.requestJoin(room.member).expect(200);

    const { readCursors } = await room.getThread(room.teacher);
    expect(readCursors.find(({ studentId }) => studentId === room.member.id)).toMatchObject({
      earlierMemberships: [{ joinedAt, leftAt: expect.any(String) }],
    });
  });

  it('is previewed to the teacher as rejoined', async () => {
    await room.endMembership(room.member, room.member);
    await room.requestJoin(room.member).expect(200);

    const { lastMessage } = await room.getThread(room.teacher, room.member.id);
    expect(lastMessage).toMatchObject({ kind: 'studentRejoined', text: 'Rejoined the class' });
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
