// Metro cannot import .sql files, so the generated migrations are bundled as one JSON array.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(migrations, null, 2)}\n`,
);
