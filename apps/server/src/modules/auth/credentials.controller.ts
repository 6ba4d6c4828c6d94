import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser, Public } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { CredentialsService } from './credentials.service.js';
import {
  ChangePasswordRequest,
  CodeSignInRequest,
  ResetEmailRequest,
} from './dto/auth-requests.dto.js';
import { AuthSession } from './dto/profile.dto.js';
import { ResetEmailService } from './reset-email.service.js';

@Controller('auth')
export class CredentialsController {
  constructor(
    private readonly credentials: CredentialsService,
    private readonly resetEmails: ResetEmailService,
  ) {}

  @Post('password')
  @HttpCode(204)
  @ApiNoContentResponse({ description: "The account's other sessions are revoked." })
  @ApiErrors({ 403: ['wrong_password'], 429: ['rate_limited'] })
  changePassword(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: ChangePasswordRequest,
  ): Promise<void> {
    return this.credentials.changePassword(user, request);
  }

  @Public()
  @Post('reset-email')
  @HttpCode(204)
  @ApiNoContentResponse({ description: 'The same whether or not the account exists.' })
  @ApiErrors({ 403: ['forbidden'], 429: ['rate_limited'] })
  requestResetEmail(@Body() request: ResetEmailRequest, @Ip() ipAddress: string): Promise<void> {
    return this.resetEmails.requestEmail(request, ipAddress);
  }

  @Public()
  @Post('code-signin')
  @HttpCode(200)
  @ApiOkResponse({
    type: AuthSession,
    description: 'Sets the password and revokes other sessions.',
  })
  @ApiErrors({ 422: ['sign_in_code_invalid', 'validation_failed'], 429: ['rate_limited'] })
  signInWithCode(@Body() request: CodeSignInRequest): Promise<AuthSession> {
    return this.credentials.signInWithCode(request);
  }
}
