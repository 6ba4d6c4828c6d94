import { eq } from 'drizzle-orm';

import { nativeSqlite } from '@/platform/native/nativeSqlite';

import { openDatabase } from './database';
import { collections } from './schema/library';

function createCollection(id) {
  return { id, tab: 'books', name: `Collection ${id}`, createdAt: 1 };
}

it('keeps rows after the database is closed and reopened', async () => {
  const database = await openDatabase(nativeSqlite, 'test.db');
  await database.insert(collections).values(createCollection('a'));
  await database.close();

  const reopenedDatabase = await openDatabase(nativeSqlite, 'test.db');

  expect(await reopenedDatabase.select().from(collections)).toEqual([createCollection('a')]);
});

it('returns undefined from get when no row matches', async () => {
  const database = await openDatabase(nativeSqlite, 'test.db');

  const row = await database.select().from(collections).where(eq(collections.id, 'a')).get();

  expect(row).toBeUndefined();
});

it('rolls back a failed transaction and keeps a concurrent write', async () => {
  const database = await openDatabase(nativeSqlite, 'test.db');

  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.insert(collections).values(createCollection('rolled-back'));
      throw new Error('Injected failure');
    }),
    database.insert(collections).values(createCollection('concurrent')),
  ]);

  expect(await database.select().from(collections)).toEqual([createCollection('concurrent')]);
});

it('reports the written tables once per committed transaction', async () => {
  const database = await openDatabase(nativeSqlite, 'test.db');
  const listener = jest.fn();
  database.subscribe(listener);

  await database.runTransaction(async (transaction) => {
    await transaction.insert(collections).values(createCollection('a'));
    await transaction.delete(collections);
  });

  expect(listener.mock.calls).toEqual([[new Set(['collections'])]]);
});

it('finishes a waiting write before it closes', async () => {
  const database = await openDatabase(nativeSqlite, 'test.db');

  await Promise.all([
    database.runTransaction((transaction) =>
      transaction.insert(collections).values(createCollection('a')),
    ),
    database.close(),
  ]);

  expect(await (await openDatabase(nativeSqlite, 'test.db')).$count(collections)).toBe(1);
});

it("flushes the drive's cache at each commit", async () => {
  const database = await openDatabase(nativeSqlite, 'test.db');

  expect(await database.values('PRAGMA synchronous')).toEqual([[2]]);
  expect(await database.values('PRAGMA fullfsync')).toEqual([[1]]);
});
