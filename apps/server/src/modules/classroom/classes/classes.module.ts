import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module.js';
import { AttemptsModule } from '../../attempts/attempts.module.js';
import { EventsModule } from '../../events/events.module.js';
import { GroupsModule } from '../groups/groups.module.js';
import { ThreadsModule } from '../threads/threads.module.js';
import { ClassesController } from './classes.controller.js';
import { ClassesRepository } from './classes.repository.js';
import { ClassesService } from './classes.service.js';
import { MembershipsRepository } from './memberships.repository.js';
import { MembershipsService } from './memberships.service.js';

@Module({
  imports: [AccessModule, AttemptsModule, EventsModule, GroupsModule, ThreadsModule],
  controllers: [ClassesController],
  providers: [ClassesService, MembershipsService, ClassesRepository, MembershipsRepository],
  exports: [ClassesRepository, MembershipsRepository, MembershipsService],
})
export class ClassesModule {}
