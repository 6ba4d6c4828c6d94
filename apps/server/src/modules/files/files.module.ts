import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AttemptsModule } from '../attempts/attempts.module.js';
import { DownloadsController } from './downloads.controller.js';
import { FileCleanupService } from './file-cleanup.service.js';
import { FileVerificationService } from './file-verification.service.js';
import { FilesRepository } from './files.repository.js';
import { QuotaService } from './quota.service.js';
import { UploadsController } from './uploads.controller.js';
import { UploadsService } from './uploads.service.js';

@Module({
  imports: [AccessModule, AttemptsModule],
  controllers: [UploadsController, DownloadsController],
  providers: [
    FileCleanupService,
    FileVerificationService,
    FilesRepository,
    QuotaService,
    UploadsService,
  ],
  exports: [FileCleanupService, FilesRepository, FileVerificationService, QuotaService],
})
export class FilesModule {}
