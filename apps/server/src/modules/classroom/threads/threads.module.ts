import { Module } from '@nestjs/common';
import { RealtimeModule } from '../../realtime/realtime.module.js';
import { ThreadMembersRepository } from './thread-members.repository.js';
import { ThreadsController } from './threads.controller.js';
import { ThreadsRepository } from './threads.repository.js';
import { ThreadsService } from './threads.service.js';

@Module({
  imports: [RealtimeModule],
  controllers: [ThreadsController],
  providers: [ThreadsService, ThreadsRepository, ThreadMembersRepository],
  exports: [ThreadsService, ThreadsRepository, ThreadMembersRepository],
})
export class ThreadsModule {}
