import { ApiError, isTransientError } from '@deskleaf/api-client';
import { Semaphore } from 'async-mutex';

import type { Queryable } from '@/database/database';
import {
  discardQueueEntry,
  isEntryPending,
  markEntryFailed,
  type QueueEntry,
} from '@/database/sync/sendQueueRepository';
import { createFileUploader } from '@/services/sync/uploadFile';
import { createErrorRecord } from '@/utils/common/userError';

import type { SendContext, SendHandler } from './sendHandler';

// Uploads have their own limit, so they never delay a plain request.
const MAX_CONCURRENT_REQUESTS = 4;

interface SendAttempt {
  entry: QueueEntry;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.statusCode === 401;
}

export function createEntrySender(context: SendContext, handlers: SendHandler[]) {
  const { database, adapters } = context;
  const uploadFile = createFileUploader(context);
  const requestSemaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);

  async function uploadFiles({ entry, signal, onProgress }: SendAttempt): Promise<void> {
    const sizes = await Promise.all(entry.files.map(({ path }) => adapters.files.getSize(path)));
    const totalBytes = sizes.reduce((sum: number, sizeBytes) => sum + (sizeBytes ?? 0), 0);
    let completedBytes = 0;
    for (const [fileIndex, file] of entry.files.entries()) {
      const sizeBytes = sizes[fileIndex];
      if (!sizeBytes) continue;
      await uploadFile({
        ...file,
        sizeBytes,
        signal,
        onProgress: (receivedBytes) => onProgress((completedBytes + receivedBytes) / totalBytes),
      });
      completedBytes += sizeBytes;
    }
  }

  async function uploadAndSend(handler: SendHandler, attempt: SendAttempt): Promise<unknown> {
    const { entry, signal } = attempt;
    await uploadFiles(attempt);
    return requestSemaphore.runExclusive(() => {
      if (signal.aborted) throw new Error(`The attempt for entry ${entry.id} was aborted`);
      return handler.send(entry.payload, context);
    });
  }

  async function deliverEntry(handler: SendHandler, attempt: SendAttempt): Promise<unknown> {
    try {
      return await uploadAndSend(handler, attempt);
    } catch (error) {
      const isFileMissing = error instanceof ApiError && error.code === 'file_missing';
      if (isFileMissing) return uploadAndSend(handler, attempt);
      throw error;
    }
  }

  /** Records an outcome, unless the entry was discarded or replaced during the attempt. */
  function recordOutcome(entry: QueueEntry, write: (transaction: Queryable) => Promise<void>) {
    return database.runTransaction(async (transaction) => {
      if (await isEntryPending(transaction, entry.sequence)) await write(transaction);
    });
  }

  /** Resolves once the entry is sent or marked failed. Rejects when it has to be tried again. */
  return async function sendEntry(attempt: SendAttempt): Promise<void> {
    const { entry, signal } = attempt;
    const handler = handlers.find(({ kind }) => kind === entry.kind);
    let result: unknown;
    try {
      if (!handler) throw new Error(`No send handler is registered for kind "${entry.kind}"`);
      result = await deliverEntry(handler, attempt);
    } catch (error) {
      if (signal.aborted || isTransientError(error) || isUnauthenticatedError(error)) throw error;
      const failure = createErrorRecord(error);
      return recordOutcome(entry, async (transaction) => {
        await markEntryFailed(transaction, entry.id, failure);
        await handler?.onFailed?.(transaction, entry.payload, failure);
      });
    }
    await recordOutcome(entry, async (transaction) => {
      await discardQueueEntry(transaction, entry.id);
      await handler.onSent?.(transaction, entry.payload, result);
    });
  };
}
