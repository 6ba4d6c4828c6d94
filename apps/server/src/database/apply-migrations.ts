import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    // Drizzle's migrator fails when two instances run it at the same time.
    await client.query("select pg_advisory_lock(hashtext('deskleaf.migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}

async function countAppliedMigrations(pool: Pool): Promise<number> {
  const table = 'drizzle.__drizzle_migrations';
  const { rowCount: tableCount } = await pool.query('select where to_regclass($1) is not null', [
    table,
  ]);
  return tableCount ? ((await pool.query(`select from ${table}`)).rowCount ?? 0) : 0;
}

/** A newer schema is accepted: instances are replaced one at a time after a migration. */
export async function assertMigrationsApplied(pool: Pool): Promise<void> {
  const { length: expectedCount } = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  const appliedCount = await countAppliedMigrations(pool);
  if (appliedCount >= expectedCount) return;
  throw new Error(
    `The database has ${appliedCount} of ${expectedCount} migrations. Run \`npm run db:migrate\`.`,
  );
}
