import { LIMITS, type Schemas } from '@deskleaf/api-client';

import type { Queryable } from '@/database/database';
import { listPendingChanges, type ChangeRow } from '@/database/sync/changeRepository';
import { findAnyItem, isAwaitingUpload } from '@/database/sync/itemRecords';
import { RECORD_ADAPTERS } from '@/database/sync/recordAdapters';

// Leaves room for the request's own fields.
const BATCH_MAX_BYTES = LIMITS.jsonBodyMaxBytes - 1024;

/** One record with the rows of `sync_changes` that it settles. */
export interface BatchEntry {
  change: Schemas['SyncChange'];
  sequences: number[];
}

export interface Batch {
  sent: BatchEntry[];
  /** Too large for any request. */
  oversized: BatchEntry[];
  /** Items without an uploaded file. The end of their upload marks them as changed again. */
  skipped: BatchEntry[];
}

function groupChanges(rows: ChangeRow[], dataById: Map<string, object>): BatchEntry[] {
  const entriesById = new Map<string, BatchEntry>();
  for (const { sequence, type, id, itemId, field, baseVersion } of rows) {
    const data = dataById.has(id) ? JSON.stringify(dataById.get(id)) : null;
    const entry: BatchEntry = entriesById.get(id) ?? {
      change: { type, id, itemId, data, fields: [], baseVersion },
      sequences: [],
    };
    entry.sequences.push(sequence);
    if (field) entry.change.fields.push(field);
    if (field === 'deletedAt' || field === 'isDeleted') entry.change.baseVersion = baseVersion;
    entriesById.set(id, entry);
  }
  return [...entriesById.values()];
}

async function listEntries(transaction: Queryable): Promise<BatchEntry[]> {
  const entries: BatchEntry[] = [];
  let remainingCount: number = LIMITS.syncBatchMaxRecords;
  for (const [type, adapter] of RECORD_ADAPTERS) {
    const rows = await listPendingChanges(transaction, type, remainingCount);
    if (rows.length === 0) continue;
    const ids = [...new Set(rows.map(({ id }) => id))];
    entries.push(...groupChanges(rows, await adapter.read(transaction, ids)));
    remainingCount -= rows.length;
  }
  return entries;
}

/** Reads the oldest pending changes that fit in one request, or `null` when there are none. */
export async function readBatch(transaction: Queryable): Promise<Batch | null> {
  const entries = await listEntries(transaction);
  if (entries.length === 0) return null;
  const batch: Batch = { sent: [], oversized: [], skipped: [] };
  let remainingBytes = BATCH_MAX_BYTES;
  for (const entry of entries) {
    const { type, id } = entry.change;
    const item = type === 'item' ? await findAnyItem(transaction, id) : null;
    const sizeBytes = new TextEncoder().encode(`${JSON.stringify(entry.change)},`).length;
    if (item && isAwaitingUpload(item)) {
      batch.skipped.push(entry);
    } else if (sizeBytes > BATCH_MAX_BYTES) {
      batch.oversized.push(entry);
    } else if (sizeBytes <= remainingBytes) {
      batch.sent.push(entry);
      remainingBytes -= sizeBytes;
    } else {
      break;
    }
  }
  return batch;
}
