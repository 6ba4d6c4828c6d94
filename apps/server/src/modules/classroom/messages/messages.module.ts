import { Module } from '@nestjs/common';
import { AttemptsModule } from '../../attempts/attempts.module.js';
import { CatalogModule } from '../../catalog/catalog.module.js';
import { FilesModule } from '../../files/files.module.js';
import { LibraryModule } from '../../library/library.module.js';
import { RealtimeModule } from '../../realtime/realtime.module.js';
import { ThreadsModule } from '../threads/threads.module.js';
import { AttachmentsService } from './attachments.service.js';
import { MessagesController } from './messages.controller.js';
import { MessagesRepository } from './messages.repository.js';
import { MessagesService } from './messages.service.js';
import { ModerationRepository } from './moderation.repository.js';
import { ModerationService } from './moderation.service.js';
import { SendRateLimiter } from './send-rate-limiter.js';

@Module({
  imports: [
    AttemptsModule,
    CatalogModule,
    FilesModule,
    LibraryModule,
    RealtimeModule,
    ThreadsModule,
  ],
  controllers: [MessagesController],
  providers: [
    MessagesService,
    AttachmentsService,
    MessagesRepository,
    ModerationService,
    ModerationRepository,
    SendRateLimiter,
  ],
  exports: [MessagesService, AttachmentsService, MessagesRepository],
})
export class MessagesModule {}
