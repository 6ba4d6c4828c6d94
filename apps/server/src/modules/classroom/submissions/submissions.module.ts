import { Module } from '@nestjs/common';
import { AccessModule } from '../../access/access.module.js';
import { HomeworkModule } from '../homework/homework.module.js';
import { MessagesModule } from '../messages/messages.module.js';
import { SubmissionsController } from './submissions.controller.js';
import { SubmissionsRepository } from './submissions.repository.js';
import { SubmissionsService } from './submissions.service.js';

@Module({
  imports: [AccessModule, HomeworkModule, MessagesModule],
  controllers: [SubmissionsController],
  providers: [SubmissionsService, SubmissionsRepository],
})
export class SubmissionsModule {}
