import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { Database, type Transaction } from '../../database/database.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import {
  CODE_SIGN_IN_LIMIT,
  CONFIRM_PASSWORD_LIMIT,
  IP_ADDRESS_LIMIT,
  SIGN_IN_LIMIT,
} from './auth-limits.js';
import type { ProfileRow } from './auth.schema.js';
import type { ChangePasswordRequest, CodeSignInRequest } from './dto/auth-requests.dto.js';
import type { AuthSession } from './dto/profile.dto.js';
import { assertHashQueueAvailable, hashPassword, verifyPassword } from './passwords.js';
import { ProfilesRepository } from './profiles.repository.js';
import { SessionsRepository } from './sessions.repository.js';
import { SessionsService } from './sessions.service.js';
import { SignInCodesRepository } from './sign-in-codes.repository.js';

@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly profiles: ProfilesRepository,
    private readonly sessionRows: SessionsRepository,
    private readonly sessions: SessionsService,
    private readonly codes: SignInCodesRepository,
    private readonly attempts: AttemptsService,
  ) {}

  /** A wrong password answers 403, because clients end their session on 401. */
  async assertPassword(profileId: string, password: string): Promise<void> {
    await this.attempts.consumeAttempt(CONFIRM_PASSWORD_LIMIT, profileId);
    const profile = await this.profiles.findById(profileId);
    if (!(await verifyPassword(password, profile?.passwordHash))) {
      throw new ApiException(403, 'wrong_password', 'This is not your current password.');
    }
    await this.attempts.resetAttempts(CONFIRM_PASSWORD_LIMIT, profileId);
  }

  async changePassword(user: AuthenticatedUser, request: ChangePasswordRequest): Promise<void> {
    await this.assertPassword(user.id, request.currentPassword);
    const passwordHash = await hashPassword(request.newPassword);
    await this.database.transaction(async (transaction) => {
      await this.replaceCredentials(transaction, user.id, passwordHash, user.sessionId);
      // A reset can revoke this session while the passwords are hashed, and must not be undone.
      if (!(await this.sessionRows.hasSession(transaction, user.sessionId))) {
        throw ApiException.createUnauthenticated();
      }
    });
  }

  /** An unknown email, a wrong code and an expired code take the same steps to the same error. */
  async signInWithCode(request: CodeSignInRequest, ipAddress: string): Promise<AuthSession> {
    const { email, code, newPassword, deviceName } = request;
    assertHashQueueAvailable();
    await this.attempts.consumeAttempt(IP_ADDRESS_LIMIT, ipAddress);
    await this.attempts.consumeAttempt(CODE_SIGN_IN_LIMIT, email);

    const passwordHash = await hashPassword(newPassword);
    const profile = await this.database.transaction(async (transaction) => {
      const profileId = await this.codes.consumeCode(transaction, email, code);
      if (!profileId) {
        const message =
          'This code does not work with this email. Check both, or ask for a new code.';
        throw new ApiException(422, 'sign_in_code_invalid', message);
      }
      return this.replaceCredentials(transaction, profileId, passwordHash);
    });
    await this.attempts.refundAttempt(IP_ADDRESS_LIMIT, ipAddress);
    await this.attempts.resetAttempts(CODE_SIGN_IN_LIMIT, email);
    await this.attempts.resetAttempts(SIGN_IN_LIMIT, email);
    return this.sessions.createSession(profile, deviceName);
  }

  /** Sets the password, and revokes every code and every session but `keptSessionId`. */
  async replaceCredentials(
    transaction: Transaction,
    profileId: string,
    passwordHash: string | null,
    keptSessionId?: string,
  ): Promise<ProfileRow> {
    await this.codes.deleteByProfile(transaction, profileId);
    // The update waits for a concurrent sign-in, so the deletion after it includes that session.
    const profile = await this.profiles.updateProfile(profileId, { passwordHash }, transaction);
    await this.sessionRows.deleteSessions(transaction, profileId, keptSessionId);
    return profile;
  }
}
