import { readFile } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { classTeachers } from '../../src/database/schema/classes.schema.js';
import { AccessService } from '../../src/modules/access/access.service.js';
import { useTestClassroom } from '../support/classroom.js';
import { createUser } from '../support/factories.js';
import { useTestServer } from '../support/test-server.js';
import { openSocket } from '../support/test-socket.js';

const MIGRATION_URL = new URL('../../migrations/0006_class_teachers.sql', import.meta.url);

const server = useTestServer();
const room = useTestClassroom(server);

it("makes a stored class's owner its teacher in the migration", async () => {
  await server.database.delete(classTeachers);
  const statements = (await readFile(MIGRATION_URL, 'utf8')).split('--> statement-breakpoint');

  await server.database.execute(sql.raw(statements.find((text) => text.includes('INSERT'))!));

  await room.requestUpdate({ name: 'Biology' }).expect(200);
});

it('rejects a change by an owner who has no row in class_teachers', async () => {
  await server.database.delete(classTeachers).where(eq(classTeachers.classId, room.id));

  await room.requestUpdate({ name: 'Biology' }).expect(404);
});

it.each(['thread.manage', 'thread.moderate'] as const)('denies %s to a student', async (name) => {
  const resource = { threadId: room.classThreadId };

  const grant = server.app.get(AccessService).requirePermission(room.member.id, name, resource);

  await expect(grant).rejects.toMatchObject({ body: { statusCode: 404 } });
});

describe('a second row in class_teachers', () => {
  async function addTeacher() {
    const teacher = await createUser(server, { role: 'teacher' });
    await server.database.insert(classTeachers).values({ classId: room.id, teacherId: teacher.id });
    return teacher;
  }

  it("grants the teacher's view, which still names the owner", async () => {
    const classRoom = await room.getClass(await addTeacher());

    expect(classRoom).toEqual(await room.getClass(room.teacher));
  });

  it("receives the class's events", async () => {
    const socket = await openSocket(server, await addTeacher());

    await room.requestUpdate({ joiningOpen: false }).expect(200);

    expect(await socket.drainFrames()).toEqual([
      { event: 'class.updated', data: { classId: room.id } },
    ]);
  });
});
