import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module.js';
import { AttemptsModule } from '../../attempts/attempts.module.js';
import { CatalogModule } from '../../catalog/catalog.module.js';
import { EventsModule } from '../../events/events.module.js';
import { FilesModule } from '../../files/files.module.js';
import { LibraryModule } from '../../library/library.module.js';
import { AttachmentImagesRepository } from './attachment-images.repository.js';
import { AttachmentsService } from './attachments.service.js';
import { MessagesController } from './messages.controller.js';
import { MessagesRepository } from './messages.repository.js';
import { MessagesService } from './messages.service.js';
import { ModerationRepository } from './moderation.repository.js';
import { ModerationService } from './moderation.service.js';
import { SendRateLimiter } from './send-rate-limiter.js';

@Module({
  imports: [AccessModule, AttemptsModule, CatalogModule, EventsModule, FilesModule, LibraryModule],
  controllers: [MessagesController],
  providers: [
    AttachmentImagesRepository,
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
