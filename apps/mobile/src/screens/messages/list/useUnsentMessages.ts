import { sendQueueEntries } from '@/database/schema/sendQueue';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { messageHandler } from '@/services/messages/messageHandler';
import type { PreviewContent } from '@/utils/messages/threadText';

export interface UnsentSummary {
  /** `failed` when any of the thread's messages was rejected. */
  state: 'waiting' | 'failed';
  /** The content of the newest one. */
  content: PreviewContent;
}

/** Summarises each thread's queued messages, by thread ID. */
export function useUnsentMessages(): Record<string, UnsentSummary> | undefined {
  return useLocalQuery({
    queryKey: ['unsentSummaries'],
    tables: [sendQueueEntries],
    read: async (database) => {
      const summaries: Record<string, UnsentSummary> = {};
      for (const { payload, failure } of await listQueueEntries(database, messageHandler)) {
        const { thread, text, homework, attachments } = payload;
        summaries[thread.id] = {
          state: failure ? 'failed' : (summaries[thread.id]?.state ?? 'waiting'),
          content: {
            text,
            homeworkTitle: homework?.title ?? null,
            attachmentTitle: attachments[0]?.title ?? null,
          },
        };
      }
      return summaries;
    },
  }).data;
}
