import type { Message } from '@/database/messages/messageRepository';
import type { QueueEntry } from '@/database/sync/sendQueueRepository';
import type { OutgoingMessage } from '@/services/messages/messageHandler';
import { getCalendarDate } from '@/utils/common/calendarDates';
import {
  includesFirstUnread,
  listUnreadMessages,
  type ThreadReadState,
} from '@/utils/messages/unreadMessages';

export type ThreadRow = { key: string } & (
  | { type: 'day'; date: string }
  | { type: 'unreadDivider' }
  | { type: 'message'; message: Message }
  | { type: 'outgoing'; entry: QueueEntry<OutgoingMessage> }
);

interface ThreadRowsInput {
  messages: Message[];
  queueEntries: QueueEntry<OutgoingMessage>[];
  userId: string;
  hasOlderMessages: boolean;
  /** The thread as it was when it was opened. The divider stays where that puts it. */
  openedThread: ThreadReadState;
}

function findFirstUnread({ messages, userId, openedThread, hasOlderMessages }: ThreadRowsInput) {
  if (hasOlderMessages && !includesFirstUnread(messages, openedThread, userId)) return undefined;
  return listUnreadMessages(messages, openedThread, userId)[0];
}

/** Lists the sent messages and then the queued ones, with a separator where the day changes. */
export function createThreadRows(input: ThreadRowsInput): ThreadRow[] {
  const rows: ThreadRow[] = [];
  // The list holds its position by its first row, and a separator would stay above an older page.
  const oldestSentAt = input.hasOlderMessages ? input.messages[0]?.sentAt : undefined;
  let currentDate = oldestSentAt ? getCalendarDate(oldestSentAt) : '';
  function addDaySeparator(instant: string | number) {
    const date = getCalendarDate(instant);
    if (date <= currentDate) return;
    currentDate = date;
    rows.push({ type: 'day', key: date, date });
  }

  const firstUnread = findFirstUnread(input);
  for (const message of input.messages) {
    addDaySeparator(message.sentAt);
    if (message === firstUnread) rows.push({ type: 'unreadDivider', key: 'unreadDivider' });
    rows.push({ type: 'message', key: message.id, message });
  }
  // The server's copy can arrive through a catch-up before the response to the send.
  const sentIds = new Set(input.messages.map(({ id }) => id));
  for (const entry of input.queueEntries.filter(({ id }) => !sentIds.has(id))) {
    addDaySeparator(entry.createdAt);
    rows.push({ type: 'outgoing', key: entry.id, entry });
  }
  return rows;
}
