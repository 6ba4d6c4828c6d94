import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { FileStorage } from '../../storage/file-storage.js';
import type { FileRow } from '../../database/schema/files.schema.js';
import type { BookAsset } from './book-assets.js';
import type { BookRows } from './book-import.repository.js';

/** Stores the files of one book and keeps their rows, so that a failed import can delete them. */
export class BookFileWriter {
  readonly rows: BookRows['files'] = [];

  constructor(
    private readonly storage: FileStorage,
    readonly catalogBookId: string,
  ) {}

  /** Returns the key of the new file. */
  async writeFile(
    asset: BookAsset,
    { key = randomUUID(), kind = 'bookAsset' }: Partial<Pick<FileRow, 'key' | 'kind'>> = {},
  ): Promise<string> {
    const { content, mimeType, extension, sizeBytes } = asset;
    this.rows.push({
      key,
      kind,
      catalogBookId: this.catalogBookId,
      mimeType,
      extension,
      sizeBytes,
    });
    await this.storage.writeObject(
      key,
      typeof content === 'string' ? createReadStream(content) : content,
    );
    return key;
  }

  async deleteFiles(): Promise<void> {
    for (const { key } of this.rows) await this.storage.deleteObject(key);
  }
}
