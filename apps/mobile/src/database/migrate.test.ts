import { nativeSqlite } from '@/platform/native/nativeSqlite';

import { migrateDatabase } from './migrate';

const CREATE_TABLE = ['CREATE TABLE notes (body TEXT);', "INSERT INTO notes VALUES ('kept');"];
const ADD_COLUMN = ['ALTER TABLE notes ADD color TEXT;'];

it('applies only the migrations after the stored version', async () => {
  const connection = await nativeSqlite.openConnection('test.db');
  await migrateDatabase(connection, [CREATE_TABLE]);

  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.runStatement('SELECT body, color FROM notes', [])).toEqual([
    ['kept', null],
  ]);
});

it('refuses a database written by a newer version', async () => {
  const connection = await nativeSqlite.openConnection('test.db');
  await migrateDatabase(connection, [CREATE_TABLE, ADD_COLUMN]);

  await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow('user_version 2');
});
