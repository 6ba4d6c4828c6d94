import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { Database, type Transaction } from '../../database/database.js';
import type { ProfileRow } from './auth.schema.js';
import { type AuthSession, toProfile } from './dto/profile.dto.js';
import type { SignedInDevice } from './dto/signed-in-device.dto.js';
import { hashSecret } from './hash-secret.js';
import { ProfilesRepository } from './profiles.repository.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;

export function createInvalidCredentialsError(): ApiException {
  return new ApiException(401, 'invalid_credentials', 'The email or password is not correct.');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SessionsRepository,
    private readonly profiles: ProfilesRepository,
  ) {}

  async issueToken(
    profileId: string,
    deviceName?: string,
    transaction?: Transaction,
  ): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.repository.insertSession(
      { profileId, deviceName, tokenHash: hashSecret(token) },
      transaction,
    );
    return token;
  }

  /** Rejects when a reset or a deletion has replaced `profile.passwordHash` since it was read. */
  async createSession(profile: ProfileRow, deviceName?: string): Promise<AuthSession> {
    const token = await this.database.transaction(async (transaction) => {
      const passwordHash = await this.profiles.lockPasswordHash(transaction, profile.id);
      if (passwordHash !== profile.passwordHash) throw createInvalidCredentialsError();
      return this.issueToken(profile.id, deviceName, transaction);
    });
    return { token, profile: toProfile(profile) };
  }

  findUserByToken(token: string): Promise<AuthenticatedUser | undefined> {
    return this.repository.findUser(hashSecret(token));
  }

  listDevices(user: AuthenticatedUser): Promise<SignedInDevice[]> {
    return this.repository.findDevices(user);
  }

  /** Has no effect, and does not fail, for an unknown or already revoked `tokenHash`. */
  async revokeByTokenHash(tokenHash: string): Promise<void> {
    const user = await this.repository.findUser(tokenHash);
    if (user) await this.revokeSession(user.id, user.sessionId);
  }

  /** Has no effect on another account's session. */
  revokeSession(profileId: string, sessionId: string): Promise<void> {
    return this.repository.deleteSession(profileId, sessionId);
  }
}
