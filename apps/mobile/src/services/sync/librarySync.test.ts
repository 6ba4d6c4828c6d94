import { waitFor } from '@testing-library/react-native';

import { findFileItem, setUploadState } from '@/database/library/fileItemRepository';
import { listDeletedItems, updateItem } from '@/database/library/libraryRepository';
import { DAY_MS } from '@/database/library/purgeRepository';
import { incompleteItems } from '@/database/schema/sync';
import { itemAdapter } from '@/database/sync/itemRecords';
import { importRecording } from '@/services/library/imports/importFile';
import { writeSnapshot } from '@/services/messages/attachments/snapshotAttachments';
import { createTestAdapters } from '@test/createTestAdapters';
import { installFakeServer } from '@test/fakeServer';
import { addNotebook } from '@test/libraryFixtures';
import { createTestAccount, createTestContext } from '@test/testAccount';

import { LibrarySync } from './librarySync';

let server: ReturnType<typeof installFakeServer>;

beforeEach(() => {
  server = installFakeServer();
});

async function setUpSync() {
  const adapters = createTestAdapters();
  const context = await createTestContext({ adapters });
  const sync = new LibrarySync(context);
  await sync.syncNow();
  return { context, sync, files: adapters.files };
}

async function setUpDeletedRecording(deletedAt: number) {
  const { context, sync, files } = await setUpSync();
  const uri = files.addExternalFile('recording.m4a', 'audio');
  const item = await importRecording(context, { uri, extension: 'm4a', durationSec: 3 }, 'Reply');
  await updateItem(context.database, item.id, { deletedAt });
  await sync.syncNow();
  return { context, sync, files };
}

it('sends a change without being asked', async () => {
  const { context, sync } = await setUpSync();

  await addNotebook(context.database);

  await waitFor(() => expect(sync.store.getState().pendingCount).toBe(1));
  await waitFor(() => expect(sync.store.getState().pendingCount).toBe(0), { timeout: 20_000 });
});

it('counts an offline change as pending', async () => {
  const { context, sync } = await setUpSync();
  server.isOnline = false;
  await addNotebook(context.database);

  await sync.syncNow();

  expect(sync.store.getState()).toMatchObject({ phase: 'failed', pendingCount: 1 });
});

it('sends an offline change after a reconnect', async () => {
  const { context, sync } = await setUpSync();
  server.isOnline = false;
  await addNotebook(context.database);
  await sync.syncNow();

  server.isOnline = true;
  await context.api.GET('/health');

  await waitFor(() => expect(sync.store.getState().pendingCount).toBe(0), { timeout: 20_000 });
});

it('sends nothing about media that was not shared', async () => {
  await setUpDeletedRecording(Date.now());

  const bodies = await Promise.all(server.requests.map((request) => request.text()));

  expect(bodies.join()).not.toContain('Reply');
});

it('keeps unshared media that was deleted under a wrong clock', async () => {
  const { context } = await setUpDeletedRecording(Date.parse('2001-01-01'));

  expect(await listDeletedItems(context.database, 'media')).toHaveLength(1);
});

it.each([
  { dayCount: 29, fileCount: 1 },
  { dayCount: 31, fileCount: 0 },
])('has $fileCount files of unshared media $dayCount server days after deletion', async (input) => {
  const { sync, files } = await setUpDeletedRecording(Date.now());
  const pull = server.routes['POST /sync/pull']!;
  const serverTime = Date.now() + input.dayCount * DAY_MS;
  server.routes['POST /sync/pull'] = (request) => ({ ...(pull(request) as object), serverTime });

  await sync.syncNow();

  expect(files.listPaths()).toHaveLength(input.fileCount);
});

it('rejects to attach a notebook offline while strokes are missing', async () => {
  server.isOnline = false;
  const account = await createTestAccount();
  await account.librarySync.syncNow();
  const { id } = await addNotebook(account.database);
  await account.database.insert(incompleteItems).values({ itemId: id, version: 7 });

  await expect(writeSnapshot(account, id)).rejects.toThrow('not on this device yet');
});

it('keeps an item that is being uploaded again when its purge is pulled', async () => {
  const { context, sync, files } = await setUpSync();
  const uri = files.addExternalFile('recording.m4a', 'audio');
  const item = await importRecording(context, { uri, extension: 'm4a', durationSec: 3 }, 'Reply');
  await setUploadState(context.database, item, 'uploading');
  await sync.syncNow();

  await itemAdapter.apply(context.database, [
    { type: 'item', id: item.id, itemId: item.id, data: null },
  ]);

  expect(await findFileItem(context.database, item.id)).toMatchObject({ deletedAt: null });
});
