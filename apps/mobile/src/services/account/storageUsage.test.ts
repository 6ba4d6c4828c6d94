import { enqueueSend } from '@/database/sync/sendQueueRepository';
import { importRecording } from '@/services/library/imports/importFile';
import { installFakeServer } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { measureDeviceStorage, removeBackedUpFiles } from './storageUsage';

async function setUpRecording({ isOnServer }) {
  const context = await createTestContext();
  const uri = context.adapters.files.addExternalFile('recording.m4a', 'audio');
  const item = await importRecording(context, { uri, extension: 'm4a', durationSec: 3 }, 'Reply');
  installFakeServer({
    'GET /library': () => ({ usedBytes: 0, handouts: [], media: isOnServer ? [item] : [] }),
  });
  return { context, item };
}

it.each([
  [true, 0],
  [false, 5],
])('with isOnServer %s, leaves %i bytes of a recording', async (isOnServer, expectedBytes) => {
  const { context } = await setUpRecording({ isOnServer });

  await removeBackedUpFiles(context);

  expect((await measureDeviceStorage(context)).fileBytes).toBe(expectedBytes);
});

it('keeps a backed-up file that a queued send refers to', async () => {
  const { context, item } = await setUpRecording({ isOnServer: true });
  const files = [{ key: item.fileKey, kind: 'audio', path: 'a' }];
  await enqueueSend(
    context.database,
    { kind: 'message' },
    { id: 'm', partitionKey: 't', payload: {}, files },
  );

  expect(await removeBackedUpFiles(context)).toBe(0);
});
