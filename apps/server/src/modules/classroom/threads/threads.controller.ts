import { Body, Controller, Get, HttpCode, Patch, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../../common/decorators/uuid-param.decorator.js';
import { MarkReadRequest, UpdateThreadRequest } from './dto/thread-requests.dto.js';
import { Thread } from './dto/thread.dto.js';
import { ThreadsService } from './threads.service.js';

@Controller('threads')
export class ThreadsController {
  constructor(private readonly threads: ThreadsService) {}

  @Get()
  @ApiOkResponse({ type: [Thread] })
  listThreads(@CurrentUser() user: AuthenticatedUser): Promise<Thread[]> {
    return this.threads.listThreads(user.id);
  }

  @Patch(':id')
  @RequireRole('teacher')
  @ApiOkResponse({ type: Thread })
  @ApiErrors({
    404: ['not_found'],
    409: ['thread_archived'],
    422: ['validation_failed', 'private_thread'],
  })
  updateThread(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') threadId: string,
    @Body() request: UpdateThreadRequest,
  ): Promise<Thread> {
    return this.threads.setRepliesEnabled(user.id, threadId, request.repliesEnabled);
  }

  @Post(':id/read')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors({ 404: ['not_found'] })
  markThreadRead(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') threadId: string,
    @Body() request: MarkReadRequest,
  ): Promise<void> {
    return this.threads.markRead(user.id, threadId, request.sentAt);
  }
}
