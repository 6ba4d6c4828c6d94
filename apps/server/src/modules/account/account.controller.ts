import { Body, Controller, Get, HttpCode, Post, Res } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser, Public } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { ConfirmPasswordRequest } from '../auth/dto/auth-requests.dto.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { AccountExportService } from './account-export.service.js';
import { DeletionStatus } from './dto/deletion-status.dto.js';
import { writeZip } from './write-zip.js';

@Controller('account')
export class AccountController {
  constructor(
    private readonly exporter: AccountExportService,
    private readonly deletion: AccountDeletionService,
  ) {}

  @Get('export')
  @ApiOkResponse({
    content: { 'application/zip': { schema: { type: 'string', format: 'binary' } } },
  })
  @ApiErrors({ 429: ['rate_limited'] })
  async exportAccount(
    @CurrentUser() user: AuthenticatedUser,
    @Res() response: Response,
  ): Promise<void> {
    const entries = await this.exporter.listEntries(user);
    response.attachment('deskleaf-data.zip');
    await writeZip(entries, response);
  }

  /** A phone's native download does not expose the body of an error, so the app asks here first. */
  @Get('export/availability')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors({ 429: ['rate_limited'] })
  checkExportAvailability(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.exporter.assertExportAvailable(user.id);
  }

  @Post('deletion')
  @HttpCode(204)
  @ApiNoContentResponse()
  @ApiErrors({ 403: ['wrong_password'], 429: ['rate_limited'] })
  deleteAccount(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: ConfirmPasswordRequest,
  ): Promise<void> {
    return this.deletion.deleteAccount(user, request.currentPassword);
  }

  /** Public, because deletion revokes the token of every device that has to remove its data. */
  @Public()
  @Get('deletion/:profileId')
  @ApiOkResponse({ type: DeletionStatus })
  getDeletionStatus(@UuidParam('profileId') profileId: string): Promise<DeletionStatus> {
    return this.deletion.getDeletionStatus(profileId);
  }
}
