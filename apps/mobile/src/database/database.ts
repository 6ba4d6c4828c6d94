import { Mutex } from 'async-mutex';
import { drizzle, type RemoteCallback, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Sqlite, SqliteConnection, SqliteValue } from '@/platform/sqlite';

import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';
import { CREATE_SEARCH_INDEX_SCRIPT } from './search/searchIndex';
import { createTrackingTriggers } from './sync/trackedTables';

/** What repositories take: the database or one of its transactions. */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | '$count'
>;

type ChangeListener = (tableNames: ReadonlySet<string>) => void;

export interface Database extends Queryable {
  /** Runs `work` atomically. Inside it, use only `transaction`: the database waits for it to end. */
  runTransaction<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Reports the tables that each committed write names. Foreign-key cascades are not reported. */
  subscribe(listener: ChangeListener): () => void;
  /** Closes the database after the statements that are already waiting. */
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "?(\w+)/i;

function createQueryable(execute: RemoteCallback): Queryable {
  // This driver reads `casing` only from its third argument.
  return drizzle(execute, undefined, { casing: 'snake_case' });
}

function createExecutor(
  connection: SqliteConnection,
  writtenTableNames: Set<string>,
): RemoteCallback {
  return async (sql, parameters: SqliteValue[], method) => {
    const rows = await connection.runStatement(sql, parameters);
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    // For `get`, Drizzle expects the single row, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  };
}

function wrapConnection(connection: SqliteConnection): Database {
  // One connection serves everything, so a lone statement must not run inside another's transaction.
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();

  async function runExclusive<Result>(work: (execute: RemoteCallback) => Promise<Result>) {
    const writtenTableNames = new Set<string>();
    const result = await mutex.runExclusive(() =>
      work(createExecutor(connection, writtenTableNames)),
    );
    if (writtenTableNames.size > 0) listeners.forEach((listener) => listener(writtenTableNames));
    return result;
  }

  async function commitWork<Result>(work: () => Promise<Result>): Promise<Result> {
    await connection.runScript('BEGIN');
    try {
      const result = await work();
      await connection.runScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await connection.runScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  const queryable = createQueryable((...statement) =>
    runExclusive((execute) => execute(...statement)),
  );
  return Object.assign(queryable, {
    runTransaction: <Result>(work: (transaction: Queryable) => Promise<Result>) =>
      runExclusive((execute) => commitWork(() => work(createQueryable(execute)))),
    subscribe(listener: ChangeListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  });
}

export async function openDatabase(
  sqlite: Pick<Sqlite, 'openConnection'>,
  fileName: string,
): Promise<Database> {
  const connection = await sqlite.openConnection(fileName);
  try {
    // FULL flushes every commit, so a stroke survives a power loss right after pen-up.
    await connection.runScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
    // On iOS, a plain fsync leaves the data in the drive's cache.
    await connection.runScript('PRAGMA fullfsync = ON');
    // Drizzle alters a table by rebuilding it, which would cascade deletes under foreign keys.
    await connection.runScript('PRAGMA foreign_keys = OFF');
    await migrateDatabase(connection, migrations);
    await connection.runScript(CREATE_SEARCH_INDEX_SCRIPT);
    await connection.runScript(createTrackingTriggers());
    await connection.runScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return wrapConnection(connection);
}
