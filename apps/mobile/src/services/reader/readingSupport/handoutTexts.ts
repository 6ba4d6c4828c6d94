import { isTransientError, unwrap } from '@deskleaf/api-client';
import { getTableName } from 'drizzle-orm';

import {
  deleteHandoutText,
  insertHandoutText,
  listHandoutFiles,
  listHandoutTextIds,
  type HandoutFile,
} from '@/database/reader/handoutTextRepository';
import { handouts } from '@/database/schema/library';
import { storedAttachments } from '@/database/schema/messaging';
import type { AccountContext } from '@/services/common/accountContext';
import { subscribeToForeground, subscribeToReconnect } from '@/services/common/connectivity';
import { createTrigger } from '@/services/common/createTrigger';

const WATCHED_TABLE_NAMES = [handouts, storedAttachments].map(getTableName);

export async function downloadHandoutText(
  { transferApi, database }: AccountContext,
  { itemId, fileKey: key }: HandoutFile,
): Promise<void> {
  const text = await unwrap(transferApi.GET('/files/{key}/text', { params: { path: { key } } }));
  await database.runTransaction((transaction) => insertHandoutText(transaction, itemId, text));
}

async function reconcileHandoutTexts(context: AccountContext, rejectedIds: Set<string>) {
  const { database } = context;
  const storedIds = new Set(await listHandoutTextIds(database));
  const files = await listHandoutFiles(database);
  const currentIds = new Set(files.map((file) => file.itemId));
  for (const itemId of storedIds) {
    if (currentIds.has(itemId)) continue;
    await database.runTransaction((transaction) => deleteHandoutText(transaction, itemId));
  }
  for (const file of files) {
    if (!file.isUploaded || storedIds.has(file.itemId) || rejectedIds.has(file.itemId)) continue;
    try {
      await downloadHandoutText(context, file);
    } catch (error) {
      // The text view tries again and shows the cause.
      if (isTransientError(error) || context.signal.aborted) return;
      rejectedIds.add(file.itemId);
    }
  }
}

/** Keeps the text of exactly those handouts and received worksheets that the device has. */
export function startHandoutTextDownloads(context: AccountContext): void {
  const { connectivity, database, signal } = context;
  const rejectedIds = new Set<string>();
  const reconcile = createTrigger(context, () => reconcileHandoutTexts(context, rejectedIds));
  const unsubscribe = database.subscribe((tableNames) => {
    if (WATCHED_TABLE_NAMES.some((name) => tableNames.has(name))) reconcile();
  });
  signal.addEventListener('abort', unsubscribe);
  subscribeToReconnect(connectivity, signal, reconcile);
  subscribeToForeground(signal, reconcile);
  reconcile();
}
