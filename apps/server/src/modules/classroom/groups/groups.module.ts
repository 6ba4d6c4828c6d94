import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module.js';
import { EventsModule } from '../../events/events.module.js';
import { ThreadsModule } from '../threads/threads.module.js';
import { GroupsController } from './groups.controller.js';
import { GroupsRepository } from './groups.repository.js';
import { GroupsService } from './groups.service.js';

@Module({
  imports: [AccessModule, EventsModule, ThreadsModule],
  controllers: [GroupsController],
  providers: [GroupsService, GroupsRepository],
  exports: [GroupsRepository],
})
export class GroupsModule {}
