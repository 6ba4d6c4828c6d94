import { loadConfig } from '../config/server-config.js';
import { assertDatabaseReachable, createDatabase, createPool } from '../database/database.js';
import { BookImportRepository } from '../modules/book-import/book-import.repository.js';
import { BookImportService } from '../modules/book-import/book-import.service.js';
import { createStorage } from '../storage/storage.module.js';

/** Connects to the configured database and storage for the duration of `action`. */
export async function runWithService<T>(
  action: (service: BookImportService) => Promise<T>,
): Promise<T> {
  const config = loadConfig();
  const pool = createPool(config.databaseUrl);
  try {
    await assertDatabaseReachable(pool);
    const repository = new BookImportRepository(createDatabase(pool));
    return await action(new BookImportService(repository, await createStorage(config)));
  } finally {
    await pool.end();
  }
}
