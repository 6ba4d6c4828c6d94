import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../../database/database.js';
import { files } from '../../../database/schema/files.schema.js';
import { submissionMessages } from '../../../database/schema/submissions.schema.js';
import { advanceThreadClock } from '../threads/thread-clock.js';
import { attachments, messages } from '../../../database/schema/messages.schema.js';

/**
 * Moves updatedAt of the submissions and returns that hold a file of withdrawn homework, so that
 * catch-up takes the file off the students' devices.
 */
export async function markFilesWithdrawn(
  transaction: Transaction,
  teacherId: string,
  homeworkIds: string[],
): Promise<void> {
  const rows = await transaction
    .selectDistinct({ id: messages.id, threadId: messages.threadId })
    .from(submissionMessages)
    .innerJoin(messages, eq(messages.id, submissionMessages.messageId))
    .innerJoin(attachments, eq(attachments.messageId, messages.id))
    .innerJoin(files, eq(files.key, attachments.fileKey))
    .where(and(inArray(submissionMessages.homeworkId, homeworkIds), eq(files.ownerId, teacherId)))
    .orderBy(messages.threadId);
  for (const { id, threadId } of rows) {
    const updatedAt = await advanceThreadClock(transaction, threadId, { changesMessage: true });
    await transaction.update(messages).set({ updatedAt }).where(eq(messages.id, id));
  }
}
