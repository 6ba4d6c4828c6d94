import { Injectable } from '@nestjs/common';
import { ApiException } from '../../common/errors/api-exception.js';
import { ServerConfig } from '../../config/server-config.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import { EventNotifier } from '../events/event-notifier.js';
import {
  getDeviceSubject,
  KNOWN_DEVICE_LIMIT,
  SIGN_IN_LIMIT,
  SIGN_UP_LIMIT,
} from './auth-limits.js';
import type { AuthOptions } from './dto/auth-options.dto.js';
import type {
  SignInRequest,
  SignUpRequest,
  UpdateProfileRequest,
} from './dto/auth-requests.dto.js';
import { type AuthSession, type Profile, toProfile } from './dto/profile.dto.js';
import { hashRequest } from './hash-secret.js';
import { KnownDevicesRepository } from './known-devices.repository.js';
import { areNamesSimilar, hasVisibleCharacters } from './name-similarity.js';
import { assertHashQueueAvailable, hashPassword, verifyPassword } from './passwords.js';
import { ProfilesRepository } from './profiles.repository.js';
import { createInvalidCredentialsError, SessionsService } from './sessions.service.js';
import { TeacherCodeService } from './teacher-code.service.js';

function assertVisibleName(displayName: string): void {
  if (!hasVisibleCharacters(displayName)) {
    throw ApiException.createFieldError('displayName', 'name_without_letters');
  }
}

@Injectable()
export class AuthService {
  constructor(
    private readonly config: ServerConfig,
    private readonly profiles: ProfilesRepository,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService,
    private readonly notifier: EventNotifier,
    private readonly knownDevices: KnownDevicesRepository,
    private readonly teacherCode: TeacherCodeService,
  ) {}

  async getOptions(): Promise<AuthOptions> {
    return {
      requiresTeacherCode: await this.teacherCode.isCodeRequired(),
      sendsResetEmail: this.config.mail !== undefined,
    };
  }

  async signUp(request: SignUpRequest, ipAddress: string): Promise<AuthSession> {
    assertVisibleName(request.displayName);
    assertHashQueueAvailable();
    // Hashing first makes the hash queue limit the rate of failed sign-ups, which no counter does.
    const passwordHash = await hashPassword(request.password);
    if (request.role === 'teacher')
      await this.teacherCode.assertCode(request.teacherCode ?? '', ipAddress);

    await this.attempts.consumeAttempt(SIGN_UP_LIMIT, ipAddress);
    const { email, displayName, role, requestId } = request;
    const passwordRequestHash = hashRequest(requestId, role);
    const profile = await this.profiles.insertProfile({
      email,
      displayName,
      role,
      passwordHash,
      passwordRequestHash,
    });
    if (profile) return this.sessions.createSession(profile, request);

    await this.attempts.refundAttempt(SIGN_UP_LIMIT, ipAddress);
    const existingProfile = await this.profiles.findByEmail(email);
    if (passwordRequestHash && passwordRequestHash === existingProfile?.passwordRequestHash) {
      return this.signIn(request);
    }
    throw new ApiException('email_taken');
  }

  async signIn(request: SignInRequest): Promise<AuthSession> {
    const { email, password, deviceKey } = request;
    assertHashQueueAvailable();
    const [limit, subject] =
      deviceKey && (await this.knownDevices.hasDevice(email, deviceKey))
        ? [KNOWN_DEVICE_LIMIT, getDeviceSubject(email, deviceKey)]
        : [SIGN_IN_LIMIT, email];

    const profile = await this.attempts.limitGuesses(
      limit,
      subject,
      'invalid_credentials',
      async () => {
        const candidate = await this.profiles.findByEmail(email);
        const isCorrect = await verifyPassword(password, candidate?.passwordHash);
        if (!candidate || !isCorrect) throw createInvalidCredentialsError();
        return candidate;
      },
    );
    await this.attempts.resetAttempts(limit, subject);
    return this.sessions.createSession(profile, request);
  }

  async getProfile(profileId: string): Promise<Profile> {
    const profile = await this.profiles.findById(profileId);
    if (!profile) throw ApiException.createUnauthenticated();
    return toProfile(profile);
  }

  async updateProfile(profileId: string, { displayName }: UpdateProfileRequest): Promise<Profile> {
    const profile = await this.getProfile(profileId);
    if (displayName === profile.displayName) return profile;
    await this.assertRenameAllowed(profile, displayName);
    const renamedProfile = await this.profiles.updateProfile(profileId, { displayName });
    await this.notifier.notifyProfileChange(profileId);
    return toProfile(renamedProfile);
  }

  private async assertRenameAllowed(profile: Profile, displayName: string): Promise<void> {
    if (profile.isNameLocked) {
      throw new ApiException('name_locked');
    }
    assertVisibleName(displayName);
    const memberNames = await this.profiles.findClassMemberNames(profile.id);
    if (memberNames.some((name) => areNamesSimilar(name, displayName))) {
      throw new ApiException('name_taken');
    }
  }
}
