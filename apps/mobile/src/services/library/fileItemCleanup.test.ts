import { updateItem } from '@/database/library/libraryRepository';
import { requestPurge } from '@/database/library/purgeRepository';
import { enqueueSend } from '@/database/sync/sendQueueRepository';
import { createTestAdapters } from '@test/createTestAdapters';
import { createTestContext } from '@test/testAccount';

import { removePurgedFiles } from './fileItemCleanup';
import { importRecording } from './imports/importFile';

async function setUpPurgedItem() {
  const adapters = createTestAdapters();
  const context = await createTestContext({ adapters });
  const uri = adapters.files.addExternalFile('recording.m4a', 'audio');
  const item = await importRecording(context, { uri, extension: 'm4a', durationSec: 3 }, 'Reply');
  await updateItem(context.database, item.id, { deletedAt: Date.now() });
  await requestPurge(context.database, item.id);
  return { context, item, files: adapters.files };
}

it('removes the file of an item that is purged', async () => {
  const { context, files } = await setUpPurgedItem();

  await removePurgedFiles(context);

  expect(files.listPaths()).toEqual([]);
});

it('keeps the file of an item that is restored', async () => {
  const { context, item, files } = await setUpPurgedItem();
  await updateItem(context.database, item.id, { deletedAt: null });

  await removePurgedFiles(context);

  expect(files.listPaths()).toHaveLength(1);
});

it('keeps a file that a queued message refers to', async () => {
  const { context, item, files } = await setUpPurgedItem();
  await enqueueSend(
    context.database,
    { kind: 'message', send: jest.fn() },
    {
      id: 'm',
      partitionKey: 't',
      payload: {},
      files: [{ key: item.fileKey, kind: 'audio', path: 'a' }],
    },
  );

  await removePurgedFiles(context);

  expect(files.listPaths()).toHaveLength(1);
});
