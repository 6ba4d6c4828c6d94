import { Body, Controller, Delete, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { CurrentUser, RequireRole } from '../../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../../common/decorators/uuid-param.decorator.js';
import {
  MessagePageQuery,
  RemoveMessagesRequest,
  SendMessageRequest,
} from './dto/message-requests.dto.js';
import { Message, MessagePage } from './dto/message.dto.js';
import { MessagesService } from './messages.service.js';
import { ModerationService } from './moderation.service.js';

@Controller()
@ApiErrors({ 404: ['not_found'] })
export class MessagesController {
  constructor(
    private readonly messages: MessagesService,
    private readonly moderation: ModerationService,
  ) {}

  @Get('threads/:id/messages')
  @ApiOkResponse({ type: MessagePage })
  @ApiErrors({ 422: ['validation_failed'] })
  listMessages(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') threadId: string,
    @Query() query: MessagePageQuery,
  ): Promise<MessagePage> {
    return this.messages.listMessages(user.id, threadId, query);
  }

  @Post('messages')
  @ApiCreatedResponse({ type: Message, description: 'Repeating an ID returns the same message.' })
  @ApiErrors({
    403: ['forbidden', 'replies_disabled', 'student_muted'],
    404: ['not_found', 'already_sent'],
    409: ['id_conflict', 'thread_archived'],
    422: [
      'validation_failed',
      'empty_message',
      'due_date_past',
      'file_missing',
      'file_unreadable',
      'media_unplayable',
    ],
    429: ['rate_limited'],
  })
  sendMessage(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: SendMessageRequest,
  ): Promise<Message> {
    return this.messages.sendMessage(user, request);
  }

  @Get('messages/:id')
  @ApiOkResponse({ type: Message })
  getMessage(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') messageId: string,
  ): Promise<Message> {
    return this.messages.getMessage(user.id, messageId);
  }

  @Delete('messages/:id')
  @HttpCode(204)
  @RequireRole('teacher')
  @ApiNoContentResponse({ description: 'The message is removed, or the homework withdrawn.' })
  @ApiErrors({ 409: ['thread_archived'] })
  removeMessage(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') messageId: string,
  ): Promise<void> {
    return this.moderation.removeMessage(user.id, messageId);
  }

  @Post('threads/:id/removals')
  @HttpCode(204)
  @RequireRole('teacher')
  @ApiNoContentResponse({ description: "The thread's messages among `messageIds` are removed." })
  @ApiErrors({ 409: ['thread_archived'] })
  removeMessages(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') threadId: string,
    @Body() request: RemoveMessagesRequest,
  ): Promise<void> {
    return this.moderation.removeMessages(user.id, threadId, request.messageIds);
  }
}
