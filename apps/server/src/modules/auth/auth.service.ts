import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { LIMITS } from '../../common/limits.js';
import { type AttemptLimit, AttemptsService } from '../attempts/attempts.service.js';
import type { ProfileRow } from './auth.schema.js';
import type { SignInRequest, SignUpRequest } from './dto/auth-requests.dto.js';
import { type AuthSession, type Profile, toProfile } from './dto/profile.dto.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { ProfilesRepository } from './profiles.repository.js';
import { SessionsService } from './sessions.service.js';

const SIGN_IN_LIMIT: AttemptLimit = {
  name: 'sign-in',
  maxCount: LIMITS.signInMaxAttempts,
  windowSec: LIMITS.attemptWindowSec,
};

const IP_ADDRESS_LIMIT: AttemptLimit = {
  name: 'auth-ip',
  maxCount: LIMITS.authMaxAttemptsPerIp,
  windowSec: LIMITS.attemptWindowSec,
};

@Injectable()
export class AuthService {
  constructor(
    private readonly profiles: ProfilesRepository,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
  ) {}

  async signUp({ password, ...fields }: SignUpRequest, ipAddress: string): Promise<AuthSession> {
    await this.attempts.consume(IP_ADDRESS_LIMIT, ipAddress);

    const passwordHash = await hashPassword(password);
    const profile = await this.profiles.insert({ ...fields, passwordHash });
    if (!profile) {
      throw new ApiException(409, 'email_taken', 'An account with this email already exists.');
    }
    return this.createSession(profile);
  }

  async signIn({ email, password }: SignInRequest, ipAddress: string): Promise<AuthSession> {
    await this.attempts.consume(IP_ADDRESS_LIMIT, ipAddress);
    await this.attempts.consume(SIGN_IN_LIMIT, email);

    const profile = await this.profiles.findByEmail(email);
    if (!profile || !(await verifyPassword(password, profile.passwordHash))) {
      throw new ApiException(401, 'invalid_credentials', 'The email or password is not correct.');
    }
    await this.attempts.reset(SIGN_IN_LIMIT, email);
    return this.createSession(profile);
  }

  async getProfile(profileId: string): Promise<Profile> {
    const profile = await this.profiles.findById(profileId);
    if (!profile) throw ApiException.unauthenticated();
    return toProfile(profile);
  }

  private async createSession(profile: ProfileRow): Promise<AuthSession> {
    return { token: await this.sessions.issueToken(profile.id), profile: toProfile(profile) };
  }
}
