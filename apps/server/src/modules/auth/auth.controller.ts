import { Body, Controller, Get, HttpCode, Ip, Patch, Post } from '@nestjs/common';
import { ApiCreatedResponse, ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { CurrentUser, Public } from '../../common/decorators/access.decorators.js';
import { ApiErrors } from '../../common/decorators/api-errors.decorator.js';
import { AuthService } from './auth.service.js';
import { SignInRequest, SignUpRequest, UpdateProfileRequest } from './dto/auth-requests.dto.js';
import { AuthOptions } from './dto/auth-options.dto.js';
import { AuthSession, Profile } from './dto/profile.dto.js';
import { SessionsService } from './sessions.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Public()
  @Get('options')
  @ApiOkResponse({ type: AuthOptions })
  getOptions(): Promise<AuthOptions> {
    return this.auth.getOptions();
  }

  @Public()
  @Post('signup')
  @ApiCreatedResponse({ type: AuthSession })
  @ApiErrors({ 403: ['teacher_code_invalid'], 409: ['email_taken'], 429: ['rate_limited'] })
  signUp(@Body() request: SignUpRequest, @Ip() ipAddress: string): Promise<AuthSession> {
    return this.auth.signUp(request, ipAddress);
  }

  @Public()
  @Post('signin')
  @HttpCode(200)
  @ApiOkResponse({ type: AuthSession })
  @ApiErrors({ 401: ['invalid_credentials'], 429: ['rate_limited'] })
  signIn(@Body() request: SignInRequest): Promise<AuthSession> {
    return this.auth.signIn(request);
  }

  @Post('signout')
  @HttpCode(204)
  @ApiNoContentResponse()
  signOut(@CurrentUser() user: AuthenticatedUser): Promise<void> {
    return this.sessions.revokeSession(user.id, user.sessionId);
  }

  @Get('me')
  @ApiOkResponse({ type: Profile })
  getProfile(@CurrentUser() user: AuthenticatedUser): Promise<Profile> {
    return this.auth.getProfile(user.id);
  }

  @Patch('me')
  @ApiOkResponse({ type: Profile })
  @ApiErrors({ 403: ['name_locked'], 409: ['name_taken'] })
  updateProfile(
    @CurrentUser() user: AuthenticatedUser,
    @Body() request: UpdateProfileRequest,
  ): Promise<Profile> {
    return this.auth.updateProfile(user.id, request);
  }
}
