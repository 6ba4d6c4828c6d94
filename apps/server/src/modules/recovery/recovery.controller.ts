import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import {
  AttachmentBackupRequest,
  MessageLookup,
  MessageLookupRequest,
} from './dto/recovery.dto.js';
import { RecoveryService } from './recovery.service.js';

@Controller()
export class RecoveryController {
  constructor(private readonly recovery: RecoveryService) {}

  @Post('message-lookups')
  @HttpCode(200)
  @ApiOkResponse({
    type: [MessageLookup],
    description: 'The messages that the server has, from current and former threads of the caller.',
  })
  @ApiErrors({ 422: ['validation_failed'] })
  lookUpMessages(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: MessageLookupRequest,
  ): Promise<MessageLookup[]> {
    return this.recovery.lookUpMessages(user.id, request);
  }

  @Post('attachment-backups')
  @HttpCode(204)
  @ApiNoContentResponse({
    description: "Keeps the caller's upload of an attachment's file that a restore has lost.",
  })
  @ApiErrors({
    413: ['quota_exceeded'],
    422: ['validation_failed', 'file_missing', 'file_unreadable'],
  })
  retainBackup(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: AttachmentBackupRequest,
  ): Promise<void> {
    return this.recovery.retainBackup(user.id, request.fileKey);
  }
}
