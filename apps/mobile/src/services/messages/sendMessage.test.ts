import { waitFor } from '@testing-library/react-native';

import { findItem } from '@/database/library/libraryRepository';
import { listThreadMessages } from '@/database/messages/messageRepository';
import { listQueueEntries } from '@/database/sync/sendQueueRepository';
import type { Account } from '@/services/account/account';
import { deleteItem } from '@/services/library/libraryItems';
import { createThread } from '@test/classroomFixtures';
import { addLocalFileItem, addTextNote, installFakeMessageServer } from '@test/fakeMessageServer';
import { createErrorResponse } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount } from '@test/testAccount';

import { createDraftAttachment } from './attachments/snapshotAttachments';
import { messageHandler } from './messageHandler';
import { sendMessage, type NewMessage } from './sendMessage';

function sendTestMessage(account: Account, fields: Partial<NewMessage>) {
  const defaults = { thread: createThread(), text: 'Hello', attachments: [], homework: null };
  return sendMessage(account, { ...defaults, ...fields });
}

function waitUntilSent(account: Account) {
  return waitFor(async () => {
    account.sendQueue.drain();
    expect(await listQueueEntries(account.database, messageHandler)).toEqual([]);
  });
}

async function restartAccount(account: Account) {
  await account.close();
  return createTestAccount({ session: account.session, adapters: account.adapters });
}

async function setUp(threads = [createThread()]) {
  const server = installFakeMessageServer(threads);
  const account = await createTestAccount();
  await account.classroomSync.catchUp();
  return { server, account };
}

describe('sendMessage', () => {
  it('offers no second send of a message that arrived before its sender left', async () => {
    const { server, account } = await setUp();
    server.routes['POST /messages'] = () => createErrorResponse(404, 'already_sent');

    await sendTestMessage(account, {});

    await waitFor(async () =>
      expect(await listQueueEntries(account.database, messageHandler)).toEqual([]),
    );
  });

  it('leaves one message when the response is dropped after the commit', async () => {
    const { server, account } = await setUp();
    const route = jest.fn(server.postMessage).mockImplementationOnce(async (request) => {
      await server.postMessage(request);
      throw new TypeError('Network request failed');
    });
    server.routes['POST /messages'] = route;

    await sendTestMessage(account, { text: 'Only once' });
    await waitUntilSent(account);

    expect(route).toHaveBeenCalledTimes(2);
    expect(server.state.messages).toMatchObject([{ text: 'Only once' }]);
    expect(await listThreadMessages(account.database, 'thread-1')).toHaveLength(1);
  });

  it('keeps the order within each of three threads across a restart', async () => {
    const threads = ['a', 'b', 'c'].map((id) => createThread({ id, audienceId: id }));
    const { server, account } = await setUp(threads);
    server.isOnline = false;
    const sendToAll = (sender: Account, text: string) =>
      Promise.all(threads.map((thread) => sendTestMessage(sender, { thread, text })));
    await sendToAll(account, 'first');
    await sendToAll(account, 'second');
    const restarted = await restartAccount(account);
    await sendToAll(restarted, 'third');

    server.isOnline = true;
    await waitUntilSent(restarted);

    for (const { id } of threads) {
      const received = server.state.messages.filter(({ threadId }) => threadId === id);
      expect(received.map(({ text }) => text)).toEqual(['first', 'second', 'third']);
    }
  });

  it('sends again when a Wi-Fi portal answers in place of the API', async () => {
    const { server, account } = await setUp();
    server.routes['POST /messages'] = jest
      .fn()
      .mockReturnValueOnce({ portal: 'Sign in' })
      .mockImplementation(server.postMessage);

    await sendTestMessage(account, { text: 'Through the portal' });
    await waitUntilSent(account);

    expect(server.state.messages).toMatchObject([{ text: 'Through the portal' }]);
  });

  it("sends a notebook's annotations as they were when Send was pressed", async () => {
    const { server, account } = await setUp();
    const { id } = await addNotebook(account.database);
    await addTextNote(account, id, 'written before');
    const notebook = await findItem(account.database, 'notebook', id);
    server.isOnline = false;
    await sendTestMessage(account, { attachments: [createDraftAttachment(notebook!)] });
    await addTextNote(account, id, 'written after');
    const restarted = await restartAccount(account);

    server.isOnline = true;
    await waitUntilSent(restarted);

    const { snapshotKey } = server.state.messages[0]!.attachments[0]!;
    const snapshot = JSON.parse(String(server.filesByKey.get(snapshotKey!)));
    expect(snapshot.annotations).toMatchObject([{ content: { text: 'written before' } }]);
  });

  it("uploads none of a handout's annotations by default", async () => {
    const { server, account } = await setUp();
    const handout = await addLocalFileItem(account, 'handout');
    await addTextNote(account, handout.id, 'answer key');

    await sendTestMessage(account, { attachments: [createDraftAttachment(handout)] });
    await waitUntilSent(account);

    expect([...server.filesByKey.keys()]).toEqual([handout.fileKey]);
  });

  it("sends a handout's annotations when the sender includes them", async () => {
    const { server, account } = await setUp();
    const handout = await addLocalFileItem(account, 'handout');
    await addTextNote(account, handout.id, 'a hint');
    const selection = { includesAnnotations: true };

    await sendTestMessage(account, {
      attachments: [{ ...createDraftAttachment(handout), selection }],
    });
    await waitUntilSent(account);

    const { snapshotKey } = server.state.messages[0]!.attachments[0]!;
    expect(String(server.filesByKey.get(snapshotKey!))).toContain('a hint');
  });

  it('uploads the file of an item that is deleted while its message waits', async () => {
    const { server, account } = await setUp();
    const audio = await addLocalFileItem(account, 'media');
    server.isOnline = false;
    await sendTestMessage(account, { attachments: [createDraftAttachment(audio)] });
    await deleteItem(account, audio);
    const restarted = await restartAccount(account);

    server.isOnline = true;
    await waitUntilSent(restarted);

    expect(String(server.filesByKey.get(audio.fileKey))).toBe('content');
    expect(server.itemsById.has(audio.id)).toBe(false);
  });

  it('shares an attached media item to the cloud', async () => {
    const { account } = await setUp();
    const audio = await addLocalFileItem(account, 'media');

    await sendTestMessage(account, { attachments: [createDraftAttachment(audio)] });

    await waitFor(async () =>
      expect(await findItem(account.database, 'media', audio.id)).toMatchObject({ shared: true }),
    );
  });

  it('sends the keys of an earlier attachment unchanged', async () => {
    const { server, account } = await setUp();
    const handout = await addLocalFileItem(account, 'handout');
    await sendTestMessage(account, { attachments: [createDraftAttachment(handout)] });
    await waitUntilSent(account);
    await deleteItem(account, handout);

    await sendTestMessage(account, { attachments: server.state.messages[0]!.attachments });
    await waitUntilSent(account);

    expect(server.state.messages[1]?.attachments).toMatchObject([{ fileKey: handout.fileKey }]);
  });
});
