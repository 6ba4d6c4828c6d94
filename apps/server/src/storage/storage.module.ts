import { access, constants, mkdir } from 'node:fs/promises';
import { Global, Module } from '@nestjs/common';
import { ServerConfig } from '../config/server-config.js';
import { DirectoryStorage } from './directory-storage.js';
import { FileStorage } from './file-storage.js';

export async function createStorage({ storageDirectory }: ServerConfig): Promise<FileStorage> {
  try {
    await mkdir(storageDirectory, { recursive: true });
    await access(storageDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error(`STORAGE_DIRECTORY ${storageDirectory} is not a writable directory.`, {
      cause,
    });
  }
  return new DirectoryStorage(storageDirectory);
}

@Global()
@Module({
  providers: [{ provide: FileStorage, inject: [ServerConfig], useFactory: createStorage }],
  exports: [FileStorage],
})
export class StorageModule {}
