import { NetworkError } from '@deskleaf/api-client';

import { createRangeResponse, installFakeServer } from '@test/fakeServer';
import { createTestContext } from '@test/testAccount';

import { DeviceFullError, downloadFile } from './downloadFile';

const CONTENT = Uint8Array.from({ length: 1024 ** 2 + 100 }, (_, index) => index % 251);
const REQUEST = { fileKey: 'key', path: 'publisher/file.webp' };

async function setUp(handler = (request) => createRangeResponse(request, CONTENT)) {
  const server = installFakeServer({ 'GET /files/:key': handler });
  const context = await createTestContext();
  return { server, context, files: context.adapters.files };
}

async function hasExpectedContent(files) {
  return Buffer.from(await files.readBytes(REQUEST.path, 0, CONTENT.length + 1)).equals(CONTENT);
}

it('stores a file of several chunks', async () => {
  const { context, files } = await setUp();

  await downloadFile(context, REQUEST);

  expect(await hasExpectedContent(files)).toBe(true);
});

it('resumes from the stored offset', async () => {
  const { server, context, files } = await setUp();
  await files.write(`${REQUEST.path}.part`, CONTENT.slice(0, 500));

  await downloadFile(context, REQUEST);

  expect(server.requests.map((request) => request.headers.get('Range'))).toEqual([
    'bytes=500-1049075',
  ]);
  expect(await hasExpectedContent(files)).toBe(true);
});

it('completes a partial file that already has every byte', async () => {
  const { context, files } = await setUp();
  await files.write(`${REQUEST.path}.part`, CONTENT);

  await downloadFile(context, REQUEST);

  expect(await hasExpectedContent(files)).toBe(true);
});

it('downloads once for concurrent calls', async () => {
  const { server, context } = await setUp();

  await Promise.all([downloadFile(context, REQUEST), downloadFile(context, REQUEST)]);

  expect(server.requests).toHaveLength(2);
});

it('does not store the page of a captive portal', async () => {
  const { context, files } = await setUp(() => new Response('<html>Sign in to Wi-Fi</html>'));

  await expect(downloadFile(context, REQUEST)).rejects.toThrow(NetworkError);

  expect(await files.listFileNames('publisher')).toEqual([]);
});

it('stops before the disk is full', async () => {
  const { context, files } = await setUp();
  jest.spyOn(files, 'getAvailableBytes').mockResolvedValue(CONTENT.length);

  await expect(downloadFile(context, REQUEST)).rejects.toThrow(DeviceFullError);
});
