import { Injectable } from '@nestjs/common';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { LIMITS } from '../../../common/limits.js';
import { Database } from '../../../database/database.js';
import { eraseMessages, findThreadIds, writeTombstones } from './message-tombstones.js';
import { messages } from '../../../database/schema/messages.schema.js';
import { markFilesWithdrawn } from './withdrawn-files.js';

const IS_DUE_FOR_PURGE = lte(messages.purgeAt, sql`now()`);

@Injectable()
export class ModerationRepository {
  constructor(private readonly database: Database) {}

  /** Skips the IDs that are already removed or belong to another thread. */
  async markRemoved(teacherId: string, threadId: string, messageIds: string[]): Promise<void> {
    const condition = and(inArray(messages.id, messageIds), eq(messages.removed, false))!;
    // A student who joins after a removal has no use for its tombstone.
    const assignments = sql`
      deliverable_until = case when deliverable_until is not null
        then least(deliverable_until, numbered.changed_at) end,
      purge_at = case when sender_id <> ${teacherId}
        then now() + make_interval(days => ${LIMITS.removedMessageRetentionDays}) end`;
    await this.database.transaction(async (transaction) => {
      const removedIds = await writeTombstones(transaction, threadId, condition, assignments);
      await markFilesWithdrawn(transaction, teacherId, removedIds);
    });
  }

  findThreadIdsToPurge(): Promise<string[]> {
    return findThreadIds(this.database, IS_DUE_FOR_PURGE);
  }

  async purgeMessages(threadId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      // A deleted account's files outlived it only for these messages. The file cleanup deletes them.
      await transaction.execute(sql`
        update files set expires_at = now()
        from messages join attachments on attachments.message_id = messages.id
          left join attachment_images on attachment_images.attachment_id = attachments.id
        where messages.thread_id = ${threadId} and ${IS_DUE_FOR_PURGE}
          and messages.retained_sender_name is not null and files.owner_id = messages.sender_id
          and files.key in (attachments.file_key, attachments.snapshot_key, attachment_images.file_key)`);
      await eraseMessages(transaction, threadId, IS_DUE_FOR_PURGE);
    });
  }
}
