import { Body, Controller, Get, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../../common/decorators/uuid-param.decorator.js';
import { Message } from '../messages/dto/message.dto.js';
import { ReturnSubmissionRequest, SubmitHomeworkRequest } from './dto/submission-requests.dto.js';
import { SubmissionsService } from './submissions.service.js';

@Controller()
@ApiErrors({ 404: ['not_found'] })
export class SubmissionsController {
  constructor(private readonly submissions: SubmissionsService) {}

  @Get('homework/:id/submissions')
  @ApiOkResponse({ type: [Message], description: 'Submissions and returns, oldest first.' })
  listSubmissions(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') homeworkId: string,
  ): Promise<Message[]> {
    return this.submissions.listSubmissions(user.id, homeworkId);
  }

  @Post('homework/:id/submissions')
  @RequireRole('student')
  @ApiCreatedResponse({ type: Message, description: 'Repeating an ID returns the same message.' })
  @ApiErrors({
    404: ['not_found', 'already_sent'],
    409: ['id_conflict', 'thread_archived'],
    422: [
      'validation_failed',
      'empty_message',
      'file_missing',
      'file_unreadable',
      'media_unplayable',
    ],
    429: ['rate_limited'],
  })
  submitHomework(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') homeworkId: string,
    @Body() request: SubmitHomeworkRequest,
  ): Promise<Message> {
    return this.submissions.submitHomework(user, homeworkId, request);
  }

  @Post('submissions/:id/return')
  @RequireRole('teacher')
  @ApiCreatedResponse({ type: Message, description: 'Repeating an ID returns the same message.' })
  @ApiErrors({
    404: ['not_found', 'already_sent'],
    409: ['id_conflict', 'thread_archived'],
    422: ['validation_failed', 'file_missing', 'file_unreadable', 'media_unplayable'],
    429: ['rate_limited'],
  })
  returnSubmission(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') submissionId: string,
    @Body() request: ReturnSubmissionRequest,
  ): Promise<Message> {
    return this.submissions.returnSubmission(user, submissionId, request);
  }
}
