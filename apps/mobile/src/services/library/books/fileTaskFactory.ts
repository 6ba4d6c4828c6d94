import {
  getPageFileRank,
  ON_SCREEN_RANK,
  type CurrentPage,
  type PageFile,
  type PublisherFile,
} from './bookFiles';
import type { DownloadTask } from './downloadQueue';
import type { PublisherCache } from './publisherCache';

/** Creates download tasks whose rank follows the current page and the files that are on screen. */
export class FileTaskFactory {
  currentPage: CurrentPage | null = null;
  private readonly viewCountsByPath = new Map<string, number>();

  constructor(private readonly cache: PublisherCache) {}

  /** Ranks the page image at `path` as on screen, until the returned function is called. */
  markOnScreen(path: string): () => void {
    this.changeViewCount(path, 1);
    return () => this.changeViewCount(path, -1);
  }

  createOnScreenTask(file: PublisherFile): DownloadTask {
    return this.createTask(file, () => ON_SCREEN_RANK);
  }

  createPageTask(file: PageFile): DownloadTask {
    return this.createTask(file, () =>
      getPageFileRank(file, this.currentPage, !!this.viewCountsByPath.get(file.path)),
    );
  }

  private createTask(file: PublisherFile, getRank: () => number): DownloadTask {
    const run = (signal: AbortSignal) => this.cache.storeFile(file, signal);
    return { id: file.path, bookId: file.bookId, getRank, run };
  }

  private changeViewCount(path: string, difference: number): void {
    this.viewCountsByPath.set(path, (this.viewCountsByPath.get(path) ?? 0) + difference);
  }
}
