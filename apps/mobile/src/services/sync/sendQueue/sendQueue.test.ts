import { ApiError, LIMITS, NetworkError } from '@deskleaf/api-client';
import { waitFor } from '@testing-library/react-native';

import {
  discardQueueEntry,
  enqueueSend,
  getQueuedFileKeys,
  listQueueEntries,
  retryQueueEntry,
} from '@/database/sync/sendQueueRepository';
import { getBackoffDelayMs } from '@/services/common/backoff';
import { installFakeUploadServer } from '@test/fakeUploadServer';
import { createTestContext } from '@test/testAccount';

import { startSendQueue } from './sendQueue';

jest.mock('@/services/common/backoff');

const VIDEO = { key: 'video', kind: 'video', path: 'video.mp4' } as const;

beforeEach(() => jest.mocked(getBackoffDelayMs).mockReset().mockReturnValue(60_000));

function createApiError(statusCode: number, code: string, details?: object) {
  return new ApiError({ statusCode, code, message: `Rejected: ${code}`, details } as never);
}

async function setUpQueue(options = {}) {
  const server = installFakeUploadServer();
  const context = await createTestContext(options);
  const sentTexts: string[] = [];
  const handler = {
    kind: 'note',
    send: jest.fn(async (text: string) => text),
    onSent: jest.fn(async (_transaction, text: string) => void sentTexts.push(text)),
    onFailed: jest.fn(async () => undefined),
  };
  const queue = startSendQueue(context, [handler]);
  return {
    server,
    context,
    handler,
    queue,
    listEntries: () => listQueueEntries(context.database, handler),
    waitForSent: (texts: string[]) => waitFor(() => expect(sentTexts).toEqual(texts)),
    waitForAttempts: (count: number) =>
      waitFor(() => expect(handler.send).toHaveBeenCalledTimes(count)),
    enqueue: (text: string, entry = {}) =>
      context.database.runTransaction((transaction) =>
        enqueueSend(transaction, handler, { id: text, partitionKey: 'a', payload: text, ...entry }),
      ),
  };
}

/** Starts a two-chunk upload in partition `a` and holds its second chunk until `release`. */
async function setUpPausedUpload() {
  const setup = await setUpQueue();
  const { server, context, queue, enqueue } = setup;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  server.routes['PUT /files/:key'] = async (request) => {
    if (request.headers.get('Content-Range')?.includes(' 5242880-')) await released;
    return server.putFile(request);
  };
  await context.adapters.files.write(VIDEO.path, new Uint8Array(2 * LIMITS.uploadChunkBytes));
  await enqueue('video', { files: [VIDEO] });
  await waitFor(() => expect(queue.uploadProgress.getState()).toEqual({ video: 0.5 }), {
    timeout: 4000,
  });
  return { ...setup, release };
}

it('sends an entry once and removes it', async () => {
  const { enqueue, waitForSent, listEntries, handler } = await setUpQueue();

  await enqueue('one');

  await waitForSent(['one']);
  expect(await listEntries()).toEqual([]);
  expect(handler.send).toHaveBeenCalledTimes(1);
});

it('sends nothing from a transaction that rolls back', async () => {
  const { context, handler, enqueue, waitForSent } = await setUpQueue();

  const rolledBack = context.database.runTransaction(async (transaction) => {
    await enqueueSend(transaction, handler, { id: 'one', partitionKey: 'a', payload: 'one' });
    throw new Error('The local effect failed');
  });
  await expect(rolledBack).rejects.toThrow();
  await enqueue('two');

  await waitForSent(['two']);
});

it.each([
  ['a lost connection', new NetworkError('timeout')],
  ['a 429', createApiError(429, 'too_many_attempts')],
  ['a 500', createApiError(500, 'internal_error')],
])("keeps a partition's order while it retries after %s", async (_cause, error) => {
  const { handler, enqueue, waitForSent } = await setUpQueue();
  jest.mocked(getBackoffDelayMs).mockReturnValue(20);
  handler.send.mockRejectedValueOnce(error).mockRejectedValueOnce(error);

  await enqueue('one');
  await enqueue('two');

  await waitForSent(['one', 'two']);
  expect(jest.mocked(getBackoffDelayMs).mock.calls).toEqual([[1], [2]]);
});

it('ends the backoff on drain', async () => {
  const { handler, queue, enqueue, waitForSent, waitForAttempts } = await setUpQueue();
  handler.send.mockRejectedValueOnce(new NetworkError('timeout'));
  await enqueue('one');
  await waitForAttempts(1);

  queue.drain();

  await waitForSent(['one']);
});

