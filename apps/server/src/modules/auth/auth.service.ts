import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { ServerConfig } from '../../config/server-config.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { IP_ADDRESS_LIMIT, SIGN_IN_LIMIT, TEACHER_CODE_LIMIT } from './auth-limits.js';
import type { AuthOptions } from './dto/auth-options.dto.js';
import type {
  SignInRequest,
  SignUpRequest,
  UpdateProfileRequest,
} from './dto/auth-requests.dto.js';
import { type AuthSession, type Profile, toProfile } from './dto/profile.dto.js';
import { hashSecret } from './hash-secret.js';
import { assertHashQueueAvailable, hashPassword, verifyPassword } from './passwords.js';
import { ProfileChangePublisher } from './profile-change.publisher.js';
import { ProfilesRepository } from './profiles.repository.js';
import { createInvalidCredentialsError, SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly config: ServerConfig,
    private readonly profiles: ProfilesRepository,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
    private readonly profileChanges: ProfileChangePublisher,
  ) {}

  getOptions(): AuthOptions {
    return {
      requiresTeacherCode: this.config.teacherSignUpCode !== undefined,
      sendsResetEmail: this.config.mail !== undefined,
    };
  }

  async signUp(request: SignUpRequest, ipAddress: string): Promise<AuthSession> {
    const { email, displayName, role } = request;
    assertHashQueueAvailable();
    await this.attempts.consumeAttempt(IP_ADDRESS_LIMIT, ipAddress);
    if (role === 'teacher') await this.assertTeacherCode(request.teacherCode ?? '', ipAddress);

    const passwordHash = await hashPassword(request.password);
    const profile = await this.profiles.insertProfile({ email, displayName, role, passwordHash });
    if (!profile) {
      throw new ApiException(409, 'email_taken', 'An account with this email already exists.');
    }
    return this.sessions.createSession(profile, request.deviceName);
  }

  async signIn(
    { email, password, deviceName }: SignInRequest,
    ipAddress: string,
  ): Promise<AuthSession> {
    assertHashQueueAvailable();
    await this.attempts.consumeAttempt(IP_ADDRESS_LIMIT, ipAddress);
    await this.attempts.consumeAttempt(SIGN_IN_LIMIT, email);

    const profile = await this.profiles.findByEmail(email);
    const isCorrect = await verifyPassword(password, profile?.passwordHash);
    if (!profile || !isCorrect) throw createInvalidCredentialsError();
    await this.attempts.refundAttempt(IP_ADDRESS_LIMIT, ipAddress);
    await this.attempts.resetAttempts(SIGN_IN_LIMIT, email);
    return this.sessions.createSession(profile, deviceName);
  }

  async getProfile(profileId: string): Promise<Profile> {
    const profile = await this.profiles.findById(profileId);
    if (!profile) throw ApiException.createUnauthenticated();
    return toProfile(profile);
  }

  async updateProfile(profileId: string, { displayName }: UpdateProfileRequest): Promise<Profile> {
    const profile = await this.profiles.updateProfile(profileId, { displayName });
    await this.profileChanges.publishChange(profileId);
    return toProfile(profile);
  }

  private async assertTeacherCode(code: string, ipAddress: string): Promise<void> {
    const expectedCode = this.config.teacherSignUpCode;
    if (!expectedCode) return;

    await this.attempts.consumeAttempt(TEACHER_CODE_LIMIT, ipAddress);
    // Comparing hashes keeps the duration from revealing a matching prefix.
    if (hashSecret(code) !== hashSecret(expectedCode)) {
      const message = 'Enter the teacher code that your school gave you.';
      throw new ApiException(403, 'teacher_code_invalid', message);
    }
    await this.attempts.refundAttempt(TEACHER_CODE_LIMIT, ipAddress);
  }
}
