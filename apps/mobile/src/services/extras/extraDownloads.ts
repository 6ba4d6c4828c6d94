import { Semaphore } from 'async-mutex';
import { createStore } from 'zustand';

import type { AccountContext } from '@/services/common/accountContext';
import { assertOnline } from '@/services/common/connectivity';
import { downloadFile } from '@/services/common/downloadFile';

import { listExtraFiles, type BookExtra, type ExtraFile } from './extraFiles';

const MAX_CONCURRENT_DOWNLOADS = 2;

export interface ExtraDownloadState {
  status: 'notDownloaded' | 'downloading' | 'downloaded';
  receivedBytes: number;
}

/** Downloads extras on request. Their state comes from the files, so it is never stored. */
export class ExtraDownloads {
  /** States by extra ID, after `inspect`. */
  readonly store = createStore<Record<string, ExtraDownloadState>>(() => ({}));

  private readonly semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private readonly abortControllersById = new Map<string, AbortController>();

  constructor(private readonly context: AccountContext) {}

  async inspect(extras: BookExtra[]): Promise<void> {
    const { files } = this.context.adapters;
    for (const extra of extras) {
      const sizes = await Promise.all(listExtraFiles(extra).map(({ path }) => files.getSize(path)));
      if (this.abortControllersById.has(extra.id)) continue;
      if (sizes.includes(null)) this.setState(extra, 'notDownloaded', 0);
      else this.setState(extra, 'downloaded', extra.sizeBytes);
    }
  }

  /**
   * Resolves when the extra is on the device, is already downloading, or is cancelled. Rejects at
   * once while offline. A later call resumes from the bytes that arrived.
   */
  async download(extra: BookExtra): Promise<void> {
    const status = this.store.getState()[extra.id]?.status;
    if (status === 'downloaded' || status === 'downloading') return;
    assertOnline(this.context.connectivity);
    const abortController = new AbortController();
    const { signal } = abortController;
    this.abortControllersById.set(extra.id, abortController);
    this.setState(extra, 'downloading', 0);
    try {
      await this.semaphore.runExclusive(() => this.downloadFiles(extra, signal));
      if (!signal.aborted) this.finish(extra, 'downloaded');
    } catch (error) {
      if (signal.aborted || this.context.signal.aborted) return;
      this.finish(extra, 'notDownloaded');
      throw error;
    }
  }

  cancel(extra: BookExtra): void {
    const abortController = this.abortControllersById.get(extra.id);
    if (!abortController) return;
    abortController.abort();
    this.finish(extra, 'notDownloaded');
  }

  async remove(extra: BookExtra): Promise<void> {
    for (const { path } of listExtraFiles(extra)) await this.context.adapters.files.remove(path);
    this.setState(extra, 'notDownloaded', 0);
  }

  private async downloadFiles(extra: BookExtra, signal: AbortSignal): Promise<void> {
    let completedBytes = 0;
    const onProgress = (receivedBytes: number) => {
      if (!signal.aborted) this.setState(extra, 'downloading', completedBytes + receivedBytes);
    };
    for (const file of listExtraFiles(extra)) {
      if (signal.aborted) return;
      await downloadFile(this.context, { ...file, signal, onProgress });
      await this.verifySize(file);
      completedBytes += file.sizeBytes;
    }
  }

  /** Removing the book's download meanwhile deletes the first bytes of a partial file. */
  private async verifySize({ path, sizeBytes }: ExtraFile): Promise<void> {
    const { files } = this.context.adapters;
    const storedBytes = await files.getSize(path);
    if (storedBytes === sizeBytes) return;
    await files.remove(path);
    throw new Error(`File ${path} has ${storedBytes} bytes instead of ${sizeBytes}`);
  }

  private finish(extra: BookExtra, status: 'downloaded' | 'notDownloaded'): void {
    this.abortControllersById.delete(extra.id);
    this.setState(extra, status, status === 'downloaded' ? extra.sizeBytes : 0);
  }

  private setState(extra: BookExtra, status: ExtraDownloadState['status'], receivedBytes: number) {
    this.store.setState({ [extra.id]: { status, receivedBytes } });
  }
}