it('marks a rejected entry failed and sends the next one', async () => {
  const { handler, enqueue, waitForSent, listEntries } = await setUpQueue();
  handler.send.mockRejectedValueOnce(createApiError(403, 'forbidden'));

  await enqueue('one');
  await enqueue('two');

  await waitForSent(['two']);
  const failure = { code: 'forbidden', message: 'Rejected: forbidden' };
  expect(await listEntries()).toMatchObject([{ id: 'one', failure }]);
  expect(handler.onFailed).toHaveBeenCalledWith(expect.anything(), 'one', failure);
});

it('sends a failed entry again on retry', async () => {
  const { context, handler, enqueue, waitForSent } = await setUpQueue();
  handler.send.mockRejectedValueOnce(createApiError(403, 'forbidden'));
  await enqueue('one');
  await waitFor(() => expect(handler.onFailed).toHaveBeenCalled());

  await retryQueueEntry(context.database, 'one');

  await waitForSent(['one']);
});

it('repeats an entry whose result could not be stored', async () => {
  const { handler, enqueue, waitForSent } = await setUpQueue();
  jest.mocked(getBackoffDelayMs).mockReturnValue(0);
  handler.onSent.mockRejectedValueOnce(new Error('database or disk is full'));

  await enqueue('one');

  await waitForSent(['one']);
});

it('leaves entries for the next session after a 401, in order', async () => {
  const first = await setUpQueue();
  first.handler.send.mockRejectedValue(createApiError(401, 'unauthenticated'));
  await first.enqueue('one');
  await first.waitForAttempts(1);
  await first.enqueue('two');

  const second = await setUpQueue({ session: first.context.session });

  await second.waitForSent(['one', 'two']);
  expect(first.handler.send).toHaveBeenCalledTimes(1);
});

it("does not send one account's entries from another account", async () => {
  const first = await setUpQueue();
  first.context.abort();
  await first.enqueue('private');

  const second = await setUpQueue({ adapters: first.context.adapters });
  await second.enqueue('own');

  await second.waitForSent(['own']);
  expect(first.handler.send).not.toHaveBeenCalled();
});

it('replaces a waiting entry that has the same ID', async () => {
  const { handler, enqueue, waitForSent, waitForAttempts } = await setUpQueue();
  handler.send.mockRejectedValueOnce(new NetworkError('timeout'));
  await enqueue('old', { id: 'same' });
  await waitForAttempts(1);

  await enqueue('new', { id: 'same' });

  await waitForSent(['new']);
});

it('makes at most four requests at once', async () => {
  const { handler, enqueue, waitForAttempts } = await setUpQueue();
  handler.send.mockReturnValue(new Promise(() => {}));

  for (const partitionKey of 'abcdef') await enqueue(partitionKey, { partitionKey });

  await waitForAttempts(4);
});

it('delays only its own partition during an upload', async () => {
  const { enqueue, waitForSent, release } = await setUpPausedUpload();

  await enqueue('same partition');
  await enqueue('other partition', { partitionKey: 'b' });
  await waitForSent(['other partition']);
  release();

  await waitForSent(['other partition', 'video', 'same partition']);
});

it('retains the keys of queued files until the acknowledgement', async () => {
  const { context, waitForSent, release } = await setUpPausedUpload();
  expect(await getQueuedFileKeys(context.database)).toEqual(new Set(['video']));

  release();
  await waitForSent(['video']);

  expect(await getQueuedFileKeys(context.database)).toEqual(new Set());
});

it('does not send an entry that is discarded during its upload', async () => {
  const { context, handler, enqueue, waitForSent, release } = await setUpPausedUpload();

  await discardQueueEntry(context.database, 'video');
  await enqueue('next');
  release();

  await waitForSent(['next']);
  expect(handler.send).toHaveBeenCalledTimes(1);
});

it('uploads a file again after file_missing', async () => {
  const { server, context, handler, enqueue, waitForSent } = await setUpQueue();
  await context.adapters.files.write(VIDEO.path, 'frames');
  handler.send.mockImplementationOnce(async () => {
    server.filesByKey.clear();
    throw createApiError(422, 'file_missing');
  });

  await enqueue('one', { files: [VIDEO] });

  await waitForSent(['one']);
  expect(server.filesByKey.get('video')?.toString()).toBe('frames');
});
