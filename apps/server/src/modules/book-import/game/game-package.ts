import { createReadStream } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join, posix, relative, sep, win32 } from 'node:path';
import { Readable } from 'node:stream';
import JSZip from 'jszip';
import {
  assertWithinLimit,
  InputError,
  rejectAsFault,
} from '../../../common/errors/input-error.js';
import { LIMITS } from '../../../common/limits.js';
import type { BookAsset } from '../book-assets.js';
import { checkFileSize } from '../book-paths.js';
import { findGameFaults } from './game-document.js';
import type { GameFiles } from './game-references.js';

const SYSTEM_FILE = /(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;

interface GameEntry {
  name: string;
  openStream: () => Readable;
}

async function listDirectoryEntries(directory: string): Promise<GameEntry[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => {
      const path = join(entry.parentPath, entry.name);
      const name = relative(directory, path).replaceAll(sep, '/');
      if (!entry.isFile()) throw new InputError([`${name}: is a link or a special file`]);
      return { name, openStream: () => createReadStream(path) };
    });
}

async function listArchiveEntries(path: string): Promise<GameEntry[]> {
  await checkFileSize(path, LIMITS.gamePackageMaxBytes);
  const archive = await JSZip.loadAsync(await readFile(path)).catch(
    rejectAsFault('is not a ZIP archive'),
  );
  return Object.values(archive.files)
    .filter((entry) => !entry.dir)
    .map((entry) => {
      // JSZip removes ".." from `name`. Some Windows tools separate segments with backslashes.
      const name = (entry.unsafeOriginalName ?? entry.name).replaceAll('\\', '/');
      if (win32.isAbsolute(name) || name.split('/').includes('..')) {
        throw new InputError([`${name}: an entry path must be relative and must not contain ".."`]);
      }
      return {
        name: posix.normalize(name),
        openStream: () => new Readable().wrap(entry.nodeStream()),
      };
    });
}

/** Counts bytes as they are read, because the sizes that an archive declares can be false. */
async function readEntries(entries: GameEntry[]): Promise<GameFiles> {
  const files: GameFiles = new Map();
  let unpackedBytes = 0;
  for (const { name, openStream } of entries) {
    const chunks: Buffer[] = [];
    try {
      for await (const chunk of openStream() as AsyncIterable<Buffer>) {
        unpackedBytes += chunk.length;
        if (unpackedBytes > LIMITS.gameMaxUnpackedBytes) break;
        chunks.push(chunk);
      }
    } catch (error) {
      rejectAsFault(`${name}: cannot be unpacked`)(error as Error);
    }
    if (unpackedBytes > LIMITS.gameMaxUnpackedBytes) {
      throw new InputError([
        `${name}: unpacked size in bytes exceeds the limit of ${LIMITS.gameMaxUnpackedBytes}`,
      ]);
    }
    files.set(name.normalize(), Buffer.concat(chunks));
  }
  return files;
}

/** Checks a game directory or ZIP archive, and returns a new archive of the checked files. */
export async function readGamePackage(path: string): Promise<BookAsset> {
  const listEntries = (await stat(path)).isDirectory() ? listDirectoryEntries : listArchiveEntries;
  const entries = (await listEntries(path)).filter(({ name }) => !SYSTEM_FILE.test(name));
  assertWithinLimit('entry count', entries.length, LIMITS.gameMaxEntryCount);
  const files = await readEntries(entries);
  const faults = findGameFaults(files);
  if (faults.length > 0) throw new InputError(faults);

  const archive = new JSZip();
  for (const [name, content] of files) archive.file(name, content, { createFolders: false });
  const content = await archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  assertWithinLimit('zipped size in bytes', content.length, LIMITS.gamePackageMaxBytes);
  return { content, mimeType: 'application/zip', extension: 'zip', sizeBytes: content.length };
}
