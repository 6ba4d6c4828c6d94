import { Module } from '@nestjs/common';
import { AttemptsModule } from '../../attempts/attempts.module.js';
import { GroupsRepository } from '../groups/groups.repository.js';
import { RealtimeModule } from '../../realtime/realtime.module.js';
import { ThreadsModule } from '../threads/threads.module.js';
import { ClassesController } from './classes.controller.js';
import { ClassesRepository } from './classes.repository.js';
import { ClassesService } from './classes.service.js';
import { MembershipsRepository } from './memberships.repository.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [AttemptsModule, RealtimeModule, ThreadsModule],
  controllers: [ClassesController],
  providers: [
    ClassesService,
    MembershipsService,
    ClassesRepository,
    MembershipsRepository,
    GroupsRepository,
  ],
  exports: [ClassesRepository, MembershipsRepository, MembershipsService, GroupsRepository],
})
export class ClassesModule {}
