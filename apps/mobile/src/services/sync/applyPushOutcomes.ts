import type { Schemas } from '@deskleaf/api-client';

import type { Queryable } from '@/database/database';
import { findFileItem } from '@/database/library/fileItemRepository';
import { setDeletionTime } from '@/database/library/purgeRepository';
import { PURGE_REQUESTED } from '@/database/schema/library';
import { ALL_FIELDS } from '@/database/schema/sync';
import { deleteAnnotations } from '@/database/sync/annotationRecords';
import {
  clearRejections,
  deleteChanges,
  isItemRejected,
  rejectChanges,
  resendItem,
} from '@/database/sync/changeRepository';
import { findAnyItem, isAwaitingUpload } from '@/database/sync/itemRecords';
import type { AccountContext } from '@/services/common/accountContext';
import { enqueueItemUpload } from '@/services/library/itemUpdates';

import type { Batch, BatchEntry } from './readBatch';

type PathContext = Pick<AccountContext, 'directoryPath'>;

function getSequences(entries: BatchEntry[]): number[] {
  return entries.flatMap(({ sequences }) => sequences);
}

function getIds(entries: BatchEntry[]): string[] {
  return entries.map(({ change }) => change.id);
}

/** A deletion frees quota, and a resent item gives its annotations somewhere to go. */
function canUnblockChanges({ change: { fields } }: BatchEntry): boolean {
  return fields.includes('deletedAt') || fields.includes(ALL_FIELDS);
}

async function uploadFileAgain(transaction: Queryable, context: PathContext, itemId: string) {
  const item = await findFileItem(transaction, itemId);
  if (item) await enqueueItemUpload(transaction, context, { ...item, uploadState: 'local' });
}

/** Brings back an item that another device purged, unless this device has purged it too. */
async function recoverPurgedItem(transaction: Queryable, itemId: string, entries: BatchEntry[]) {
  const item = await findAnyItem(transaction, itemId);
  if (!item || item.deletedAt === PURGE_REQUESTED) {
    await deleteAnnotations(transaction, getIds(entries));
    await deleteChanges(transaction, getSequences(entries));
  } else if (!isAwaitingUpload(item) && !(await isItemRejected(transaction, itemId))) {
    await resendItem(transaction, itemId);
  }
}

/** Records the server's answer to a batch. A rejected change keeps its row and its data. */
export async function applyPushOutcomes(
  transaction: Queryable,
  context: PathContext,
  { sent, oversized, skipped }: Batch,
  { outcomes, serverTime }: Schemas['SyncPushResponse'],
): Promise<void> {
  const getEntries = (outcome: Schemas['SyncOutcome']) =>
    sent.filter((_entry, index) => outcomes[index] === outcome);

  const accepted = getEntries('accepted');
  await deleteChanges(transaction, getSequences([...accepted, ...skipped]));
  if (accepted.some(canUnblockChanges)) await clearRejections(transaction);
  const deleted = skipped.filter(({ change }) => change.fields.includes('deletedAt'));
  await setDeletionTime(transaction, getIds(deleted), serverTime);

  await rejectChanges(transaction, getSequences(oversized), 'invalid');
  for (const outcome of new Set(outcomes)) {
    if (outcome === 'accepted') continue;
    await rejectChanges(transaction, getSequences(getEntries(outcome)), outcome);
  }
  for (const { change } of getEntries('file_missing')) {
    if (change.type === 'item') await uploadFileAgain(transaction, context, change.itemId);
  }
  const orphans = getEntries('item_purged');
  for (const itemId of new Set(orphans.map(({ change }) => change.itemId))) {
    const entries = orphans.filter(({ change }) => change.itemId === itemId);
    await recoverPurgedItem(transaction, itemId, entries);
  }
}
