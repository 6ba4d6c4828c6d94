import { LIMITS, NetworkError } from '@deskleaf/api-client';
import { randomBytes, randomInt } from 'node:crypto';

import { createErrorResponse } from '@test/fakeServer';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestContext } from '@test/testAccount';

import { createFileUploader } from './uploadFile';

const CHUNK_BYTES = LIMITS.uploadChunkBytes;

async function setUpUpload(sizeBytes: number) {
  const server = installFakeUploadServer();
  const context = await createTestContext();
  const content = randomBytes(sizeBytes);
  await context.adapters.files.write('file.pdf', content);
  const request = { key: 'key', kind: 'handout', path: 'file.pdf', sizeBytes } as const;
  const listRanges = () => server.requests.map(({ headers }) => headers.get('Content-Range'));
  return { server, context, content, request, listRanges, uploadFile: createFileUploader(context) };
}

it('asks for the offset, then sends chunks of uploadChunkBytes', async () => {
  const { uploadFile, request, listRanges } = await setUpUpload(CHUNK_BYTES + 10);

  await uploadFile(request);

  expect(listRanges()).toEqual([
    'bytes */5242890',
    'bytes 0-5242879/5242890',
    'bytes 5242880-5242889/5242890',
  ]);
});

it('sends only the bytes that the server lacks', async () => {
  const { uploadFile, request, server, content, listRanges } = await setUpUpload(CHUNK_BYTES + 10);
  server.filesByKey.set('key', content.subarray(0, CHUNK_BYTES));

  await uploadFile(request);

  expect(listRanges()).toEqual(['bytes */5242890', 'bytes 5242880-5242889/5242890']);
});

it('resumes a 50 MB upload that is cut at random requests to identical bytes', async () => {
  const { context, request, server, content } = await setUpUpload(LIMITS.handoutMaxBytes);
  let requestsUntilCut = 0;
  server.routes['PUT /files/:key'] = async (httpRequest) => {
    requestsUntilCut -= 1;
    if (requestsUntilCut > 0) return server.putFile(httpRequest);
    const isStoredBeforeCut = randomInt(2) === 0;
    if (isStoredBeforeCut) await server.putFile(httpRequest);
    throw new TypeError('Network request failed');
  };

  for (let isComplete = false; !isComplete;) {
    requestsUntilCut = randomInt(2, 6);
    isComplete = await createFileUploader(context)(request).then(
      () => true,
      (error) => (error instanceof NetworkError ? false : Promise.reject(error)),
    );
  }

  expect(server.filesByKey.get('key')?.equals(content)).toBe(true);
}, 60_000);

it("continues from the server's offset when the server loses its chunks", async () => {
  const { uploadFile, request, server, content } = await setUpUpload(CHUNK_BYTES + 10);
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() => undefined)
    .mockImplementationOnce(() => server.filesByKey.clear());

  await uploadFile({ ...request, onProgress });

  expect(server.filesByKey.get('key')?.equals(content)).toBe(true);
});

it('sends each chunk once when two callers upload one key', async () => {
  const { uploadFile, request, listRanges } = await setUpUpload(CHUNK_BYTES + 10);

  await Promise.all([uploadFile(request), uploadFile(request)]);

  expect(listRanges().filter((range) => !range?.includes('*'))).toHaveLength(2);
});

it('reads no byte of a file that is over the quota', async () => {
  const { uploadFile, request, server, context } = await setUpUpload(10);
  server.routes['PUT /files/:key'] = () => createErrorResponse(413, 'quota_exceeded');
  const readBytes = jest.spyOn(context.adapters.files, 'readBytes');

  await expect(uploadFile(request)).rejects.toMatchObject({ code: 'quota_exceeded' });
  expect(readBytes).not.toHaveBeenCalled();
});

it("treats a Wi-Fi portal's 200 as a lost connection", async () => {
  const { uploadFile, request, server } = await setUpUpload(10);
  server.routes['PUT /files/:key'] = () => ({ login: 'required' });

  await expect(uploadFile(request)).rejects.toBeInstanceOf(NetworkError);
});

it('treats a 200 with an empty body as a lost connection', async () => {
  const { uploadFile, request, server } = await setUpUpload(10);
  server.routes['PUT /files/:key'] = () => new Response('');

  await expect(uploadFile(request)).rejects.toBeInstanceOf(NetworkError);
});
