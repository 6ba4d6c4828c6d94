import { Global, Module } from '@nestjs/common';
import { ServerConfig } from '../config/server-config.js';
import { createStorage } from './create-storage.js';
import { FileStorage } from './file-storage.js';

@Global()
@Module({
  providers: [{ provide: FileStorage, inject: [ServerConfig], useFactory: createStorage }],
  exports: [FileStorage],
})
export class StorageModule {}
