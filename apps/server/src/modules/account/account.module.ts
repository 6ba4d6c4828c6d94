import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AttemptsModule } from '../attempts/attempts.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { ClassesModule } from '../classroom/classes/classes.module.js';
import { EventsModule } from '../events/events.module.js';
import { FilesModule } from '../files/files.module.js';
import { SyncModule } from '../sync/sync.module.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportRepository } from './account-export.repository.js';
import { AccountExportService } from './account-export.service.js';
import { AccountController } from './account.controller.js';
import { StudentResetController } from './student-reset.controller.js';
import { StudentResetService } from './student-reset.service.js';

@Module({
  imports: [
    AccessModule,
    AttemptsModule,
    AuthModule,
    ClassesModule,
    EventsModule,
    FilesModule,
    SyncModule,
  ],
  controllers: [AccountController, StudentResetController],
  providers: [
    AccountDeletionRepository,
    AccountDeletionService,
    AccountExportRepository,
    AccountExportService,
    StudentResetService,
  ],
})
export class AccountModule {}
