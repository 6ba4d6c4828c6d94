import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module.js';
import { EventsModule } from '../../events/events.module.js';
import { MessagesModule } from '../messages/messages.module.js';
import { HomeworkController } from './homework.controller.js';
import { HomeworkRepository } from './homework.repository.js';
import { HomeworkService } from './homework.service.js';

@Module({
  imports: [AccessModule, EventsModule, MessagesModule],
  controllers: [HomeworkController],
  providers: [HomeworkService, HomeworkRepository],
  exports: [HomeworkService],
})
export class HomeworkModule {}
