import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module.js';
import { EventsModule } from '../../events/events.module.js';
import { ThreadMembersRepository } from './thread-members.repository.js';
import { ThreadsController } from './threads.controller.js';
import { ThreadsRepository } from './threads.repository.js';
import { ThreadsService } from './threads.service.js';

@Module({
  imports: [AccessModule, EventsModule],
  controllers: [ThreadsController],
  providers: [ThreadsService, ThreadsRepository, ThreadMembersRepository],
  exports: [ThreadMembersRepository],
})
export class ThreadsModule {}
