import type { Queryable } from '@/database/database';
import { listKeptAttachments } from '@/database/messages/annotatedAttachmentRepository';
import { ATTACHMENT_TABLES } from '@/database/messages/attachmentRepository';
import { listDraftRows } from '@/database/messages/draftRepository';
import { listThreadRows } from '@/database/messages/threadRepository';
import { listLostMessages } from '@/database/messages/unconfirmedMessageRepository';
import { threads } from '@/database/schema/classroom';
import { drafts, unconfirmedMessages } from '@/database/schema/messaging';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { incompleteItems } from '@/database/schema/sync';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { hasDraftContent } from '@/services/messages/draftService';
import { messageHandler } from '@/services/messages/messageHandler';

async function readKeptItems(database: Queryable) {
  const threadsById = new Map((await listThreadRows(database)).map(({ id, data }) => [id, data]));
  const isClosed = (threadId: string) => !threadsById.get(threadId)?.canSend;
  const queueEntries = await listQueueEntries(database, messageHandler);
  return {
    lostMessages: await listLostMessages(database),
    unsentEntries: queueEntries.filter(
      ({ partitionKey, failure }) => failure && isClosed(partitionKey),
    ),
    draftRows: (await listDraftRows(database))
      .filter(({ threadId, data }) => isClosed(threadId) && hasDraftContent(data))
      .map((row) => ({
        ...row,
        threadTitle: threadsById.get(row.threadId)?.title ?? row.threadTitle,
      })),
    copies: await listKeptAttachments(database),
  };
}

/** The user's own content from threads that closed, and what a server restore has lost. */
export function useKeptItems() {
  return useLocalQuery({
    queryKey: ['keptItems'],
    // `incompleteItems` changes when another device's annotations arrive, but not with each stroke.
    tables: [
      ...ATTACHMENT_TABLES,
      threads,
      drafts,
      unconfirmedMessages,
      sendQueueEntries,
      incompleteItems,
    ],
    read: readKeptItems,
  });
}
