import { Module } from '@nestjs/common';
import { MessagesModule } from '../messages/messages.module.js';
import { RealtimeModule } from '../../realtime/realtime.module.js';
import { ThreadsModule } from '../threads/threads.module.js';
import { HomeworkController } from './homework.controller.js';
import { HomeworkRepository } from './homework.repository.js';
import { HomeworkService } from './homework.service.js';

@Module({
  imports: [MessagesModule, RealtimeModule, ThreadsModule],
  controllers: [HomeworkController],
  providers: [HomeworkService, HomeworkRepository],
  exports: [HomeworkService],
})
export class HomeworkModule {}
