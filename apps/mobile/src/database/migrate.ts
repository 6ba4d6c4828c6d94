import type { SqliteConnection } from '@/platform/sqlite';

/** Applies each migration after `PRAGMA user_version`, one transaction per migration. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[][],
): Promise<void> {
  const [row] = await connection.runStatement('PRAGMA user_version', []);
  const currentVersion = Number(row?.[0]);
  if (currentVersion > migrations.length) {
    throw new Error(
      `Database user_version ${currentVersion} is newer than the supported ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < currentVersion) continue;
    await connection.runScript(
      ['BEGIN;', ...statements, `PRAGMA user_version = ${index + 1};`, 'COMMIT;'].join('\n'),
    );
  }
}
