import { loadDatabaseUrl } from '../config/server-config.js';
import {
  assertDatabaseReachable,
  createDatabase,
  createPool,
  type Database,
} from '../database/database.js';

/** Connects to the configured database for the duration of `action`. */
export async function runWithDatabase<T>(action: (database: Database) => Promise<T>): Promise<T> {
  const pool = createPool(loadDatabaseUrl());
  try {
    await assertDatabaseReachable(pool);
    return await action(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
