import type { Schemas } from '@deskleaf/api-client';

import { createMessagePreview } from '@/database/messages/messageRepository';
import { createClassRoom, createMessage, createThread, getInstant } from './classroomFixtures';
import { installFakeServer } from './fakeServer';

type Message = Schemas['Message'];

// Small, so that a few messages need several pages.
const PAGE_SIZE = 2;

function getPage(messages: Message[], query: URLSearchParams) {
  const since = query.get('since');
  if (since) {
    const changes = messages
      .filter(({ changedAt }) => changedAt > since)
      .sort((first, second) => first.changedAt.localeCompare(second.changedAt));
    return { items: changes.slice(0, PAGE_SIZE), hasMore: changes.length > PAGE_SIZE };
  }
  const before = query.get('before');
  const older = messages.filter(({ sentAt }) => !before || sentAt < before);
  return { items: older.slice(-PAGE_SIZE), hasMore: older.length > PAGE_SIZE };
}

/** Serves one class with one thread, `thread-1`, by the API's paging rules. */
export function installFakeClassroomServer() {
  let clockSec = 0;
  const state = {
    classes: [createClassRoom()],
    threads: [createThread()],
    messages: [] as Message[],
  };
  const listThreadMessages = (id: string) => state.messages.filter((item) => item.threadId === id);

  function describeThread(thread: Schemas['Thread']): Schemas['Thread'] {
    const messages = listThreadMessages(thread.id);
    const newest = messages.at(-1);
    return {
      ...thread,
      lastMessage: newest ? createMessagePreview(newest) : null,
      updatedAt:
        messages
          .map(({ changedAt }) => changedAt)
          .sort()
          .at(-1) ?? thread.updatedAt,
      unreadCount: messages.filter(({ sentAt }) => sentAt > (thread.readAt ?? '')).length,
    };
  }

  const server = installFakeServer({
    'GET /library': () => ({ books: [], handouts: [], media: [] }),
    'GET /classes': () => state.classes,
    'GET /threads': () => state.threads.map(describeThread),
    'GET /homework': () => ({
      items: state.messages.filter((item) => item.homework),
      hasMore: false,
    }),
    'GET /threads/:id/messages': (request) => {
      const { pathname, searchParams } = new URL(request.url);
      return getPage(listThreadMessages(pathname.split('/')[2] ?? ''), searchParams);
    },
  });

  return Object.assign(server, {
    state,
    addMessage(text: string, fields: Partial<Message> = {}): Message {
      const message = createMessage({ text, sentAt: getInstant((clockSec += 1)), ...fields });
      state.messages.push(message);
      return message;
    },
    changeMessage(message: Message, changes: Partial<Message>): void {
      Object.assign(message, changes, { changedAt: getInstant((clockSec += 1)) });
    },
    countRequests: (pathname: string) =>
      server.requests.filter(({ url }) => new URL(url).pathname === pathname).length,
  });
}
