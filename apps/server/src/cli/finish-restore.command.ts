import { loadStorageConfig } from '../config/storage-config.js';
import { RestoreRepository } from '../modules/restore/restore.repository.js';
import { RestoreService } from '../modules/restore/restore.service.js';
import { createStorage } from '../storage/create-storage.js';
import { runWithDatabase } from './run-with-database.js';

export async function runFinishRestore(): Promise<void> {
  const storage = await createStorage({ storage: loadStorageConfig(process.env) });
  const unreadableFiles = await runWithDatabase(async (database) => {
    const service = new RestoreService(new RestoreRepository(database), storage);
    await service.resetStaleState();
    return service.findUnreadableFiles();
  });

  for (const { key, reason } of unreadableFiles) console.log(`${key}\t${reason}`);
  console.error(`The database is ready. Unreadable files: ${unreadableFiles.length}.`);
  if (unreadableFiles.length > 0) process.exitCode = 1;
}
