import type { Schemas } from '@deskleaf/api-client';

type Message = Schemas['Message'];

export type ThreadReadState = Pick<
  Schemas['Thread'],
  'readAt' | 'joinedAt' | 'updatedAt' | 'unreadCount'
>;

/** The client's form of the server's unread count. */
export function isUnread(
  { sentAt, senderId, kind, removed, readBy }: Message,
  { readAt, joinedAt }: Pick<ThreadReadState, 'readAt' | 'joinedAt'>,
  userId: string,
): boolean {
  // The teacher's messages from before a student joined are read, whatever the cursor.
  const isReadOnJoining = sentAt < joinedAt && readBy.includes(userId);
  const isRead = sentAt <= (readAt ?? '') || senderId === userId || isReadOnJoining;
  return !isRead && !removed && kind !== 'submission';
}

/** Returns the messages that `thread.unreadCount` counts. */
export function listUnreadMessages(messages: Message[], thread: ThreadReadState, userId: string) {
  return messages.filter(
    (message) => message.sentAt <= thread.updatedAt && isUnread(message, thread, userId),
  );
}

/** Whether `messages`, the end of a thread's history, go back as far as its first unread message. */
export function includesFirstUnread(
  messages: Message[],
  thread: ThreadReadState,
  userId: string,
): boolean {
  const isReadCursorReached = (messages[0]?.sentAt ?? '') <= (thread.readAt ?? '');
  return (
    isReadCursorReached || listUnreadMessages(messages, thread, userId).length >= thread.unreadCount
  );
}
