import { createStore } from 'zustand';

import {
  findBookContent,
  listPendingDownloadIds,
  setDownloadPending,
  type BookContent,
} from '@/database/library/bookRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { getBookDirectoryPath } from '@/services/common/filePaths';

import { createBookContentLoader } from './bookContent';
import { TEXT_RANK, type PublisherFile } from './bookFiles';
import { ensureBookText } from './bookTexts';
import { DownloadQueue, URGENT_RANK, type PauseReason } from './downloadQueue';
import { FileTaskFactory } from './fileTaskFactory';
import { PageFileIndex } from './pageFileIndex';
import { PublisherCache } from './publisherCache';

export interface BookDownloadState {
  status: 'notDownloaded' | 'downloading' | 'downloaded' | 'failed' | PauseReason;
  percent: number;
}

/** Downloads books in the background and reports what is on the device. */
export class BookDownloads {
  /** States by book ID, after `inspectBook`. It also notifies when a file arrives or is removed. */
  readonly store = createStore<Record<string, BookDownloadState>>(() => ({}));

  /** Returns the book's pages, outline and extras. Only the first call needs the network. */
  readonly loadBookContent: (bookId: string) => Promise<BookContent>;

  private readonly cache: PublisherCache;
  private readonly queue: DownloadQueue;
  private readonly pageFiles: PageFileIndex;
  private readonly fileTasks: FileTaskFactory;
  private readonly pendingBookIds = new Set<string>();

  constructor(private readonly context: AccountContext) {
    this.loadBookContent = createBookContentLoader(context);
    this.cache = new PublisherCache(context);
    this.pageFiles = new PageFileIndex(this.cache);
    this.fileTasks = new FileTaskFactory(this.cache);
    this.queue = new DownloadQueue(context, () => this.publishStates(this.pendingBookIds));
    this.runInBackground(this.resumePendingDownloads());
  }

  /** Queues the book's text, and its page list, without which a search hit cannot open offline. */
  requestText(bookId: string): void {
    const run = async (signal: AbortSignal) => {
      await this.loadBookContent(bookId);
      await ensureBookText(this.context, bookId, signal);
    };
    this.queue.addTasks([{ id: `text:${bookId}`, bookId, getRank: () => TEXT_RANK, run }]);
  }

  /** Retries at once after a lost connection or a full device. */
  resume(): void {
    this.queue.resume();
  }

  /** Starts the book's download, or moves `pageIndex` and its neighbours to the front. */
  setCurrentPage(bookId: string, pageIndex: number): void {
    this.fileTasks.currentPage = { bookId, pageIndex };
    this.runInBackground(this.startDownload(bookId));
  }

  /** Resolves when the download is queued. It then continues across restarts until complete. */
  async startDownload(bookId: string): Promise<void> {
    if (!this.store.getState()[bookId]) await this.inspectBook(bookId);
    if (this.store.getState()[bookId]?.status === 'downloaded') return;
    const wasPending = this.pendingBookIds.has(bookId);
    this.pendingBookIds.add(bookId);
    this.queueBook(bookId);
    this.queue.resume();
    this.publishStates([bookId]);
    if (!wasPending) await setDownloadPending(this.context.database, bookId, true);
  }

  /** Replaces the page's images, which are stored but unreadable. Other pages stay. */
  async redownloadPage(bookId: string, pageIndex: number): Promise<void> {
    for (const file of this.pageFiles.listFiles(bookId)) {
      if (file.pageIndex === pageIndex) await this.cache.removeFile(file.path);
    }
    this.publishStates([bookId]);
    await this.startDownload(bookId);
  }

  /** Stops the download and removes the book's pages and extras. Annotations and the cover stay. */
  async removeDownload(bookId: string): Promise<void> {
    this.pendingBookIds.delete(bookId);
    await this.queue.cancelTasksOfBook(bookId);
    await this.cache.removeDirectory(getBookDirectoryPath(bookId));
    await this.inspectBook(bookId);
    this.queue.resume();
    await setDownloadPending(this.context.database, bookId, false);
  }

  measureDownload(bookId: string): Promise<number> {
    return this.context.adapters.files.getDirectorySize(getBookDirectoryPath(bookId));
  }

  /** Derives the book's state from its files and puts it in `store`. */
  async inspectBook(bookId: string): Promise<void> {
    if (!this.pageFiles.hasBook(bookId)) {
      const content = await findBookContent(this.context.database, bookId);
      if (content) await this.pageFiles.addBook(bookId, content);
    }
    this.publishStates([bookId]);
  }

  hasFile(path: string): boolean {
    return this.cache.hasFile(path);
  }

  /** Downloads `file` ahead of the others, until the returned function is called. */
  requestFile(file: PublisherFile): () => void {
    this.runInBackground(this.queueFile(file));
    return this.fileTasks.markOnScreen(file.path);
  }

  private async queueFile(file: PublisherFile): Promise<void> {
    await this.cache.scanDirectory(file.path.slice(0, file.path.lastIndexOf('/')));
    if (this.cache.hasFile(file.path)) return this.publishStates([]);
    if (this.queue.hasTask(file.path)) return;
    this.queue.addTasks([this.fileTasks.createOnScreenTask(file)]);
  }

  private async resumePendingDownloads(): Promise<void> {
    const bookIds = await listPendingDownloadIds(this.context.database);
    for (const bookId of bookIds) this.pendingBookIds.add(bookId);
    for (const bookId of bookIds) this.queueBook(bookId);
    for (const bookId of bookIds) await this.inspectBook(bookId);
  }

  /** Queues the missing images or, while they are unknown, a task that loads the page list first. */
  private queueBook(bookId: string): void {
    if (this.pageFiles.hasBook(bookId)) {
      const missingFiles = this.pageFiles.listMissingFiles(bookId);
      this.queue.addTasks(missingFiles.map((file) => this.fileTasks.createPageTask(file)));
      return;
    }
    const run = async (signal: AbortSignal) => {
      await this.pageFiles.addBook(bookId, await this.loadBookContent(bookId));
      if (!signal.aborted) this.queueBook(bookId);
    };
    this.queue.addTasks([{ id: bookId, bookId, getRank: () => URGENT_RANK, run }]);
  }

  private getDownloadState(bookId: string): BookDownloadState {
    const { isComplete, percent } = this.pageFiles.getProgress(bookId);
    if (isComplete) return { status: 'downloaded', percent };
    if (!this.pendingBookIds.has(bookId)) return { status: 'notDownloaded', percent };
    if (!this.queue.hasTasksOfBook(bookId)) return { status: 'failed', percent };
    return { status: this.queue.pauseReason ?? 'downloading', percent };
  }

  private publishStates(bookIds: Iterable<string>): void {
    const entries = [...bookIds].map((bookId) => [bookId, this.getDownloadState(bookId)] as const);
    for (const [bookId, { status }] of entries) {
      // Clearing the flag keeps a download that another account removes from restarting by itself.
      if (status === 'downloaded' && this.pendingBookIds.delete(bookId)) {
        this.runInBackground(setDownloadPending(this.context.database, bookId, false));
      }
    }
    this.store.setState(Object.fromEntries(entries));
  }

  private runInBackground(operation: Promise<void>): void {
    operation.catch((error: unknown) => {
      if (!this.context.signal.aborted) console.error('A book download step failed', error);
    });
  }
}
