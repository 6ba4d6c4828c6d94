import { ApiError } from '@deskleaf/api-client';
import { Mutex } from 'async-mutex';
import { getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { sendQueueEntries } from '@/database/schema/sendQueue';
import {
  isEntryPending,
  listPartitionHeads,
  type QueueEntry,
} from '@/database/sync/sendQueueRepository';
import { RetryTimer } from '@/services/common/retryTimer';

import { createEntrySender, isUnauthenticatedError } from './entrySender';
import type { SendContext, SendHandler } from './sendHandler';

const TABLE_NAME = getTableName(sendQueueEntries);

export interface SendQueue {
  /** The uploaded fraction, 0 to 1, by entry ID. An entry has one only while it is uploading. */
  uploadProgress: StoreApi<Record<string, number>>;
  /** True for a partition that is waiting for the end of a rate limit. */
  rateLimitedPartitions: StoreApi<Record<string, boolean>>;
  /** Tries every partition now, without waiting for its backoff. */
  drain(): void;
}

/** The entry that a partition is sending, or waiting to send again. */
interface PartitionWorker {
  sequence: number;
  abortController: AbortController;
  endBackoff?: () => void;
}

function waitForBackoff(
  worker: PartitionWorker,
  retryTimer: RetryTimer,
  error: unknown,
): Promise<void> {
  const retryAfterSec = error instanceof ApiError ? error.details?.retryAfterSec : undefined;
  return new Promise((resolve) => {
    worker.endBackoff = resolve;
    retryTimer.schedule(resolve, (retryAfterSec ?? 0) * 1000);
  });
}

function stopWorker(worker: PartitionWorker): void {
  worker.abortController.abort();
  worker.endBackoff?.();
}

/** Sends the stored entries, and each one that is enqueued later, until `context.signal` aborts. */
export function startSendQueue(context: SendContext, handlers: SendHandler[]): SendQueue {
  const { database } = context;
  const sendEntry = createEntrySender(context, handlers);
  const uploadProgress = createStore<Record<string, number>>(() => ({}));
  const rateLimitedPartitions = createStore<Record<string, boolean>>(() => ({}));
  const workersByPartition = new Map<string, PartitionWorker>();
  const schedulingMutex = new Mutex();
  let isStopped = false;

  function clearProgress(entryId: string): void {
    const entries = Object.entries(uploadProgress.getState()).filter(([id]) => id !== entryId);
    uploadProgress.setState(Object.fromEntries(entries), true);
  }

  async function sendWithRetries(entry: QueueEntry, worker: PartitionWorker): Promise<void> {
    const { signal } = worker.abortController;
    const onProgress = (fraction: number) => uploadProgress.setState({ [entry.id]: fraction });
    const retryTimer = new RetryTimer(signal);
    while (!signal.aborted) {
      try {
        return await sendEntry({ entry, signal, onProgress }).finally(() =>
          clearProgress(entry.id),
        );
      } catch (error) {
        // The entries stay stored, and the account's next session sends them.
        if (isUnauthenticatedError(error)) stopQueue();
        if (signal.aborted) return;
        rateLimitedPartitions.setState({
          [entry.partitionKey]: error instanceof ApiError && error.statusCode === 429,
        });
        await waitForBackoff(worker, retryTimer, error);
        retryTimer.cancel();
        rateLimitedPartitions.setState({ [entry.partitionKey]: false });
      }
    }
  }

  function startWorker(entry: QueueEntry): void {
    const worker = { sequence: entry.sequence, abortController: new AbortController() };
    workersByPartition.set(entry.partitionKey, worker);
    void sendWithRetries(entry, worker).then(() =>
      // Released under the mutex, so that no earlier read of the table starts the entry again.
      schedulePartitions(() => workersByPartition.delete(entry.partitionKey)),
    );
  }

  async function updateWorkers(): Promise<void> {
    const heads = await listPartitionHeads(database);
    const headSequences = new Set(heads.map(({ sequence }) => sequence));
    for (const worker of workersByPartition.values()) {
      const isCurrent =
        headSequences.has(worker.sequence) || (await isEntryPending(database, worker.sequence));
      if (!isCurrent) stopWorker(worker);
    }
    if (!isStopped)
      heads
        .filter(({ partitionKey }) => !workersByPartition.has(partitionKey))
        .forEach(startWorker);
  }

  function schedulePartitions(prepare?: () => void): void {
    schedulingMutex
      .runExclusive(async () => {
        prepare?.();
        if (!isStopped) await updateWorkers();
      })
      .catch((error: unknown) => {
        if (!isStopped) console.error('Reading the send queue failed', error);
      });
  }

  const unsubscribe = database.subscribe((tableNames) => {
    if (tableNames.has(TABLE_NAME)) schedulePartitions();
  });

  function stopQueue(): void {
    isStopped = true;
    unsubscribe();
    workersByPartition.forEach(stopWorker);
  }

  context.signal.addEventListener('abort', stopQueue);
  schedulePartitions();

  return {
    uploadProgress,
    rateLimitedPartitions,
    drain() {
      workersByPartition.forEach((worker) => worker.endBackoff?.());
      schedulePartitions();
    },
  };
}
