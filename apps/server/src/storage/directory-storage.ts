import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { type ByteRange, FileStorage } from './file-storage.js';
import { getObjectPath, getPartPath, getPartsPrefix } from './storage-paths.js';

// Each download in progress holds one buffer of this size.
const READ_BUFFER_BYTES = 512 * 1024;

async function syncPath(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export class DirectoryStorage extends FileStorage {
  constructor(private readonly rootDirectory: string) {
    super();
  }

  async writeObject(key: string, content: Readable | Uint8Array): Promise<void> {
    await this.writeAtomically(key, this.getObjectPath(key), content);
    await this.deleteParts(key);
  }

  async writePart(key: string, partIndex: number, content: Readable): Promise<void> {
    await this.writeAtomically(key, this.getPartPath(key, partIndex), content);
  }

  async joinParts(key: string, partCount: number): Promise<void> {
    await this.writeAtomically(key, this.getObjectPath(key), this.readParts(key, partCount));
  }

  async deleteParts(key: string): Promise<void> {
    await rm(this.getPartsDirectory(key), { recursive: true, force: true, maxRetries: 3 });
  }

  async readObject(key: string, range?: ByteRange): Promise<Readable> {
    const handle = await open(this.getObjectPath(key));
    return handle.createReadStream(range);
  }

  /** Reuses one buffer: a new one for each chunk costs more in garbage collection than the read. */
  override async *readChunks(key: string, { start, end }: ByteRange): AsyncIterable<Uint8Array> {
    const buffer = Buffer.allocUnsafe(Math.min(READ_BUFFER_BYTES, end - start + 1));
    const handle = await open(this.getObjectPath(key));
    try {
      for (let position = start; position <= end;) {
        const length = Math.min(buffer.length, end - position + 1);
        const { bytesRead } = await handle.read(buffer, 0, length, position);
        if (bytesRead === 0) throw new Error(`key ${key} has no byte at position ${position}`);
        position += bytesRead;
        yield buffer.subarray(0, bytesRead);
      }
    } finally {
      await handle.close();
    }
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getObjectPath(key), { force: true });
    await this.deleteParts(key);
  }

  private async *readParts(key: string, partCount: number): AsyncIterable<Uint8Array> {
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      yield* createReadStream(this.getPartPath(key, partIndex));
    }
  }

  private async writeAtomically(
    key: string,
    path: string,
    content: AsyncIterable<Uint8Array> | Uint8Array,
  ): Promise<void> {
    // Kept among the key's parts, so that a file left by a crash is deleted with them.
    const temporaryPath = join(this.getPartsDirectory(key), `${randomUUID()}.tmp`);
    await mkdir(dirname(temporaryPath), { recursive: true });
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, content);
      await syncPath(temporaryPath);
      await rename(temporaryPath, path);
      await syncPath(dirname(path));
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  private getObjectPath(key: string): string {
    return join(this.rootDirectory, getObjectPath(key));
  }

  private getPartsDirectory(key: string): string {
    return join(this.rootDirectory, getPartsPrefix(key));
  }

  private getPartPath(key: string, partIndex: number): string {
    return join(this.rootDirectory, getPartPath(key, partIndex));
  }
}
