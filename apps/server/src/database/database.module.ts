import { Global, Module, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Pool } from 'pg';
import { ServerConfig } from '../config/server-config.js';
import { assertDatabaseReachable, createDatabase, createPool, Database } from './database.js';

@Global()
@Module({
  providers: [
    {
      provide: Pool,
      inject: [ServerConfig],
      useFactory: (config: ServerConfig) => createPool(config.databaseUrl),
    },
    { provide: Database, inject: [Pool], useFactory: createDatabase },
  ],
  exports: [Pool, Database],
})
export class DatabaseModule implements OnModuleInit, OnApplicationShutdown {
  constructor(private readonly pool: Pool) {}

  async onModuleInit(): Promise<void> {
    await assertDatabaseReachable(this.pool);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
