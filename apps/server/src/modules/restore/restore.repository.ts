import { gt, isNull } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { sessions } from '../../database/schema/auth.schema.js';
import { files } from '../../database/schema/files.schema.js';
import { getNextClock } from '../classroom/threads/thread-clock.js';
import { threads } from '../../database/schema/threads.schema.js';

export class RestoreRepository {
  constructor(private readonly database: Database) {}

  /** Moves every member's `joinedAt`, so that devices replace their copy of each thread. */
  async markThreadsRestored(): Promise<void> {
    const nextClock = getNextClock(threads);
    await this.database.update(threads).set({ clockAt: nextClock, restoredAt: nextClock });
  }

  async deleteSessions(): Promise<void> {
    await this.database.delete(sessions);
  }

  async restartUploads(): Promise<void> {
    await this.database.update(files).set({ receivedBytes: 0 }).where(gt(files.receivedBytes, 0));
  }

  async findCompleteFileKeys(): Promise<string[]> {
    const rows = await this.database
      .select({ key: files.key })
      .from(files)
      .where(isNull(files.receivedBytes));
    return rows.map(({ key }) => key);
  }
}
