import { buffer } from 'node:stream/consumers';
import { chunk } from 'es-toolkit';
import type { FileStorage } from '../../storage/file-storage.js';
import type { RestoreRepository } from './restore.repository.js';

const MAX_PARALLEL_READS = 32;

interface UnreadableFile {
  key: string;
  reason: string;
}

export class RestoreService {
  constructor(
    private readonly repository: RestoreRepository,
    private readonly storage: FileStorage,
  ) {}

  /** Discards the restored state that later events have invalidated. It can be repeated. */
  async resetStaleState(): Promise<void> {
    // Devices hold messages and hand-ins that the server has lost, and show them as delivered.
    await this.repository.markThreadsRestored();
    // The backup holds the sessions that were revoked after it.
    await this.repository.deleteSessions();
    // An upload that finished between the database's backup and the files' has lost its parts.
    await this.repository.restartUploads();
  }

  async findUnreadableFiles(): Promise<UnreadableFile[]> {
    const unreadableFiles: UnreadableFile[] = [];
    const checkFile = (key: string) =>
      this.storage
        .readObject(key, { start: 0, end: 0 })
        .then(buffer)
        .catch((error: Error) => unreadableFiles.push({ key, reason: error.message }));

    for (const keys of chunk(await this.repository.findCompleteFileKeys(), MAX_PARALLEL_READS)) {
      await Promise.all(keys.map(checkFile));
    }
    return unreadableFiles;
  }
}
