import { Module } from '@nestjs/common';
import { ClassesModule } from '../classes/classes.module.js';
import { RealtimeModule } from '../../realtime/realtime.module.js';
import { ThreadsModule } from '../threads/threads.module.js';
import { GroupsController } from './groups.controller.js';
import { GroupsService } from './groups.service.js';

@Module({
  imports: [ClassesModule, RealtimeModule, ThreadsModule],
  controllers: [GroupsController],
  providers: [GroupsService],
})
export class GroupsModule {}
