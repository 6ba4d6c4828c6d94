import { realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep, win32 } from 'node:path';
import { assertWithinLimit, InputError, locateFaults } from '../../common/errors/input-error.js';

export async function resolveExistingPath(path: string): Promise<string> {
  return realpath(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new InputError([code === 'ENOENT' ? 'does not exist' : `cannot be read (${code})`]);
  });
}

/** Returns the size in bytes of a regular file that is no larger than `maxBytes`. */
export async function checkFileSize(path: string, maxBytes: number): Promise<number> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new InputError(['is not a regular file']);
  assertWithinLimit('size in bytes', stats.size, maxBytes);
  return stats.size;
}

function assertInsideDirectory(directory: string, path: string): void {
  const relativePath = relative(directory, path);
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new InputError(['is outside the book directory']);
  }
}

/** Calls `readContent` with the real path of a manifest field's value. `bookDirectory` is a real path. */
export function readBookPath<T>(
  bookDirectory: string,
  field: string,
  value: string,
  readContent: (path: string) => Promise<T>,
): Promise<T> {
  return locateFaults(`${field} ${JSON.stringify(value)}`, async () => {
    if (win32.isAbsolute(value)) throw new InputError(['must be relative to the book directory']);
    const path = resolve(bookDirectory, value.replaceAll('\\', '/'));
    assertInsideDirectory(bookDirectory, path);
    const realPath = await resolveExistingPath(path);
    assertInsideDirectory(bookDirectory, realPath);
    return readContent(realPath);
  });
}
