import { ApiError, unwrap, type Schemas } from '@deskleaf/api-client';
import { Mutex } from 'async-mutex';

import type { Queryable } from '@/database/database';
import { listExpiredLocalItemIds, requestPurge } from '@/database/library/purgeRepository';
import { annotationAdapter } from '@/database/sync/annotationRecords';
import { getChangedIds, markRecordsChanged } from '@/database/sync/changeRepository';
import type { SyncRecord } from '@/database/sync/recordAdapter';
import { RECORD_ADAPTERS } from '@/database/sync/recordAdapters';
import {
  findItemCursor,
  getSyncState,
  resetSyncState,
  runUntracked,
  saveAnnotationCursor,
  saveLibraryCursor,
} from '@/database/sync/stateRepository';
import type { AccountContext } from '@/services/common/accountContext';

import { applyPushOutcomes } from './applyPushOutcomes';
import { readBatch } from './readBatch';
import { uploadMissingImages, type ImageUploadContext } from './uploadImages';

type ReplicaContext = ImageUploadContext & Pick<AccountContext, 'api'>;
type PullQuery = Pick<Schemas['SyncPullRequest'], 'stream' | 'cursor' | 'itemId'>;

/** Skips the records with a pending change: the server sends them again after merging it. */
async function applyLibraryRecords(transaction: Queryable, records: SyncRecord[]) {
  const changedItemIds: string[][] = [];
  for (const [type, adapter] of RECORD_ADAPTERS) {
    // A record that changed while the pages were fetched occurs twice. The later one is current.
    const recordsById = new Map(
      records.filter((record) => record.type === type).map((record) => [record.id, record]),
    );
    if (recordsById.size === 0) continue;
    for (const id of await getChangedIds(transaction, type)) recordsById.delete(id);
    changedItemIds.push(await adapter.apply(transaction, [...recordsById.values()]));
  }
  return changedItemIds.flat();
}

/** The device's side of the sync protocol. It has no timers; `LibrarySync` decides when it runs. */
export class LibraryReplica {
  // Each request and the storing of its response are one step, so responses apply in order.
  private readonly stepMutex = new Mutex();

  constructor(
    private readonly context: ReplicaContext,
    private readonly onItemsChanged: (itemIds: Set<string>) => void,
  ) {}

  /** Sends every pending change, then fetches the library and after it the annotations. */
  async synchronize(): Promise<void> {
    try {
      await this.exchangeRecords();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'sync_cursor_unknown')) throw error;
      await this.stepMutex.runExclusive(() => this.restartHistory());
      await this.exchangeRecords();
    }
  }

  async hasMissingAnnotations(itemId: string): Promise<boolean> {
    return (await findItemCursor(this.context.database, itemId)) !== null;
  }

  /** Learns which items have changed, without fetching their annotations. */
  fetchLibrary(): Promise<void> {
    return this.stepMutex.runExclusive(() => this.pullLibrary());
  }

  /** Fetches one item's missing annotations ahead of all others. */
  async fetchAnnotations(itemId: string): Promise<void> {
    if (!(await this.hasMissingAnnotations(itemId))) return;
    await this.stepMutex.runExclusive(async () => {
      let cursor = await findItemCursor(this.context.database, itemId);
      while (cursor !== null) {
        await this.pullAnnotations(cursor, itemId);
        cursor = await findItemCursor(this.context.database, itemId);
      }
    });
  }

  private async exchangeRecords(): Promise<void> {
    await this.repeatStep(() => this.pushBatch());
    await this.fetchLibrary();
    await this.repeatStep(async () => {
      const { annotationCursor, libraryCursor } = await getSyncState(this.context.database);
      if (annotationCursor >= libraryCursor) return false;
      return this.pullAnnotations(annotationCursor);
    });
    // Last, so that a slow upload delays no stroke.
    if (await uploadMissingImages(this.context)) await this.repeatStep(() => this.pushBatch());
  }

  /** Runs `step` until it resolves to false. `fetchAnnotations` can run between two steps. */
  private async repeatStep(step: () => Promise<boolean>): Promise<void> {
    let hasMore = true;
    while (hasMore) hasMore = await this.stepMutex.runExclusive(step);
  }

  /** The server has lost changes that this device saw, so the device offers all that it has. */
  private restartHistory(): Promise<void> {
    return this.context.database.runTransaction(async (transaction) => {
      await resetSyncState(transaction);
      await markRecordsChanged(transaction);
    });
  }

  private async getDevice() {
    const { deviceId, knownVersion } = await getSyncState(this.context.database);
    return { deviceId, knownVersion };
  }

  private async pushBatch(): Promise<boolean> {
    const { database, api } = this.context;
    const batch = await database.runTransaction(readBatch);
    if (!batch) return false;
    const body = { ...(await this.getDevice()), changes: batch.sent.map(({ change }) => change) };
    const response = await unwrap(api.POST('/sync/push', { body }));
    await runUntracked(database, response.version, (transaction) =>
      applyPushOutcomes(transaction, this.context, batch, response),
    );
    return true;
  }

  private async fetchPage(query: PullQuery): Promise<Schemas['SyncPullResponse']> {
    const body = { ...(await this.getDevice()), ...query };
    return unwrap(this.context.api.POST('/sync/pull', { body }));
  }

  /** Stores all pages at once, because an item can arrive before its collection. */
  private async pullLibrary(): Promise<void> {
    const { database } = this.context;
    const { libraryCursor } = await getSyncState(database);
    let page = await this.fetchPage({ stream: 'library', cursor: libraryCursor });
    const pages = [page];
    while (page.hasMore) {
      page = await this.fetchPage({ stream: 'library', cursor: page.cursor });
      pages.push(page);
    }
    if (page.cursor > libraryCursor) {
      const itemIds = await runUntracked(database, page.version, async (transaction) => {
        const annotatedItems = pages.flatMap((each) => each.annotatedItems);
        await saveLibraryCursor(transaction, page.cursor, annotatedItems);
        return applyLibraryRecords(
          transaction,
          pages.flatMap((each) => each.records),
        );
      });
      this.onItemsChanged(new Set(itemIds));
    }
    for (const itemId of await listExpiredLocalItemIds(database, page.serverTime)) {
      await database.runTransaction((transaction) => requestPurge(transaction, itemId));
    }
  }

  /** Resolves to whether more pages follow. */
  private async pullAnnotations(cursor: number, itemId?: string): Promise<boolean> {
    const page = await this.fetchPage({ stream: 'annotations', cursor, itemId });
    const itemIds = await runUntracked(this.context.database, page.version, async (transaction) => {
      await saveAnnotationCursor(transaction, page.cursor, itemId);
      return annotationAdapter.apply(transaction, page.records);
    });
    this.onItemsChanged(new Set(itemIds));
    return page.hasMore;
  }
}
