import { waitFor } from '@testing-library/react-native';

import { listClasses } from '@/database/classes/classRepository';
import {
  findMessage,
  listMessages,
  listThreadMessages,
} from '@/database/messages/messageRepository';
import { findThreadRow, listThreadRows } from '@/database/messages/threadRepository';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import { createThread, getInstant } from '@test/classroomFixtures';
import { installFakeClassroomServer } from '@test/fakeClassroomServer';
import { createErrorResponse } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { ClassroomSync } from './classroomSync';
import { threadReadHandler } from './threadReads';

const MESSAGES_ROUTE = 'GET /threads/:id/messages';

/** Returns a device that has caught up with a thread that holds `texts`. */
function createSyncedDevice(...texts) {
  return createDeviceReadUntil(0, ...texts);
}

/** Like `createSyncedDevice`, with the first `readCount` messages read. */
async function createDeviceReadUntil(readCount, ...texts) {
  const server = installFakeClassroomServer();
  const messages = texts.map((text) => server.addMessage(text));
  server.state.threads[0].readAt = messages[readCount - 1]?.sentAt ?? null;
  const { database, ...context } = await createTestContext();
  const sync = new ClassroomSync({ database, ...context });
  await sync.catchUp();
  return {
    server,
    sync,
    database,
    messages,
    getThread: async () => (await findThreadRow(database, 'thread-1')).data,
    listTexts: async () => (await listThreadMessages(database, 'thread-1')).map(({ text }) => text),
  };
}

describe('catch-up', () => {
  it('fetches every page of messages that were missed', async () => {
    const { server, sync, listTexts } = await createSyncedDevice('1');
    ['2', '3', '4', '5', '6'].forEach((text) => server.addMessage(text));

    await sync.catchUp();

    expect(await listTexts()).toEqual(['1', '2', '3', '4', '5', '6']);
  });

  it('leaves no gap when a newer message is stored before the catch-up', async () => {
    const { server, sync, listTexts } = await createSyncedDevice('1');
    server.addMessage('missed');
    await sync.storeMessages([server.addMessage('live')]);

    await sync.catchUp();

    expect(await listTexts()).toEqual(['1', 'missed', 'live']);
  });

  it('runs once more for the events that arrive during a run', async () => {
    const { server, sync, listTexts } = await createSyncedDevice();
    const getPage = server.routes[MESSAGES_ROUTE];
    let nextRuns;
    server.addMessage('missed');
    server.routes[MESSAGES_ROUTE] = (request) => {
      const page = getPage(request);
      server.routes[MESSAGES_ROUTE] = getPage;
      nextRuns = ['live 1', 'live 2'].map((text) => server.addMessage(text) && sync.catchUp());
      return page;
    };

    await sync.catchUp();
    await Promise.all(nextRuns);

    expect(await listTexts()).toEqual(['missed', 'live 1', 'live 2']);
    expect(server.countRequests('/threads')).toBe(3);
  });

  it('retries by itself after a failure', async () => {
    const { server, sync, listTexts } = await createSyncedDevice('1');
    const getPage = server.routes[MESSAGES_ROUTE];
    server.addMessage('2');
    server.routes[MESSAGES_ROUTE] = () => createErrorResponse(500, 'internal_error');
    await sync.catchUp();

    server.routes[MESSAGES_ROUTE] = getPage;

    await waitFor(async () => expect(await listTexts()).toEqual(['1', '2']), { timeout: 4000 });
  });

  it('fetches the classes in the run after a failed one that needed them', async () => {
    const { server, sync, database } = await createSyncedDevice();
    server.state.classes[0].name = 'Renamed';
    server.isOnline = false;
    await sync.catchUp({ includeClasses: true });
    server.isOnline = true;

    await sync.catchUp();

    expect(await listClasses(database)).toMatchObject([{ name: 'Renamed' }]);
  });

  it('requests no messages for an unchanged thread', async () => {
    const { server, sync } = await createSyncedDevice('1');

    await sync.catchUp();

    expect(server.countRequests('/threads/thread-1/messages')).toBe(1);
  });

  it('keeps a correction when an older response arrives later', async () => {
    const { server, sync, messages, listTexts } = await createSyncedDevice('original');
    const staleMessage = { ...messages[0] };
    server.changeMessage(messages[0], { text: 'corrected' });
    await sync.catchUp();

    await sync.storeMessages([staleMessage]);

    expect(await listTexts()).toEqual(['corrected']);
  });

  it('refreshes homework when a student joins its audience', async () => {
    const { server, sync, database } = await createSyncedDevice();
    const homework = { dueDate: '2027-01-12', assignedTo: [] };
    const message = server.addMessage('', { homework });
    await sync.catchUp();
    server.changeMessage(message, { homework: { ...homework, assignedTo: ['student-1'] } });

    await sync.catchUp();

    expect((await findMessage(database, message.id)).homework.assignedTo).toEqual(['student-1']);
  });
});

