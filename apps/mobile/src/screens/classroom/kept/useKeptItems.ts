import { listKeptAttachments } from '../../../database/attachmentRepository';
import type { Queryable } from '../../../database/database';
import { messages, threads } from '../../../database/schema/classroom';
import { storedAttachments } from '../../../database/schema/messaging';
import { sendQueueEntries } from '../../../database/schema/sendQueue';
import { listQueueEntries } from '../../../database/sendQueueRepository';
import { listThreadRows } from '../../../database/threadRepository';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { messageHandler } from '../../../services/messages/messageHandler';

async function readKeptItems(database: Queryable) {
  const writableIds = new Set(
    (await listThreadRows(database)).filter(({ data }) => data.canSend).map(({ id }) => id),
  );
  const queueEntries = await listQueueEntries(database, messageHandler);
  return {
    unsentEntries: queueEntries.filter(({ lane, failure }) => failure && !writableIds.has(lane)),
    copies: await listKeptAttachments(database),
  };
}

/** What stays from threads that closed: refused messages, and copies that the user annotated. */
export function useKeptItems() {
  return useLocalQuery({
    queryKey: ['keptItems'],
    tables: [threads, messages, storedAttachments, sendQueueEntries],
    read: readKeptItems,
  });
}
