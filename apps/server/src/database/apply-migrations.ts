import { fileURLToPath } from 'node:url';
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
