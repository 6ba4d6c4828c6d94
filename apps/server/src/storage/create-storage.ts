import { randomUUID } from 'node:crypto';
import { access, constants, mkdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import type { ServerConfig } from '../config/server-config.js';
import type { S3Config } from '../config/storage-config.js';
import { DirectoryStorage } from './directory-storage.js';
import type { FileStorage } from './file-storage.js';

async function createDirectoryStorage(directory: string): Promise<FileStorage> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`STORAGE_DIRECTORY ${directory} is not a writable directory.`, { cause });
  }
  return new DirectoryStorage(directory);
}

/** Needs the permissions to write, read, list and delete. */
async function probeStorage(storage: FileStorage): Promise<void> {
  const key = randomUUID();
  await storage.writeObject(key, Buffer.from(key));
  await buffer(await storage.readObject(key));
  await storage.deleteObject(key);
}

async function createS3Storage(config: S3Config): Promise<FileStorage> {
  // Imported here, so that a server with a directory spends no time or memory on the SDK.
  const { S3Storage } = await import('./s3-storage.js');
  const storage = new S3Storage(config);
  try {
    await probeStorage(storage);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use the bucket ${config.bucket} at ${config.endpoint} (${message || code}). ` +
        'Check the S3_ variables and the permissions of the access key.',
      { cause },
    );
  }
  return storage;
}

export function createStorage({ storage }: Pick<ServerConfig, 'storage'>): Promise<FileStorage> {
  return 's3' in storage ? createS3Storage(storage.s3) : createDirectoryStorage(storage.directory);
}
