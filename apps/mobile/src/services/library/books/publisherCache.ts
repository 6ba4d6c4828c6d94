import type { AccountContext } from '@/services/common/accountContext';
import { downloadFile } from '@/services/common/downloadFile';

import type { PublisherFile } from './bookFiles';

/**
 * Tracks which publishers' files are on the device. Other accounts add and remove them between
 * this account's sessions, so each session lists the directories again and stores nothing.
 */
export class PublisherCache {
  private readonly storedPaths = new Set<string>();
  private readonly scansByDirectoryPath = new Map<string, Promise<void>>();

  constructor(private readonly context: Pick<AccountContext, 'adapters' | 'transferApi'>) {}

  /** Reliable once the file's directory has been scanned. */
  hasFile(path: string): boolean {
    return this.storedPaths.has(path);
  }

  scanDirectory(directoryPath: string): Promise<void> {
    const scan = this.scansByDirectoryPath.get(directoryPath) ?? this.readDirectory(directoryPath);
    this.scansByDirectoryPath.set(directoryPath, scan);
    return scan;
  }

  async storeFile({ fileKey, path }: PublisherFile, signal: AbortSignal): Promise<void> {
    await downloadFile(this.context, { fileKey, path, signal });
    this.storedPaths.add(path);
  }

  async removeFile(path: string): Promise<void> {
    await this.context.adapters.files.remove(path);
    this.storedPaths.delete(path);
  }

  async removeDirectory(directoryPath: string): Promise<void> {
    for (const path of this.storedPaths) {
      if (path.startsWith(`${directoryPath}/`)) this.storedPaths.delete(path);
    }
    await this.context.adapters.files.remove(directoryPath);
  }

  private async readDirectory(directoryPath: string): Promise<void> {
    const fileNames = await this.context.adapters.files.listFileNames(directoryPath);
    for (const fileName of fileNames) this.storedPaths.add(`${directoryPath}/${fileName}`);
  }
}
