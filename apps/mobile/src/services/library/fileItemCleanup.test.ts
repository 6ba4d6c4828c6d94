import { createTestAdapters } from '../../../test/createTestAdapters';
import { createTestContext } from '../../../test/testAccount';
import { findFileItem } from '../../database/fileItemRepository';
import { updateItem } from '../../database/libraryRepository';
import { enqueueSend } from '../../database/sendQueueRepository';
import { importRecording } from '../imports/importFile';
import { purgeExpiredFileItems } from './fileItemCleanup';

const DAY_MS = 24 * 60 * 60 * 1000;

async function setUpDeletedItem(ageDays: number) {
  const adapters = createTestAdapters();
  const context = await createTestContext({ adapters });
  const uri = adapters.files.addExternalFile('recording.m4a', 'audio');
  const item = await importRecording(context, { uri, extension: 'm4a', durationSec: 3 }, 'Reply');
  await updateItem(context.database, item.id, { deletedAt: Date.now() - ageDays * DAY_MS });
  return { context, item, files: adapters.files };
}

it('removes the rows and files of an item that was deleted 31 days ago', async () => {
  const { context, item, files } = await setUpDeletedItem(31);

  await purgeExpiredFileItems(context);

  expect(files.listPaths()).toEqual([]);
  expect(await findFileItem(context.database, item.id)).toBeNull();
});

it('keeps the file of an item that was deleted yesterday', async () => {
  const { context, files } = await setUpDeletedItem(1);

  await purgeExpiredFileItems(context);

  expect(files.listPaths()).toHaveLength(1);
});

it('keeps a file that a queued message refers to', async () => {
  const { context, item, files } = await setUpDeletedItem(31);
  await enqueueSend(
    context.database,
    { kind: 'message', send: jest.fn() },
    { id: 'm', lane: 't', payload: {}, files: [{ key: item.fileKey, kind: 'audio', path: 'a' }] },
  );

  await purgeExpiredFileItems(context);

  expect(files.listPaths()).toHaveLength(1);
});
