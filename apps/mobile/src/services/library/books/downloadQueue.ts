import { isTransientError } from '@deskleaf/api-client';

import type { AccountContext } from '@/services/common/accountContext';
import { DeviceFullError } from '@/services/common/downloadFile';
import { RetryTimer } from '@/services/common/retryTimer';

// iOS opens 4 connections per host and Android 5; the rest stay free for messages and uploads.
export const MAX_CONCURRENT_DOWNLOADS = 2;

/** The rank of a task that the user is waiting for, which gets the whole bandwidth. */
export const URGENT_RANK = 0;

export interface DownloadTask {
  id: string;
  /** The book whose download the task belongs to, or `null` for a cover. */
  bookId: string | null;
  /** The lowest rank runs first. It is read each time a task is selected. */
  getRank(): number;
  run(signal: AbortSignal): Promise<void>;
}

interface Run {
  task: DownloadTask;
  controller: AbortController;
  done: Promise<void>;
}

function isUrgent(task: DownloadTask): boolean {
  return task.getRank() === URGENT_RANK;
}

export type PauseReason = 'waiting' | 'deviceFull';

/**
 * Runs tasks by rank. An urgent task aborts the others, which run again after it. A transient error
 * or a full device pauses the queue and keeps the task; any other error drops that task alone.
 */
export class DownloadQueue {
  /** Why the latest attempt failed. It is cleared by a success, so a retry does not flicker. */
  pauseReason: PauseReason | null = null;

  private readonly tasks = new Map<string, DownloadTask>();
  private readonly runs = new Map<string, Run>();
  private isPaused = false;
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly context: Pick<AccountContext, 'signal'>,
    private readonly onChange: () => void,
  ) {
    this.retryTimer = new RetryTimer(context.signal);
  }

  hasTask(taskId: string): boolean {
    return this.tasks.has(taskId);
  }

  hasTasksOfBook(bookId: string): boolean {
    return [...this.tasks.values()].some((task) => task.bookId === bookId);
  }

  /** A task replaces a queued one with the same ID, and gives a running one its rank. */
  addTasks(tasks: DownloadTask[]): void {
    for (const task of tasks) {
      this.tasks.set(task.id, task);
      const run = this.runs.get(task.id);
      if (run) run.task = task;
    }
    this.startTasks();
  }

  /** Resolves when none of the book's tasks can write a file any more. */
  async cancelTasksOfBook(bookId: string): Promise<void> {
    const bookTasks = [...this.tasks.values()].filter((task) => task.bookId === bookId);
    const runs = bookTasks.flatMap((task) => this.runs.get(task.id) ?? []);
    for (const task of bookTasks) this.tasks.delete(task.id);
    for (const run of runs) run.controller.abort();
    await Promise.all(runs.map((run) => run.done));
  }

  resume(): void {
    this.retryTimer.cancel();
    this.isPaused = false;
    this.startTasks();
  }

  private selectNextTask(): DownloadTask | undefined {
    let nextTask: DownloadTask | undefined;
    let lowestRank = Infinity;
    for (const task of this.tasks.values()) {
      const rank = this.runs.has(task.id) ? Infinity : task.getRank();
      if (rank < lowestRank) [nextTask, lowestRank] = [task, rank];
    }
    return nextTask;
  }

  private startTasks(): void {
    if (this.isPaused || this.context.signal.aborted) return;
    const nextTask = this.selectNextTask();
    const runs = [...this.runs.values()];
    const isPreempting = (nextTask && isUrgent(nextTask)) || runs.some((run) => isUrgent(run.task));
    for (const run of runs) {
      if (isPreempting && !isUrgent(run.task)) run.controller.abort();
    }
    if (!nextTask || runs.length >= MAX_CONCURRENT_DOWNLOADS) return;
    if (isPreempting && !isUrgent(nextTask)) return;

    const controller = new AbortController();
    const done = this.runTask(nextTask, controller.signal);
    this.runs.set(nextTask.id, { task: nextTask, controller, done });
    this.startTasks();
  }

  private async runTask(task: DownloadTask, signal: AbortSignal): Promise<void> {
    try {
      await task.run(signal);
      this.tasks.delete(task.id);
      this.pauseReason = null;
      // The other download can have paused the queue, and its retry must stay scheduled.
      if (!this.isPaused) this.retryTimer.reset();
    } catch (error) {
      if (!signal.aborted && !this.context.signal.aborted) this.handleFailure(task, error);
    }
    this.runs.delete(task.id);
    this.startTasks();
    this.onChange();
  }

  private handleFailure(task: DownloadTask, error: unknown): void {
    const isDeviceFull = error instanceof DeviceFullError;
    if (!isDeviceFull && !isTransientError(error)) {
      this.tasks.delete(task.id);
      return;
    }
    this.pauseReason = isDeviceFull ? 'deviceFull' : 'waiting';
    if (this.isPaused) return;
    this.isPaused = true;
    // Space is freed outside the app or by removing a download, and both call `resume`.
    if (isDeviceFull) return;
    this.retryTimer.schedule(() => this.resume());
  }
}
