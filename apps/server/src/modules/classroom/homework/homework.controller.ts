import { Body, Controller, Get, Patch, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../../common/decorators/uuid-param.decorator.js';
import { Message, MessagePage } from '../messages/dto/message.dto.js';
import {
  CorrectHomeworkRequest,
  HomeworkProgressRequest,
  OpenHomeworkQuery,
} from './dto/homework-requests.dto.js';
import { Homework } from '../messages/dto/homework.dto.js';
import { HomeworkService } from './homework.service.js';

@Controller('homework')
export class HomeworkController {
  constructor(private readonly homework: HomeworkService) {}

  @Get()
  @ApiOkResponse({
    type: MessagePage,
    description: 'Homework not yet due or not done, and submissions that await a return, by ID.',
  })
  @ApiErrors({ 422: ['validation_failed'] })
  listOpenHomework(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: OpenHomeworkQuery,
  ): Promise<MessagePage> {
    return this.homework.listOpenHomework(user.id, query.afterId);
  }

  @Patch(':id')
  @RequireRole('teacher')
  @ApiOkResponse({ type: Message })
  @ApiErrors({
    404: ['not_found'],
    409: ['thread_archived'],
    422: ['validation_failed', 'due_date_past'],
  })
  correctHomework(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') messageId: string,
    @Body() request: CorrectHomeworkRequest,
  ): Promise<Message> {
    return this.homework.correctHomework(user.id, messageId, request);
  }

  @Patch(':id/done')
  @RequireRole('student')
  @ApiOkResponse({ type: Homework })
  @ApiErrors({ 404: ['not_found'], 409: ['thread_archived'] })
  saveHomeworkProgress(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') messageId: string,
    @Body() request: HomeworkProgressRequest,
  ): Promise<Homework> {
    return this.homework.saveProgress(user.id, messageId, request);
  }
}
