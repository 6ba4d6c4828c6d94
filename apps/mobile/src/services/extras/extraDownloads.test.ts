import { NetworkError } from '@deskleaf/api-client';

import { createExtra, createExtraMedia } from '@test/extraFixtures';
import { createRangeResponse, installFakeServer } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { ExtraDownloads } from './extraDownloads';

const extra = createExtra({ media: [createExtraMedia(), createExtraMedia()] });

async function createDownloads(content = new Uint8Array(4)) {
  const server = installFakeServer({
    'GET /files/:key': (request) => createRangeResponse(request, content),
  });
  const context = await createTestContext();
  const downloads = new ExtraDownloads(context);
  const getStatus = () => downloads.store.getState()[extra.id]?.status;
  return { server, context, downloads, getStatus };
}

it('reports the bytes received across the files of an extra', async () => {
  const { downloads } = await createDownloads();
  const receivedByteCounts = new Set();
  downloads.store.subscribe((states) => receivedByteCounts.add(states[extra.id]?.receivedBytes));

  await downloads.download(extra);

  expect([...receivedByteCounts]).toEqual([0, 4, 8]);
});

it('finds a download again after a restart', async () => {
  const { context, downloads } = await createDownloads();
  await downloads.download(extra);

  const restartedDownloads = new ExtraDownloads(context);
  await restartedDownloads.inspect([extra]);

  expect(restartedDownloads.store.getState()[extra.id]?.status).toBe('downloaded');
});

it('rejects without a request while offline', async () => {
  const { server, context, downloads } = await createDownloads();
  context.connectivity.setState({ isOnline: false });

  await expect(downloads.download(extra)).rejects.toThrow(NetworkError);
  expect(server.requests).toEqual([]);
});

it('requests no further file after a cancellation', async () => {
  const { server, downloads, getStatus } = await createDownloads();
  server.routes['GET /files/:key'] = (request) => {
    downloads.cancel(extra);
    return createRangeResponse(request, new Uint8Array(4));
  };

  await downloads.download(extra);

  expect(server.requests).toHaveLength(1);
  expect(getStatus()).toBe('notDownloaded');
});

it('discards a file of the wrong size', async () => {
  const { context, downloads } = await createDownloads(new Uint8Array(3));

  await expect(downloads.download(extra)).rejects.toThrow('has 3 bytes instead of 4');
  expect(await context.adapters.files.listFileNames('publisher/book-1')).toEqual([]);
});

it('removes the files of an extra', async () => {
  const { context, downloads, getStatus } = await createDownloads();
  await downloads.download(extra);

  await downloads.remove(extra);

  expect(await context.adapters.files.listFileNames('publisher/book-1')).toEqual([]);
  expect(getStatus()).toBe('notDownloaded');
});
