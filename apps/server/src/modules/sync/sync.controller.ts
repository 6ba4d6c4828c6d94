import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { ApiVersion } from '../../common/decorators/api-version.decorator.js';
import {
  SyncPullRequest,
  SyncPullResponse,
  SyncPushRequest,
  SyncPushResponse,
} from './dto/sync.dto.js';
import { SyncService } from './sync.service.js';

@Controller('sync')
export class SyncController {
  constructor(private readonly sync: SyncService) {}

  @Post('push')
  @HttpCode(200)
  @ApiOkResponse({ type: SyncPushResponse })
  @ApiErrors({ 409: ['sync_cursor_unknown'] })
  pushChanges(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: SyncPushRequest,
    @ApiVersion() apiVersion?: string,
  ): Promise<SyncPushResponse> {
    return this.sync.pushChanges(user.id, request, apiVersion);
  }

  @Post('pull')
  @HttpCode(200)
  @ApiOkResponse({ type: SyncPullResponse })
  @ApiErrors({ 409: ['sync_cursor_unknown'] })
  pullRecords(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: SyncPullRequest,
    @ApiVersion() apiVersion?: string,
  ): Promise<SyncPullResponse> {
    return this.sync.pullRecords(user.id, request, apiVersion);
  }
}