describe('history', () => {
  it('starts with the pages back to the first unread message', async () => {
    const { listTexts } = await createDeviceReadUntil(3, '1', '2', '3', '4', '5', '6', '7', '8');

    expect(await listTexts()).toEqual(['3', '4', '5', '6', '7', '8']);
  });

  it('loads one older page at a time', async () => {
    const { sync, listTexts } = await createDeviceReadUntil(5, '1', '2', '3', '4', '5');

    await sync.loadOlderMessages('thread-1');

    expect(await listTexts()).toEqual(['2', '3', '4', '5']);
  });

  it('hides a stored message that the loaded history has not reached', async () => {
    const { sync, messages, listTexts } = await createDeviceReadUntil(4, '1', '2', '3', '4');

    await sync.storeMessages([messages[0]]);

    expect(await listTexts()).toEqual(['3', '4']);
  });
});

describe('purging', () => {
  it('keeps only the private thread after the student leaves', async () => {
    const { server, sync, database } = await createSyncedDevice('for the class');
    const privateThread = createThread({ id: 'private', audienceType: 'student' });
    server.state.threads.push(privateThread);
    server.addMessage('for the student', { threadId: 'private' });
    await sync.catchUp();
    Object.assign(server.state, { classes: [], threads: [{ ...privateThread, archived: true }] });

    await sync.catchUp({ includeClasses: true });

    expect(await listClasses(database)).toEqual([]);
    expect(await listThreadRows(database)).toMatchObject([{ id: 'private' }]);
    expect(await listMessages(database, undefined)).toMatchObject([{ text: 'for the student' }]);
  });

  it('drops the earlier history of a student who left and rejoined while offline', async () => {
    const { server, sync, listTexts } = await createSyncedDevice('before');
    server.state.messages = [];
    server.state.threads[0].joinedAt = getInstant(1);
    server.addMessage('after');

    await sync.catchUp();

    expect(await listTexts()).toEqual(['after']);
  });

  it('does not store a late response for a purged thread', async () => {
    const { server, sync, database, messages } = await createSyncedDevice('1');
    server.state.threads = [];
    await sync.catchUp();

    await sync.storeMessages(messages);

    expect(await listMessages(database, undefined)).toEqual([]);
  });
});

describe('marking a thread read', () => {
  it('clears the count before the server knows, also across a catch-up', async () => {
    const { sync, getThread } = await createSyncedDevice('1', '2');

    await sync.markThreadRead('thread-1');
    await sync.catchUp();

    expect((await getThread()).unreadCount).toBe(0);
  });

  it('counts a message that arrives while the read cursor is queued', async () => {
    const { server, sync, getThread } = await createSyncedDevice('1', '2');
    await sync.markThreadRead('thread-1');
    server.addMessage('3');

    await sync.catchUp();

    expect((await getThread()).unreadCount).toBe(1);
  });

  it('queues a cursor that stops before messages the device has not fetched', async () => {
    const { server, sync, database, messages } = await createSyncedDevice('1');
    server.addMessage('missed');
    await sync.storeMessages([server.addMessage('own reply')]);

    await sync.markThreadRead('thread-1');

    expect(await listQueueEntries(database, threadReadHandler)).toMatchObject([
      { payload: { sentAt: messages[0].sentAt } },
    ]);
  });
});
