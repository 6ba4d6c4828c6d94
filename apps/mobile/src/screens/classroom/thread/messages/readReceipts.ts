import type { Message } from '../../../../database/messageRepository';
import type { Thread } from '../../../../database/threadRepository';

/** Returns the students who can see a message, and those of them who have read it. Teacher only. */
export function getReadReceipts(message: Message, { readCursors }: Thread) {
  const { sentAt, senderId, homework, readBy } = message;
  const recipients = readCursors.filter(
    ({ studentId, joinedAt }) =>
      studentId !== senderId && (joinedAt <= sentAt || homework?.assignedTo.includes(studentId)),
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
  if (thread.audienceType === 'student') return readerIds.length > 0 ? 'Read' : 'Not read yet';
  return `Read by ${readerIds.length} of ${recipientIds.length}`;
}
