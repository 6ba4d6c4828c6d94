import { Controller, Delete, Get, HttpCode } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser } from '../../common/decorators/access.decorators.js';
import { UuidParam } from '../../common/decorators/uuid-param.decorator.js';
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
