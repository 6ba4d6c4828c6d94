import type { Readable } from 'node:stream';

/** Inclusive byte offsets. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Immutable objects under UUID keys. A write is durable, and all or nothing, once it resolves. */
export abstract class FileStorage {
  abstract writeObject(key: string, content: Readable | Uint8Array): Promise<void>;

  /** Stores one part, replacing any with that index. All but the last have at least 5 MiB. */
  abstract writePart(
    key: string,
    partIndex: number,
    content: Readable,
    sizeBytes: number,
  ): Promise<void>;

  /** Writes the object from parts 0 to partCount - 1, which remain until `deleteParts`. */
  abstract joinParts(key: string, partCount: number): Promise<void>;

  abstract deleteParts(key: string): Promise<void>;

  /** Rejects before any byte is streamed when the object does not exist. */
  abstract readObject(key: string, range?: ByteRange): Promise<Readable>;

  /** Like `readObject`, but a chunk is valid only until the next one is requested. */
  async *readChunks(key: string, range: ByteRange): AsyncIterable<Uint8Array> {
    yield* await this.readObject(key, range);
  }

  /** Deletes the object and its parts. A missing key is not an error. */
  abstract deleteObject(key: string): Promise<void>;
}
