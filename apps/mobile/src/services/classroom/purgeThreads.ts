import type { Queryable } from '../../database/database';
import { deleteThreadMessages } from '../../database/messageRepository';
import { deleteThreads } from '../../database/threadRepository';

interface ThreadPurge {
  /** Threads that the user can no longer see. */
  removedThreadIds: string[];
  /** Threads that the user left and joined again. Their history is fetched anew. */
  resetThreadIds: string[];
}

/** Deletes what the user lost access to, in the transaction that stores the new thread list. */
export async function purgeThreads(
  transaction: Queryable,
  { removedThreadIds, resetThreadIds }: ThreadPurge,
): Promise<void> {
  await deleteThreadMessages(transaction, [...removedThreadIds, ...resetThreadIds]);
  await deleteThreads(transaction, removedThreadIds);
}
