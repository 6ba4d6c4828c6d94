import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AttemptsModule } from '../attempts/attempts.module.js';
import { EventsModule } from '../events/events.module.js';
import { MailModule } from '../mail/mail.module.js';
import { AuthController } from './auth.controller.js';
import { AuthGuard } from './auth.guard.js';
import { AuthService } from './auth.service.js';
import { CredentialsController } from './credentials.controller.js';
import { CredentialsService } from './credentials.service.js';
import { KnownDevicesRepository } from './known-devices.repository.js';
import { ProfilesRepository } from './profiles.repository.js';
import { ResetEmailService } from './reset-email.service.js';
import { SessionsController } from './sessions.controller.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';
import { TeacherCodeRepository } from './teacher-code.repository.js';
import { TeacherCodeService } from './teacher-code.service.js';

@Module({
  imports: [AttemptsModule, EventsModule, MailModule],
  controllers: [AuthController, CredentialsController, SessionsController],
  providers: [
    AuthService,
    CredentialsService,
    KnownDevicesRepository,
    ProfilesRepository,
    ResetEmailService,
    SessionsRepository,
    SessionsService,
    SignInCodesRepository,
    TeacherCodeRepository,
    TeacherCodeService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [CredentialsService, ProfilesRepository, SessionsService, SignInCodesRepository],
})
export class AuthModule {}
