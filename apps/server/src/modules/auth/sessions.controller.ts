import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser, Public } from '../../common/decorators/access.decorators.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
import { RevocationRequest } from './dto/revocation.dto.js';
import { SignedInDevice } from './dto/signed-in-device.dto.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth/sessions')
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Get()
  @ApiOkResponse({ type: [SignedInDevice] })
  listDevices(@CurrentUser() user: AuthenticatedUser): Promise<SignedInDevice[]> {
    return this.sessions.listDevices(user);
  }

  /** Public, because a device that signed out offline keeps only the hash of its token. */
  @Public()
  @Post('revocations')
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeByTokenHash(@Body() request: RevocationRequest): Promise<void> {
    return this.sessions.revokeByTokenHash(request.tokenHash);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiNoContentResponse()
  revokeSession(
    @CurrentUser() user: AuthenticatedUser,
    @UuidParam('id') sessionId: string,
  ): Promise<void> {
    return this.sessions.revokeSession(user.id, sessionId);
  }
}
