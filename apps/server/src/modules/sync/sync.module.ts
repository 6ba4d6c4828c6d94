import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { AnnotationImagesRepository } from './annotation-images.repository.js';
import { AnnotationImagesService } from './annotation-images.service.js';
import { FileItemsRepository } from './file-items.repository.js';
import { ItemWriterService } from './item-writer.service.js';
import { PageWriterService } from './page-writer.service.js';
import { RecordWriterService } from './record-writer.service.js';
import { SyncAccountsRepository } from './sync-accounts.repository.js';
import { SyncRecordsRepository } from './sync-records.repository.js';
import { SyncController } from './sync.controller.js';
import { SyncService } from './sync.service.js';

@Module({
  imports: [FilesModule],
  controllers: [SyncController],
  providers: [
    AnnotationImagesRepository,
    AnnotationImagesService,
    FileItemsRepository,
    ItemWriterService,
    PageWriterService,
    RecordWriterService,
    SyncAccountsRepository,
    SyncRecordsRepository,
    SyncService,
  ],
  exports: [SyncRecordsRepository],
})
export class SyncModule {}
