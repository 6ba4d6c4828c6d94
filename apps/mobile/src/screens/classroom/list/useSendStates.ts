import { sendQueueEntries } from '../../../database/schema/sendQueue';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

export type SendState = 'waiting' | 'failed';

/** Returns the state of each thread that has unsent messages, by thread ID. */
export function useSendStates(): Record<string, SendState> | undefined {
  return useLocalQuery({
    queryKey: ['threadSendStates'],
    tables: [sendQueueEntries],
    read: async (database) => {
      const states: Record<string, SendState> = {};
      for (const { lane, failure } of await database.select().from(sendQueueEntries))
        states[lane] = failure ? 'failed' : (states[lane] ?? 'waiting');
      return states;
    },
  }).data;
}
