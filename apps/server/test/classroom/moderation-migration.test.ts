import { readFile } from 'node:fs/promises';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { messages } from '../../src/database/schema/messages.schema.js';
import { useTestClassroom } from '../support/classroom.js';
import { useTestServer } from '../support/test-server.js';

const MIGRATION_URL = new URL('../../migrations/0004_classroom_moderation.sql', import.meta.url);

const server = useTestServer();
const room = useTestClassroom(server);

/** Clears the columns that release 1.0.0 did not set, and runs the migration's data statements. */
async function repeatBackfill() {
  await server.database.update(messages).set({ deliverableUntil: null, purgeAt: null });
  // The statements read this column, which a later migration drops.
  await server.database.execute(sql`
    alter table thread_members add column is_teacher boolean;
    update thread_members set is_teacher = user_id in (select teacher_id from class_teachers)`);
  const statements = (await readFile(MIGRATION_URL, 'utf8')).split('--> statement-breakpoint');
  for (const statement of statements.filter((text) => /^UPDATE /m.test(text))) {
    await server.database.execute(sql.raw(statement));
  }
  await server.database.execute(sql`alter table thread_members drop column is_teacher`);
}

it("delivers only the teacher's stored class messages to a student who had joined late", async () => {
  await room.sendMessage(room.teacher, { text: 'announcement' });
  await room.sendMessage(room.member, { text: 'reply' });
  const groupMessage = await room.sendMessage(room.teacher, room.groupAudience);
  const student = await room.addStudent();
  await room.requestGroupUpdate({ studentIds: [student.id] }).expect(200);

  await repeatBackfill();

  expect(await room.listTexts(student)).toEqual(['announcement']);
  await server.createClient(student).get(`/messages/${groupMessage.id}`).expect(404);
});

it('changes joinedAt only for a student whose history has grown', async () => {
  await room.sendMessage(room.teacher);
  const student = await room.addStudent();
  const lateThread = await room.getThread(student);
  const memberThread = await room.getThread(room.member);

  await repeatBackfill();

  expect((await room.getThread(student)).joinedAt).not.toBe(lateThread.joinedAt);
  expect((await room.getThread(room.member)).joinedAt).toBe(memberThread.joinedAt);
});

it("starts the retention period of a student's removed message", async () => {
  const message = await room.sendMessage(room.member);
  await room.removeMessage(message);

  await repeatBackfill();

  const [row] = await server.database.select().from(messages).where(eq(messages.id, message.id));
  expect(row!.purgeAt!.getTime()).toBeGreaterThan(Date.now());
});
