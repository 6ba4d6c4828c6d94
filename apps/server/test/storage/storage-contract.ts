import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits.js';
import type { ByteRange, FileStorage } from '../../src/storage/file-storage.js';

const PART_BYTES = LIMITS.uploadChunkBytes;

export function createFailingStream(sentBytes: number) {
  async function* generateBytes() {
    yield randomBytes(sentBytes);
    await setTimeout(100);
    throw new Error('The source failed');
  }
  return Readable.from(generateBytes());
}

/** The behaviour of every FileStorage. `listPaths` returns what the storage holds for a key. */
export function describeStorageContract(
  getStorage: () => FileStorage,
  listPaths: (key: string) => Promise<string[]>,
) {
  let storage: FileStorage;
  let key: string;

  beforeEach(() => {
    storage = getStorage();
    key = randomUUID();
  });

  async function readObject(range?: ByteRange) {
    return buffer(await storage.readObject(key, range));
  }

  function writePart(partIndex: number, content: Buffer) {
    return storage.writePart(key, partIndex, Readable.from([content]), content.length);
  }

  describe('writeObject', () => {
    it('stores a buffer', async () => {
      await storage.writeObject(key, Buffer.from('content'));

      expect(String(await readObject())).toBe('content');
    });

    it('stores a stream of several parts', async () => {
      const content = randomBytes(2 * PART_BYTES + 1);

      await storage.writeObject(key, Readable.from([content]));

      expect((await readObject()).equals(content)).toBe(true);
    });

    it.each([10, 2 * PART_BYTES + 1])(
      'stores nothing when the stream fails after %i bytes',
      async (sentBytes) => {
        const write = storage.writeObject(key, createFailingStream(sentBytes));

        await expect(write).rejects.toThrow('The source failed');
        expect(await listPaths(key)).toEqual([]);
      },
    );
  });

  describe('readObject', () => {
    it.each([
      [0, 0, '0'],
      [2, 4, '234'],
      [0, 9, '0123456789'],
    ])('returns bytes %i to %i', async (start, end, expected) => {
      await storage.writeObject(key, Buffer.from('0123456789'));

      expect(String(await readObject({ start, end }))).toBe(expected);
    });

    it('rejects a missing key before streaming', async () => {
      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it('rejects a key that is not a UUID', async () => {
      await expect(storage.readObject('../secret')).rejects.toThrow('is not a UUID');
    });
  });

  describe('readChunks', () => {
    it('yields a range that spans several chunks', async () => {
      const content = randomBytes(PART_BYTES);
      await storage.writeObject(key, content);

      const chunks = [];
      for await (const chunk of storage.readChunks(key, { start: 1, end: PART_BYTES - 2 })) {
        chunks.push(Buffer.from(chunk));
      }

      expect(Buffer.concat(chunks).equals(content.subarray(1, -1))).toBe(true);
    });
  });

  describe('parts', () => {
    it('joins them in the order of their indexes', async () => {
      const parts = [randomBytes(PART_BYTES), randomBytes(PART_BYTES), randomBytes(1)];
      for (const partIndex of [2, 0, 1]) await writePart(partIndex, parts[partIndex]!);

      await storage.joinParts(key, 3);

      expect((await readObject()).equals(Buffer.concat(parts))).toBe(true);
    });

    it('replaces a part with the same index', async () => {
      await writePart(0, Buffer.from('first'));
      await writePart(0, Buffer.from('second'));

      await storage.joinParts(key, 1);

      expect(String(await readObject())).toBe('second');
    });

    it('keeps a part when its replacement fails', async () => {
      await writePart(0, Buffer.from('first'));

      const replacement = storage.writePart(key, 0, createFailingStream(10), 20);

      await expect(replacement).rejects.toThrow('The source failed');
      await storage.joinParts(key, 1);
      expect(String(await readObject())).toBe('first');
    });

    it('stores no object when a part is missing', async () => {
      await writePart(0, randomBytes(PART_BYTES));

      await expect(storage.joinParts(key, 2)).rejects.toThrow();

      await expect(storage.readObject(key)).rejects.toThrow();
    });

    it('joins them again, as a retry does after a failed commit', async () => {
      await writePart(0, Buffer.from('content'));
      await storage.joinParts(key, 1);

      await storage.joinParts(key, 1);

      expect(String(await readObject())).toBe('content');
    });

    it('keeps the whole object after deleteParts', async () => {
      await writePart(0, Buffer.from('content'));
      await storage.joinParts(key, 1);

      await storage.deleteParts(key);

      expect(await listPaths(key)).toEqual([`objects/${key.slice(0, 2)}/${key}`]);
      expect(String(await readObject())).toBe('content');
    });
  });

  describe('deleteObject', () => {
    it('removes the object and its parts', async () => {
      await writePart(0, Buffer.from('content'));
      await storage.joinParts(key, 1);

      await storage.deleteObject(key);

      expect(await listPaths(key)).toEqual([]);
    });

    it('accepts a missing key', async () => {
      await expect(storage.deleteObject(key)).resolves.toBeUndefined();
    });
  });
}
