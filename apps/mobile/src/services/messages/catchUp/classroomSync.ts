import { unwrap } from '@deskleaf/api-client';
import { Mutex, Semaphore } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { listClasses, replaceClasses } from '@/database/classes/classRepository';
import type { Queryable } from '@/database/database';
import { upsertMessages, type Message } from '@/database/messages/messageRepository';
import { listThreadRows, type ThreadRow } from '@/database/messages/threadRepository';
import { markSyncsCompleted } from '@/database/sync/completedSyncRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { coalesceRuns } from '@/services/common/coalesceRuns';
import { RetryTimer } from '@/services/common/retryTimer';
import { qualifyThreadTitle } from '@/utils/classes/personNames';
import { compareIsoDates } from '@/utils/common/compare';

import { catchUpThread, fetchOlderPage, fetchOpenHomework, isThreadBehind } from './messagePages';
import { replaceThreads } from './replaceThreads';
import { enqueueThreadRead } from './threadReads';

const MAX_PARALLEL_THREAD_FETCHES = 4;

interface ClassroomSyncStatus {
  /** True once this session has stored the server's classes and threads. */
  hasSynced: boolean;
  /** Why the latest catch-up failed, or `null`. */
  error: unknown;
}

interface AgendaRange {
  startDate: string;
  endDate: string;
  timeZone: string;
}

/** Keeps the device's classes, threads and messages equal to what the server shows this user. */
export class ClassroomSync {
  readonly status = createStore<ClassroomSyncStatus>(() => ({ hasSynced: false, error: null }));
  private readonly mutex = new Mutex();
  private readonly requestRun = coalesceRuns(() => this.runWithRetry(), this.mutex);
  private areClassesStale = true;
  private readonly retryTimer: RetryTimer;

  constructor(private readonly context: AccountContext) {
    this.retryTimer = new RetryTimer(context.signal);
  }

  /**
   * Resolves after a run that started after this call. Calls made during a run share the next one.
   * It never rejects: a failure goes to `status` and is retried.
   */
  catchUp({ includeClasses = false } = {}): Promise<void> {
    this.areClassesStale ||= includeClasses;
    return this.requestRun();
  }

  /** Stores a class change between runs, so no older response overwrites it, and catches up. */
  async applyClassChange(store: (transaction: Queryable) => Promise<void>): Promise<void> {
    await this.mutex.runExclusive(() => this.context.database.runTransaction(store));
    await this.catchUp({ includeClasses: true });
  }

  /** Extends a thread's history by one page, if it has an older one. */
  loadOlderMessages(threadId: string): Promise<void> {
    return fetchOlderPage(this.context, threadId);
  }

  /** Stores every message and homework of a date range. */
  async fetchAgenda(query: AgendaRange): Promise<void> {
    // A message is stored only when its thread is.
    if (!this.status.getState().hasSynced) await this.catchUp();
    const { items } = await unwrap(this.context.api.GET('/agenda', { params: { query } }));
    await this.storeMessages(items.map(({ message }) => message));
  }

  storeMessages(messages: Message[]): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      upsertMessages(transaction, messages),
    );
  }

  /** Marks the thread's stored messages read at once, and tells the server through the queue. */
  markThreadRead(threadId: string): Promise<void> {
    return this.context.database.runTransaction((transaction) =>
      enqueueThreadRead(transaction, threadId),
    );
  }

  private async runWithRetry(): Promise<void> {
    const { signal } = this.context;
    this.retryTimer.cancel();
    const includeClasses = this.areClassesStale;
    this.areClassesStale = false;
    try {
      await this.fetchLists(includeClasses);
      this.status.setState({ hasSynced: true });
      await this.fetchMessages();
      this.retryTimer.reset();
      this.status.setState({ error: null });
    } catch (error) {
      if (signal.aborted) return;
      this.areClassesStale ||= includeClasses;
      this.status.setState({ error });
      this.retryTimer.schedule(this.requestRun);
    }
  }

  private async fetchLists(includeClasses: boolean): Promise<void> {
    const { api, database, session } = this.context;
    const [threads, classes] = await Promise.all([
      unwrap(api.GET('/threads')),
      includeClasses ? unwrap(api.GET('/classes')) : null,
    ]);
    await database.runTransaction(async (transaction) => {
      if (classes) await replaceClasses(transaction, classes);
      const userId = session.profile.id;
      const classesById = new Map((await listClasses(transaction)).map((item) => [item.id, item]));
      const titledThreads = threads.map((thread) =>
        qualifyThreadTitle(thread, classesById.get(thread.classId), userId),
      );
      await replaceThreads(transaction, userId, titledThreads);
      await markSyncsCompleted(transaction, ['classroom']);
    });
  }

  private async fetchMessages(): Promise<void> {
    const rows = await listThreadRows(this.context.database);
    await this.catchUpThreads(rows.filter(isThreadBehind));
    if (rows.some((row) => row.isHomeworkStale)) await fetchOpenHomework(this.context);
  }

  /** Fetches the most recently active threads first. No request outlives the call. */
  private async catchUpThreads(rows: ThreadRow[]): Promise<void> {
    const semaphore = new Semaphore(MAX_PARALLEL_THREAD_FETCHES);
    const errors: unknown[] = [];
    const fetchThread = async (row: ThreadRow) => {
      if (errors.length > 0) return;
      await catchUpThread(this.context, row).catch((error: unknown) => errors.push(error));
    };
    rows.sort((first, second) => compareIsoDates(second.data.updatedAt, first.data.updatedAt));
    await Promise.all(rows.map((row) => semaphore.runExclusive(() => fetchThread(row))));
    if (errors.length > 0) throw errors[0];
  }
}
