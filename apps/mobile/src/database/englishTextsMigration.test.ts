import { nativeSqlite } from '@/platform/native/nativeSqlite';

import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';

/** Stores a thread and its message as release 1.0.0 did, and returns them after the migrations. */
async function migrateThread(thread: object, message: object) {
  const connection = await nativeSqlite.openConnection('test.db');
  await migrateDatabase(connection, migrations.slice(0, 1));
  await connection.runStatement(
    "INSERT INTO threads (id, data, is_homework_stale) VALUES ('t', ?, 0)",
    [JSON.stringify({ ...thread, lastMessage: message })],
  );
  await connection.runStatement(
    "INSERT INTO messages (id, thread_id, sent_at, changed_at, data) VALUES ('m', 't', '', '', ?)",
    [JSON.stringify(message)],
  );

  await migrateDatabase(connection, migrations);

  const [row] = await connection.runStatement(
    'SELECT t.data, m.data FROM threads t, messages m',
    [],
  );
  return { thread: JSON.parse(String(row?.[0])), message: JSON.parse(String(row?.[1])) };
}

it("replaces a deleted account's name with its marker", async () => {
  const result = await migrateThread(
    { audienceType: 'student', title: 'Former teacher' },
    { senderName: 'Former teacher' },
  );

  const message = { senderName: 'deleted:teacher' };
  expect(result).toMatchObject({
    thread: { title: 'deleted:teacher', lastMessage: message },
    message,
  });
});

it("removes a notice's text", async () => {
  const result = await migrateThread({}, { kind: 'studentLeft', text: 'Left the class' });

  expect(result).toMatchObject({ thread: { lastMessage: { text: '' } }, message: { text: '' } });
});

it('keeps the same words where a user wrote them', async () => {
  const thread = { audienceType: 'group', title: 'Former student' };
  const message = { kind: 'message', senderName: 'Sofia', text: 'Left the class' };

  expect(await migrateThread(thread, message)).toMatchObject({ thread, message });
});
