import type { BookContent } from '@/database/library/bookRepository';
import { getBookDirectoryPath } from '@/services/common/filePaths';

import { listPageFiles, sumEstimatedBytes, type PageFile } from './bookFiles';
import type { PublisherCache } from './publisherCache';

/** Lists each book's page images, and compares them with the files on the device. */
export class PageFileIndex {
  private readonly filesByBookId = new Map<string, PageFile[]>();

  constructor(private readonly cache: PublisherCache) {}

  hasBook(bookId: string): boolean {
    return this.filesByBookId.has(bookId);
  }

  async addBook(bookId: string, content: BookContent): Promise<void> {
    await this.cache.scanDirectory(getBookDirectoryPath(bookId));
    this.filesByBookId.set(bookId, listPageFiles(bookId, content));
  }

  /** Returns no files before `addBook`. */
  listFiles(bookId: string): PageFile[] {
    return this.filesByBookId.get(bookId) ?? [];
  }

  listMissingFiles(bookId: string): PageFile[] {
    return this.listFiles(bookId).filter((file) => !this.cache.hasFile(file.path));
  }

  getProgress(bookId: string): { isComplete: boolean; percent: number } {
    if (!this.hasBook(bookId)) return { isComplete: false, percent: 0 };
    const missingFiles = this.listMissingFiles(bookId);
    if (missingFiles.length === 0) return { isComplete: true, percent: 100 };
    const missingFraction =
      sumEstimatedBytes(missingFiles) / sumEstimatedBytes(this.listFiles(bookId));
    return { isComplete: false, percent: Math.floor((1 - missingFraction) * 100) };
  }
}
