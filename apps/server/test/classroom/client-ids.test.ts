import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestClassroom } from '../support/classroom.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();
const room = useTestClassroom(server);

function requestClass(fields: object, teacher = room.teacher) {
  return server
    .createClient(teacher)
    .post('/classes')
    .send({ name: 'Maths', schoolYear: '2026/27', ...fields });
}

function requestGroup(fields: object, teacher = room.teacher) {
  return server
    .createClient(teacher)
    .post('/groups')
    .send({ classId: room.id, name: 'Inventors', studentIds: [], ...fields });
}

describe('a class with a client ID', () => {
  it('is created once by concurrent attempts', async () => {
    const id = randomUUID();

    const [first, second] = await Promise.all([requestClass({ id }), requestClass({ id })]);

    expect([first.status, second.status]).toEqual([201, 201]);
    expect(second.body).toEqual({ ...first.body, id });
  });

  it('takes the name of a retry and keeps its join code', async () => {
    const { body } = await requestClass({ id: room.id, name: 'Biology' }).expect(201);

    expect(body).toMatchObject({ name: 'Biology', joinCode: room.classRoom.joinCode });
  });

  it("returns 409 for the ID of another teacher's class", async () => {
    const otherTeacher = await createUser(server, { role: 'teacher' });

    const response = await requestClass({ id: room.id }, otherTeacher);

    expect(response.body).toMatchObject({ statusCode: 409, code: 'id_conflict' });
    expect((await room.getClass(room.teacher)).name).toBe('Science');
  });
});

describe('a group with a client ID', () => {
  it('takes the values of a retry instead of being created again', async () => {
    const studentIds = [room.classmate.id];

    await requestGroup({ id: room.group.id, studentIds }).expect(201);

    const { groups } = await room.getClass(room.teacher);
    expect(groups).toMatchObject([{ id: room.group.id, name: 'Inventors', studentIds }]);
  });

  it("returns 409 for the ID of another class's group", async () => {
    const otherTeacher = await createUser(server, { role: 'teacher' });
    const { body: otherClass } = await requestClass({}, otherTeacher);

    const response = await requestGroup(
      { id: room.group.id, classId: otherClass.id },
      otherTeacher,
    );

    expect(response.body).toMatchObject({ statusCode: 409, code: 'id_conflict' });
  });

  it('gives no access to the private thread of a student with the same ID', async () => {
    const { id: privateThreadId } = await room.getThread(room.member, room.member.id);

    await requestGroup({ id: room.member.id, studentIds: [room.classmate.id] }).expect(201);

    const threadIds = (await room.listThreads(room.classmate)).map((thread) => thread.id);
    expect(threadIds).not.toContain(privateThreadId);
  });
});
