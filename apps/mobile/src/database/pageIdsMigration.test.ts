import { nativeSqlite } from '@/platform/native/nativeSqlite';
import { readBatch } from '@/services/sync/readBatch';

import { openDatabase } from './database';
import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';

const RELEASED_ROWS = `
  INSERT INTO annotations VALUES ('note', 'item', 12, 1, '{"kind":"note"}');
  INSERT INTO bookmarks VALUES ('item', 7);
  INSERT INTO reading_positions VALUES ('item', 3, 1);
  INSERT INTO sync_changes (type, id, item_id, field, base_version) VALUES
    ('annotation', 'note', 'item', '', 0),
    ('bookmark', 'item:7', 'item', '', 0),
    ('readingPosition', 'item', 'item', '', 0);`;

it("sends a released app's queued changes with their page indexes as page IDs", async () => {
  const connection = await nativeSqlite.openConnection('test.db');
  await migrateDatabase(connection, migrations.slice(0, 1));
  await connection.runScript(RELEASED_ROWS);

  const database = await openDatabase({ openConnection: async () => connection }, 'test.db');

  const { sent } = await database.runTransaction(readBatch);
  expect(sent.map(({ change }) => [change.type, JSON.parse(change.data).pageId])).toEqual([
    ['readingPosition', '3'],
    ['bookmark', '7'],
    ['annotation', '12'],
  ]);
});
