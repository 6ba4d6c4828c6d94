import { waitFor } from '@testing-library/react-native';

import { findFileItem } from '@/database/library/fileItemRepository';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { createTestAdapters } from '@test/createTestAdapters';
import { createErrorResponse } from '@test/fakeServer';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestAccount } from '@test/testAccount';

import { importFile } from './imports/importFile';
import { getItemFilePath } from './itemFiles';
import { enqueueItemUpload } from './itemUpdates';
import { deleteItem, renameItem, restoreItem } from './libraryItems';

let server: ReturnType<typeof installFakeUploadServer>;
beforeEach(() => {
  server = installFakeUploadServer();
});

async function setUpItem(kind: 'handout' | 'audio' = 'handout') {
  const adapters = createTestAdapters();
  const account = await createTestAccount({ adapters });
  const item = await importFile(account, {
    kind,
    file: { uri: adapters.files.addExternalFile('a', 'content'), name: 'First', sizeBytes: 7 },
    collectionId: null,
    usedBytes: 0,
    signal: account.signal,
    onCompressionProgress: jest.fn(),
  });
  const readItem = () => findFileItem(account.database, item.id);
  const waitForEmptyQueue = () =>
    waitFor(async () => expect(await account.database.$count(sendQueueEntries)).toBe(0));
  return { account, item, readItem, waitForEmptyQueue };
}

it('uploads an imported handout and marks it synced', async () => {
  const { item, readItem, waitForEmptyQueue } = await setUpItem();

  await waitForEmptyQueue();

  expect(server.filesByKey.get(item.fileKey)?.toString()).toBe('content');
  expect(await readItem()).toMatchObject({ uploadState: 'synced' });
});

it('uploads an offline import as soon as any request reaches the API', async () => {
  server.isOnline = false;
  const { account, waitForEmptyQueue } = await setUpItem();
  await waitFor(() => expect(account.connectivity.getState().isOnline).toBe(false));

  server.isOnline = true;
  await account.api.GET('/health');

  await waitForEmptyQueue();
  expect(server.itemsById.size).toBe(1);
});

it("creates the item again after a Wi-Fi portal's 200", async () => {
  const createItem = jest.fn(server.routes['POST /handouts']).mockReturnValueOnce({ login: true });
  server.routes['POST /handouts'] = createItem;
  const { account, item } = await setUpItem();

  await waitFor(() => {
    account.sendQueue.drain();
    expect(server.itemsById.has(item.id)).toBe(true);
  });
});

it('keeps the item and its file when the upload is rejected', async () => {
  server.routes['PUT /files/:key'] = () => createErrorResponse(413, 'quota_exceeded');
  const { account, item, readItem } = await setUpItem();

  await waitFor(async () => expect(await readItem()).toMatchObject({ uploadState: 'failed' }));

  expect(await account.adapters.files.getSize(getItemFilePath(account, item))).toBe(7);
});

it('uploads an item under the title that it got while offline', async () => {
  server.isOnline = false;
  const { account, item, waitForEmptyQueue } = await setUpItem();

  await renameItem(account, item, 'Second');
  server.isOnline = true;
  await account.api.GET('/health');

  await waitForEmptyQueue();
  expect(server.itemsById.get(item.id)?.title).toBe('Second');
});

it('releases an upload on the server when it is deleted before the response arrives', async () => {
  const createItem = server.routes['POST /handouts']!;
  server.routes['POST /handouts'] = async (request) => {
    await createItem(request);
    return createErrorResponse(500, 'internal_error');
  };
  const { account, item, waitForEmptyQueue } = await setUpItem();
  await waitFor(() => expect(server.itemsById.size).toBe(1));

  await deleteItem(account, item);

  await waitForEmptyQueue();
  expect([server.itemsById.size, server.filesByKey.size]).toEqual([0, 0]);
});

it('uploads the item again when its deletion is undone', async () => {
  const { account, item, waitForEmptyQueue } = await setUpItem();
  await deleteItem(account, item);
  await waitForEmptyQueue();

  await restoreItem(account, item);

  await waitForEmptyQueue();
  expect([server.itemsById.size, server.filesByKey.size]).toEqual([1, 1]);
});

it('does not upload unshared media when it is renamed', async () => {
  const { account, item, waitForEmptyQueue } = await setUpItem('audio');

  await renameItem(account, item, 'Second');

  await waitForEmptyQueue();
  expect(server.filesByKey.size).toBe(0);
});

it('marks media as shared after "Share to cloud"', async () => {
  const { account, item, readItem, waitForEmptyQueue } = await setUpItem('audio');

  await account.database.runTransaction((transaction) =>
    enqueueItemUpload(transaction, account, item),
  );

  await waitForEmptyQueue();
  expect(await readItem()).toMatchObject({ shared: true, uploadState: 'synced' });
});
