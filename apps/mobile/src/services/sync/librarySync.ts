import { ApiError, isTransientError } from '@deskleaf/api-client';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { Rejection } from '@/database/schema/sync';
import { clearRejections, countChanges } from '@/database/sync/changeRepository';
import { markSyncsCompleted } from '@/database/sync/completedSyncRepository';
import { TRACKED_TABLES } from '@/database/sync/trackedTables';
import { getIntl } from '@/i18n/intl';
import type { AccountContext } from '@/services/common/accountContext';
import { coalesceRuns } from '@/services/common/coalesceRuns';
import { subscribeToReconnect } from '@/services/common/connectivity';
import { RetryTimer } from '@/services/common/retryTimer';
import { removePurgedFiles } from '@/services/library/fileItemCleanup';
import { getUserMessage, UserError } from '@/utils/common/userError';

import { LibraryReplica } from './libraryReplica';

// Strokes that follow each other closely share one request.
const PUSH_DELAY_MS = 2000;
const RECONNECT_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 20_000;

export interface SyncStatus {
  /** `starting` lasts until the first run ends. `failed` means that the latest run did not finish. */
  phase: 'starting' | 'idle' | 'failed';
  /** The changed records that the server does not have, rejected ones included. */
  pendingCount: number;
  rejections: Rejection[];
  /** Why the latest run failed, or `null`. */
  error: unknown;
}

type ItemListener = (itemIds: Set<string>) => void;

/** Runs the library's sync after local changes, on reconnect, and periodically in the foreground. */
export class LibrarySync {
  readonly store = createStore<SyncStatus>(() => ({
    phase: 'starting',
    pendingCount: 0,
    rejections: [],
    error: null,
  }));

  private readonly replica: LibraryReplica;
  private readonly itemListeners = new Set<ItemListener>();
  private readonly requestRun = coalesceRuns(() => this.runSync());
  private readonly retryTimer: RetryTimer;
  private pushTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly context: AccountContext) {
    const { database, connectivity, signal } = context;
    this.retryTimer = new RetryTimer(signal);
    this.replica = new LibraryReplica(context, (itemIds) =>
      this.itemListeners.forEach((listener) => listener(itemIds)),
    );
    const unsubscribe = database.subscribe((tableNames) => {
      if (TRACKED_TABLES.some(({ name }) => tableNames.has(name))) this.schedulePush();
    });
    // Leaving the app syncs too, because the system may soon suspend it.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void this.syncNow();
      else if (appState === 'background') void this.requestRun();
    });
    // Without the delay, one failing route and one working route would retrigger each other at once.
    subscribeToReconnect(connectivity, signal, () => {
      if (this.retryTimer.failureCount > 0) this.scheduleRun(RECONNECT_DELAY_MS);
    });
    signal.addEventListener('abort', () => {
      unsubscribe();
      appStateSubscription.remove();
      clearTimeout(this.pushTimer);
      clearTimeout(this.pollTimer);
    });
    void this.syncNow();
  }

  /** Syncs at once, and offers rejected changes again. It never rejects: `store` has the result. */
  async syncNow(): Promise<void> {
    await clearRejections(this.context.database).catch((error) => this.reportError(error));
    await this.requestRun();
  }

  /** Counts the changed records that the server does not have, and updates `store`. */
  async countPendingChanges(): Promise<number> {
    const groups = await countChanges(this.context.database);
    const pendingCount = groups.reduce((total, group) => total + group.recordCount, 0);
    const rejections = groups.flatMap(({ rejection }) => rejection ?? []);
    this.store.setState({ pendingCount, rejections });
    return pendingCount;
  }

  /** Fetches the item's missing annotations. It throws a `UserError` when some stay missing. */
  async ensureAnnotations(itemId: string): Promise<void> {
    try {
      await this.replica.fetchAnnotations(itemId);
    } catch (cause) {
      throw new UserError(
        getIntl().formatMessage(
          {
            id: 'sync.annotationsMissing',
            defaultMessage: 'Some of the writing in this is not on this device yet. {reason}',
          },
          { reason: getUserMessage(cause) },
        ),
        { cause },
      );
    }
  }

  /** Fetches what other devices have written on the items, without waiting for the next run. */
  async refreshAnnotations(itemIds: string[]): Promise<void> {
    await this.replica.fetchLibrary();
    for (const itemId of itemIds) await this.replica.fetchAnnotations(itemId);
  }

  /** Calls `listener` when another device has changed the item or its annotations. */
  subscribeToItem(itemId: string, listener: () => void): () => void {
    const itemListener: ItemListener = (itemIds) => itemIds.has(itemId) && listener();
    this.itemListeners.add(itemListener);
    return () => void this.itemListeners.delete(itemListener);
  }

  private schedulePush(): void {
    if (this.pushTimer !== undefined || this.context.signal.aborted) return;
    this.countPendingChanges().catch((error) => this.reportError(error));
    this.pushTimer = setTimeout(() => {
      this.pushTimer = undefined;
      // After a failure, the backoff or the reconnect starts the next run.
      if (this.retryTimer.failureCount === 0) void this.requestRun();
    }, PUSH_DELAY_MS);
  }

  private async runSync(): Promise<void> {
    const { signal } = this.context;
    if (signal.aborted) return;
    clearTimeout(this.pollTimer);
    this.retryTimer.cancel();
    try {
      await this.replica.synchronize();
      await markSyncsCompleted(this.context.database, ['library']);
      await removePurgedFiles(this.context);
      this.retryTimer.reset();
      this.store.setState({ error: null });
    } catch (error) {
      this.store.setState({ error });
      this.retryTimer.schedule(() => this.runInForeground());
      this.reportError(error);
    }
    await this.countPendingChanges().catch((error) => this.reportError(error));
    const hasFailed = this.retryTimer.failureCount > 0;
    this.store.setState({ phase: hasFailed ? 'failed' : 'idle' });
    if (!hasFailed && !signal.aborted) this.scheduleRun(POLL_INTERVAL_MS);
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.pollTimer);
    this.pollTimer = setTimeout(() => this.runInForeground(), delayMs);
  }

  private runInForeground(): void {
    if (AppState.currentState !== 'background') void this.requestRun();
  }

  private reportError(error: unknown): void {
    const isSessionExpired = error instanceof ApiError && error.statusCode === 401;
    if (this.context.signal.aborted || isTransientError(error) || isSessionExpired) return;
    console.error('Library sync failed', error);
  }
}
