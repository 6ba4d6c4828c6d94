import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import { useTestClassroom } from '../support/classroom.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

describe('class details', () => {
  it('shows the teacher two students in the roster and one in the group', async () => {
    const { students, groups } = await room.getClass(room.teacher);

    expect(students.map((student) => student.displayName)).toEqual(['Luca', 'Sofia']);
    expect(groups).toMatchObject([{ studentIds: [room.member.id], focusNote: 'Reading support' }]);
  });

  it('sends a student no join code, email or focus note', async () => {
    const { text } = await server.createClient(room.member).get('/classes').expect(200);

    expect(text).toContain('Explorers');
    expect(text).not.toMatch(/joinCode|email|focusNote|removedStudents/);
  });

  it('hides a group from the students outside it', async () => {
    expect((await room.getClass(room.classmate)).groups).toEqual([]);
  });

  it('renames the class and its thread', async () => {
    await room.requestUpdate({ name: '  Biology ' }).expect(200);

    expect(await room.getThread(room.member)).toMatchObject({ title: 'Biology' });
  });

  it.each([{ name: ' ' }, { name: null }, { archived: 'yes' }])('rejects %j', async (changes) => {
    expect((await room.requestUpdate(changes)).status).toBe(422);
  });
});

describe('joining', () => {
  it('accepts a code with lower case, spaces and a dash', async () => {
    const code = room.classRoom.joinCode.toLowerCase();
    const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)}\n`;

    const response = await room.requestJoin(await createUser(server), typedCode);

    expect(response.body.id).toBe(room.id);
  });

  it('keeps the history of a student who joins twice', async () => {
    const { joinedAt } = await room.getThread(room.member);

    await room.requestJoin(room.member).expect(200);

    expect(await room.getThread(room.member)).toMatchObject({ joinedAt });
  });

  it('admits every student of a simultaneous join', async () => {
    await Promise.all(Array.from({ length: 25 }, () => room.addStudent()));

    expect((await room.getClass(room.teacher)).students).toHaveLength(27);
  });

  it('replaces the join code on reset', async () => {
    const student = await createUser(server);

    const { body } = await server.createClient(room.teacher).post(`/classes/${room.id}/join-code`);

    expect((await room.requestJoin(student)).body.code).toBe('join_code_invalid');
    expect((await room.requestJoin(student, body.joinCode)).status).toBe(200);
  });

  it.each([{ joiningOpen: false }, { archived: true }])('rejects after %j', async (changes) => {
    await room.requestUpdate(changes).expect(200);

    const response = await room.requestJoin(await createUser(server));

    expect(response.body).toMatchObject({ statusCode: 403, code: 'joining_closed' });
  });

  it('counts no attempt while joining is closed', async () => {
    const student = await createUser(server);
    await room.requestUpdate({ joiningOpen: false });
    for (let count = 0; count < LIMITS.joinMaxAttempts; count++) await room.requestJoin(student);
    await room.requestUpdate({ joiningOpen: true });

    await room.requestJoin(student).expect(200);
  });

  it("is not blocked by another account's wrong codes", async () => {
    for (let count = 0; count <= LIMITS.joinMaxAttempts; count++) {
      await room.requestJoin(room.classmate, '000000');
    }

    await room.requestJoin(await createUser(server)).expect(200);
  });

  it('returns 429 for a valid code after too many wrong ones', async () => {
    const student = await createUser(server);
    for (let count = 0; count < LIMITS.joinMaxAttempts; count++) {
      await room.requestJoin(student, '000000').expect(422);
    }

    expect((await room.requestJoin(student)).status).toBe(429);
  });
});

describe('leaving and removal', () => {
  it('removes a student who leaves from their groups', async () => {
    await room.endMembership(room.member, room.member);

    expect((await room.getClass(room.teacher)).groups[0]?.studentIds).toEqual([]);
  });

  it('notifies the teacher that a student left', async () => {
    await room.endMembership(room.member, room.member);

    expect(await room.getThread(room.teacher, room.member.id)).toMatchObject({
      unreadCount: 1,
      lastMessage: { kind: 'studentLeft', senderName: 'Sofia' },
    });
  });

  it('leaves a former student only the private thread, read-only', async () => {
    await room.endMembership(room.teacher, room.member);

    expect(await room.listThreads(room.member)).toMatchObject([
      { audienceType: 'student', archived: true, canSend: false },
    ]);
  });

  it('lists a removed student for the teacher', async () => {
    await room.endMembership(room.teacher, room.member);

    expect(await room.getClass(room.teacher)).toMatchObject({
      students: [{ id: room.classmate.id }],
      removedStudents: [{ id: room.member.id }],
    });
  });

  it("rejects a removed student's join", async () => {
    await room.endMembership(room.teacher, room.member);

    expect((await room.requestJoin(room.member)).body.code).toBe('removed_from_class');
  });

  it('admits a removed student whom the teacher has allowed to rejoin', async () => {
    await room.endMembership(room.teacher, room.member);

    const path = `/classes/${room.id}/removed-students/${room.member.id}`;
    await server.createClient(room.teacher).delete(path).expect(204);

    expect((await room.requestJoin(room.member)).status).toBe(200);
  });

  it('reopens the private thread but not the groups on rejoining', async () => {
    await room.endMembership(room.member, room.member);

    await room.requestJoin(room.member).expect(200);

    expect(await room.listThreads(room.member)).toMatchObject([
      { audienceType: 'class', canSend: true },
      { audienceType: 'student', canSend: true },
    ]);
  });
});

describe('archiving', () => {
  it('rejects messages', async () => {
    await room.requestUpdate({ archived: true }).expect(200);

    expect((await room.requestSend(room.teacher)).body.code).toBe('thread_archived');
  });

  it('rejects changes to the class', async () => {
    await room.requestUpdate({ archived: true }).expect(200);

    expect((await room.requestUpdate({ name: 'Biology' })).body.code).toBe('class_archived');
  });

  it('rejects changes to its groups', async () => {
    await room.requestUpdate({ archived: true }).expect(200);

    expect((await room.requestGroupUpdate({ name: 'Stars' })).body.code).toBe('class_archived');
  });

  it('accepts messages again after restoring', async () => {
    await room.requestUpdate({ archived: true }).expect(200);
    await room.requestUpdate({ archived: false }).expect(200);

    expect((await room.requestSend(room.teacher)).status).toBe(201);
  });
});

describe('groups', () => {
  it('rejects a student who is not in the class', async () => {
    const outsider = await createUser(server);

    const response = await room.requestGroupUpdate({ studentIds: [outsider.id] });

    expect(response.body).toMatchObject({ statusCode: 422, code: 'student_not_in_class' });
  });

  it('counts a repeated student once', async () => {
    const studentIds = [room.classmate.id, room.classmate.id.toUpperCase()];

    const response = await room.requestGroupUpdate({ studentIds });

    expect(response.body.studentIds).toEqual([room.classmate.id]);
  });

  it('keeps the fields that an update omits', async () => {
    const response = await room.requestGroupUpdate({ name: 'Inventors' });

    expect(response.body).toEqual({ ...room.group, name: 'Inventors' });
  });

  it('clears the focus note with null', async () => {
    expect((await room.requestGroupUpdate({ focusNote: null })).body.focusNote).toBeNull();
  });

  it('archives the thread of a deleted group', async () => {
    await server.createClient(room.teacher).delete(`/groups/${room.group.id}`).expect(204);

    expect((await room.getClass(room.teacher)).groups).toEqual([]);
    expect(await room.getThread(room.member, room.group.id)).toMatchObject({
      title: 'Explorers',
      archived: true,
    });
  });
});
