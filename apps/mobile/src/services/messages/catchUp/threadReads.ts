import { unwrap } from '@deskleaf/api-client';

import type { Queryable } from '@/database/database';
import { findNewestSyncedSentAt } from '@/database/messages/messageRepository';
import { findThreadRow, updateThreadRow } from '@/database/messages/threadRepository';
import { discardQueueEntry, enqueueSend } from '@/database/sync/sendQueueRepository';
import type { SendHandler } from '@/services/sync/sendQueue/sendHandler';

function getEntryId(threadId: string): string {
  return `read:${threadId}`;
}

export const threadReadHandler: SendHandler<{ threadId: string; sentAt: string }> = {
  kind: 'threadRead',
  send: ({ threadId, sentAt }, { api }) =>
    unwrap(
      api.POST('/threads/{id}/read', { params: { path: { id: threadId } }, body: { sentAt } }),
    ),
  // A rejection means that the user has left the thread, so there is nothing to retry.
  onFailed: (transaction, { threadId }) => discardQueueEntry(transaction, getEntryId(threadId)),
};

export async function enqueueThreadRead(transaction: Queryable, threadId: string): Promise<void> {
  const row = await findThreadRow(transaction, threadId);
  const sentAt = row && (await findNewestSyncedSentAt(transaction, row));
  if (!row || !sentAt || sentAt <= (row.data.readAt ?? '')) return;
  const data = { ...row.data, readAt: sentAt, unreadCount: 0 };
  await updateThreadRow(transaction, threadId, { data });
  const id = getEntryId(threadId);
  await enqueueSend(transaction, threadReadHandler, {
    id,
    partitionKey: id,
    payload: { threadId, sentAt },
  });
}
