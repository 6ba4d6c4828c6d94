import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { Database, type Transaction } from '../../database/database.js';
import { AttemptsService } from '../attempts/attempts.service.js';
import {
  CODE_SIGN_IN_LIMIT,
  CONFIRM_PASSWORD_LIMIT,
  getCodeSubject,
  getDeviceSubject,
  KNOWN_DEVICE_LIMIT,
  SIGN_IN_LIMIT,
} from './auth-limits.js';
import type { ProfileRow } from '../../database/schema/auth.schema.js';
import type { ChangePasswordRequest, CodeSignInRequest } from './dto/auth-requests.dto.js';
import type { AuthSession } from './dto/profile.dto.js';
import { hashRequest } from './hash-secret.js';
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

  /** A wrong password returns 403, because clients end their session on 401. */
  async assertPassword({ id, sessionId }: AuthenticatedUser, password: string): Promise<void> {
    await this.attempts.limitGuesses(
      CONFIRM_PASSWORD_LIMIT,
      sessionId,
      'wrong_password',
      async () => {
        const profile = await this.profiles.findById(id);
        if (!(await verifyPassword(password, profile?.passwordHash))) {
          throw new ApiException('wrong_password');
        }
      },
    );
    await this.attempts.resetAttempts(CONFIRM_PASSWORD_LIMIT, sessionId);
  }

  async changePassword(user: AuthenticatedUser, request: ChangePasswordRequest): Promise<void> {
    const requestHash = hashRequest(request.requestId, user.sessionId);
    const profile = await this.profiles.findById(user.id);
    const isRetry = requestHash !== undefined && requestHash === profile?.passwordRequestHash;
    if (!isRetry) await this.assertPassword(user, request.currentPassword);

    const passwordHash = await hashPassword(request.newPassword);
    await this.database.transaction(async (transaction) => {
      await this.replaceCredentials(transaction, user.id, passwordHash, {
        requestHash,
        keptSessionId: user.sessionId,
      });
      // A reset can revoke this session while the passwords are hashed, and must not be undone.
      if (!(await this.sessionRows.hasSession(transaction, user.sessionId))) {
        throw ApiException.createUnauthenticated();
      }
    });
  }

  async signInWithCode(request: CodeSignInRequest): Promise<AuthSession> {
    const { email, code, deviceKey } = request;
    assertHashQueueAvailable();
    const session = await this.attempts.limitGuesses(
      CODE_SIGN_IN_LIMIT,
      getCodeSubject(email, code),
      'sign_in_code_invalid',
      () => this.exchangeCode(request),
    );
    await this.attempts.resetAttempts(SIGN_IN_LIMIT, email);
    if (deviceKey)
      await this.attempts.resetAttempts(KNOWN_DEVICE_LIMIT, getDeviceSubject(email, deviceKey));
    return session;
  }

  /** Sets the password, and revokes every code and every session but `keptSessionId`. */
  async replaceCredentials(
    transaction: Transaction,
    profileId: string,
    passwordHash: string | null,
    { requestHash, keptSessionId }: { requestHash?: string; keptSessionId?: string } = {},
  ): Promise<ProfileRow> {
    await this.codes.deleteByProfile(transaction, profileId);
    // The update waits for a concurrent sign-in, so the deletion after it includes that session.
    const changes = { passwordHash, passwordRequestHash: requestHash ?? null };
    const profile = await this.profiles.updateProfile(profileId, changes, transaction);
    await this.sessionRows.deleteSessions(transaction, profileId, keptSessionId);
    return profile;
  }

  /** An unknown email, a wrong code and an expired code take the same steps to the same error. */
  private async exchangeCode(request: CodeSignInRequest): Promise<AuthSession> {
    const { email, code, newPassword, requestId } = request;
    const passwordHash = await hashPassword(newPassword);
    const requestHash = hashRequest(requestId, code);
    return this.database.transaction(async (transaction) => {
      const profileId = await this.codes.consumeCode(transaction, email, code);
      // A retry revokes no session, because it can overtake the request that it repeats.
      const profile = profileId
        ? await this.replaceCredentials(transaction, profileId, passwordHash, { requestHash })
        : await this.profiles.repeatPasswordChange(transaction, email, passwordHash, requestHash);
      if (!profile) {
        throw new ApiException('sign_in_code_invalid');
      }
      return this.sessions.storeSession(transaction, profile, request);
    });
  }
}
