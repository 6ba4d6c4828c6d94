import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { ApiExceptionFilter } from './common/errors/api-exception.filter.js';
import { RequestValidationPipe } from './common/validation/request-validation.pipe.js';
import { ConfigModule } from './config/config.module.js';
import type { ServerConfig } from './config/server-config.js';
import { DatabaseModule } from './database/database.module.js';
import { AccountModule } from './modules/account/account.module.js';
import { AgendaModule } from './modules/classroom/agenda/agenda.module.js';
import { AuthModule } from './modules/auth/auth.module.js';
import { CatalogModule } from './modules/catalog/catalog.module.js';
import { ClassesModule } from './modules/classroom/classes/classes.module.js';
import { FilesModule } from './modules/files/files.module.js';
import { GroupsModule } from './modules/classroom/groups/groups.module.js';
import { HealthModule } from './modules/health/health.module.js';
import { HomeworkModule } from './modules/classroom/homework/homework.module.js';
import { LibraryModule } from './modules/library/library.module.js';
import { MessagesModule } from './modules/classroom/messages/messages.module.js';
import { RealtimeModule } from './modules/realtime/realtime.module.js';
import { RecoveryModule } from './modules/recovery/recovery.module.js';
import { SubmissionsModule } from './modules/classroom/submissions/submissions.module.js';
import { SyncModule } from './modules/sync/sync.module.js';
import { ThreadsModule } from './modules/classroom/threads/threads.module.js';
import { StorageModule } from './storage/storage.module.js';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    DatabaseModule,
    StorageModule,
    // Features, in the order of the API documentation.
    HealthModule,
    AuthModule,
    AccountModule,
    CatalogModule,
    FilesModule,
    LibraryModule,
    SyncModule,
    ClassesModule,
    GroupsModule,
    ThreadsModule,
    MessagesModule,
    HomeworkModule,
    SubmissionsModule,
    RecoveryModule,
    AgendaModule,
    RealtimeModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    { provide: APP_PIPE, useClass: RequestValidationPipe },
  ],
})
export class AppModule {
  static register(getConfig: () => ServerConfig): DynamicModule {
    return { module: AppModule, imports: [ConfigModule.register(getConfig)] };
  }
}
