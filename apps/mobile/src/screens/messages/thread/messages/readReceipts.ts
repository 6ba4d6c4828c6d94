import type { Message } from '@/database/messages/messageRepository';
import type { Thread } from '@/database/messages/threadRepository';
import { getIntl } from '@/i18n/intl';

function wasMemberAt(
  { joinedAt, earlierMemberships }: Thread['readCursors'][number],
  instant: string,
) {
  return (
    joinedAt <= instant ||
    !!earlierMemberships?.some((period) => period.joinedAt <= instant && instant < period.leftAt)
  );
}

/** Returns the students who are expected to read a message, and those who have. Teacher only. */
export function getReadReceipts(message: Message, { readCursors }: Thread) {
  const { sentAt, senderId, homework, readBy } = message;
  const recipients = readCursors.filter(
    (cursor) =>
      cursor.studentId !== senderId &&
      (wasMemberAt(cursor, sentAt) || homework?.assignedTo.includes(cursor.studentId)),
  );
  const readers = recipients.filter(
    ({ studentId, readAt }) => (readAt ?? '') >= sentAt || readBy.includes(studentId),
  );
  return {
    recipientIds: recipients.map(({ studentId }) => studentId),
    readerIds: readers.map(({ studentId }) => studentId),
  };
}

export function describeReadReceipts(message: Message, thread: Thread): string | null {
  const { recipientIds, readerIds } = getReadReceipts(message, thread);
  if (recipientIds.length === 0) return null;
  if (thread.audienceType === 'student')
    return readerIds.length > 0
      ? getIntl().formatMessage({ id: 'messages.receipts.read', defaultMessage: 'Read' })
      : getIntl().formatMessage({ id: 'messages.receipts.unread', defaultMessage: 'Not read yet' });
  return getIntl().formatMessage(
    {
      id: 'messages.receipts.readCount',
      defaultMessage: 'Read by {readerCount, number} of {recipientCount, number}',
    },
    { readerCount: readerIds.length, recipientCount: recipientIds.length },
  );
}
