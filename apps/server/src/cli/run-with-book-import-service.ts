import { loadConfig } from '../config/server-config.js';
import { BookImportRepository } from '../modules/book-import/book-import.repository.js';
import { BookImportService } from '../modules/book-import/book-import.service.js';
import { createStorage } from '../storage/create-storage.js';
import { runWithDatabase } from './run-with-database.js';

/** Connects to the configured database and storage for the duration of `action`. */
export async function runWithBookImportService<T>(
  action: (service: BookImportService) => Promise<T>,
): Promise<T> {
  const config = loadConfig();
  return runWithDatabase(async (database) =>
    action(new BookImportService(new BookImportRepository(database), await createStorage(config))),
  );
}
