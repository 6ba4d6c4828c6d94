import { and, asc, eq, inArray, isNull, min } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { sendQueueEntries, type QueuedFile } from '@/database/schema/sendQueue';
import type { ErrorRecord } from '@/utils/common/userError';

export type QueueEntry<Payload = unknown> = Omit<
  typeof sendQueueEntries.$inferSelect,
  'payload'
> & { payload: Payload };

/** The part of a send handler that names an entry's kind and types its payload. */
interface EntryKind<Payload> {
  kind: string;
  send(payload: Payload, context: never): unknown;
}

interface NewQueueEntry<Payload> {
  id: string;
  partitionKey: string;
  payload: Payload;
  /** Uploaded, in order, before the handler's `send`. */
  files?: QueuedFile[];
}

/**
 * Adds an entry at the end of its partition, replacing any entry with the same `id`. Call it in the
 * transaction that writes the local effect; the queue starts sending after the commit.
 */
export async function enqueueSend<Payload>(
  transaction: Queryable,
  { kind }: EntryKind<Payload>,
  { files = [], ...entry }: NewQueueEntry<NoInfer<Payload>>,
): Promise<void> {
  await discardQueueEntry(transaction, entry.id);
  await transaction
    .insert(sendQueueEntries)
    .values({ ...entry, kind, files, createdAt: Date.now() });
}

/** Removes an entry and stops its upload. A request that is already in flight can still succeed. */
export async function discardQueueEntry(database: Queryable, id: string): Promise<void> {
  await database.delete(sendQueueEntries).where(eq(sendQueueEntries.id, id));
}

/** Makes a failed entry pending again. */
export async function retryQueueEntry(database: Queryable, id: string): Promise<void> {
  await database.update(sendQueueEntries).set({ failure: null }).where(eq(sendQueueEntries.id, id));
}

/** Returns the pending and failed entries of one kind, oldest first. */
export async function listQueueEntries<Payload>(
  database: Queryable,
  { kind }: EntryKind<Payload>,
  partitionKey?: string,
): Promise<QueueEntry<Payload>[]> {
  const partitionCondition =
    partitionKey === undefined ? undefined : eq(sendQueueEntries.partitionKey, partitionKey);
  const entries = await database
    .select()
    .from(sendQueueEntries)
    .where(and(eq(sendQueueEntries.kind, kind), partitionCondition))
    .orderBy(asc(sendQueueEntries.sequence));
  return entries as QueueEntry<Payload>[];
}

/** Returns the keys of the files that must stay on the device until their entries are sent. */
export async function getQueuedFileKeys(database: Queryable): Promise<Set<string>> {
  const entries = await database.select({ files: sendQueueEntries.files }).from(sendQueueEntries);
  return new Set(entries.flatMap(({ files }) => files.map((file) => file.key)));
}

/** Returns the first pending entry of each partition. */
export function listPartitionHeads(database: Queryable): Promise<QueueEntry[]> {
  const headSequences = database
    .select({ sequence: min(sendQueueEntries.sequence) })
    .from(sendQueueEntries)
    .where(isNull(sendQueueEntries.failure))
    .groupBy(sendQueueEntries.partitionKey);
  return database
    .select()
    .from(sendQueueEntries)
    .where(inArray(sendQueueEntries.sequence, headSequences))
    .orderBy(asc(sendQueueEntries.sequence));
}

export async function isEntryPending(database: Queryable, sequence: number): Promise<boolean> {
  const condition = and(eq(sendQueueEntries.sequence, sequence), isNull(sendQueueEntries.failure));
  return (await database.$count(sendQueueEntries, condition)) > 0;
}

export async function markEntryFailed(
  database: Queryable,
  id: string,
  failure: ErrorRecord,
): Promise<void> {
  await database.update(sendQueueEntries).set({ failure }).where(eq(sendQueueEntries.id, id));
}
