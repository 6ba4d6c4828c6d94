import { exitWithError } from '../common/exit-with-error.js';
import { loadDatabaseUrl } from '../config/server-config.js';
import { applyMigrations } from './apply-migrations.js';
import { assertDatabaseReachable, createPool } from './database.js';

async function migrateDatabase(): Promise<void> {
  const pool = createPool(loadDatabaseUrl());
  await assertDatabaseReachable(pool);
  await applyMigrations(pool);
  await pool.end();
  console.log('The database schema is up to date.');
}

await migrateDatabase().catch(exitWithError);
