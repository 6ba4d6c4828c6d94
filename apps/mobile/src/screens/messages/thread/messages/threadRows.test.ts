import { createMessage, createThread, getInstant } from '@test/classroomFixtures';

import { createThreadRows } from './threadRows';

function listRowTypes(input: object) {
  const openedThread = { readAt: getInstant(9), updatedAt: getInstant(9) };
  const defaults = {
    messages: [],
    queueEntries: [],
    userId: 'student-1',
    openedThread,
    hasOlderMessages: false,
  };
  return createThreadRows({ ...defaults, ...input }).map(({ type }) => type);
}

describe('createThreadRows', () => {
  it("shows one row when the server's copy arrives before the response to the send", () => {
    const message = createMessage();
    const queueEntries = [{ id: message.id, createdAt: Date.parse(message.sentAt) }];

    expect(listRowTypes({ messages: [message], queueEntries })).toEqual(['day', 'message']);
  });

  it('starts each day with a separator', () => {
    const messages = [1, 2, 2 + 24 * 3600].map((second) =>
      createMessage({ sentAt: getInstant(second) }),
    );

    expect(listRowTypes({ messages })).toEqual(['day', 'message', 'message', 'day', 'message']);
  });

  it("puts the unread divider after the user's own messages", () => {
    const messages = [
      createMessage({ sentAt: getInstant(1), senderId: 'student-1' }),
      createMessage({ sentAt: getInstant(2) }),
    ];
    const openedThread = { readAt: null, updatedAt: getInstant(2) };

    expect(listRowTypes({ messages, openedThread })).toEqual([
      'day',
      'message',
      'unreadDivider',
      'message',
    ]);
  });

  it('puts no divider above the loaded messages when older ones are also unread', () => {
    const messages = [createMessage({ sentAt: getInstant(5) })];
    const openedThread = createThread({ updatedAt: getInstant(5), unreadCount: 2 });

    expect(listRowTypes({ messages, openedThread, hasOlderMessages: true })).toEqual(['message']);
  });

  it("puts the divider after the teacher's messages from before the student joined", () => {
    const messages = [
      createMessage({ sentAt: getInstant(1), readBy: ['student-1'] }),
      createMessage({ sentAt: getInstant(3) }),
    ];
    const openedThread = createThread({ joinedAt: getInstant(2), updatedAt: getInstant(3) });

    expect(listRowTypes({ messages, openedThread })).toEqual([
      'day',
      'message',
      'unreadDivider',
      'message',
    ]);
  });

  it('puts no divider before a message that arrives while the thread is open', () => {
    const messages = [createMessage({ sentAt: getInstant(10) })];

    expect(listRowTypes({ messages })).toEqual(['day', 'message']);
  });
});
