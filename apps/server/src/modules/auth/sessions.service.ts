import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { ApiException } from '../../common/errors/api-exception.js';
import { Database, type Transaction } from '../../database/database.js';
import type { ProfileRow } from '../../database/schema/auth.schema.js';
import type { SessionRequest } from './dto/auth-requests.dto.js';
import { type AuthSession, toProfile } from './dto/profile.dto.js';
import type { SignedInDevice } from './dto/signed-in-device.dto.js';
import { hashSecret } from './hash-secret.js';
import { KnownDevicesRepository } from './known-devices.repository.js';
import { ProfilesRepository } from './profiles.repository.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;

type Device = Pick<SessionRequest, 'deviceName' | 'deviceKey'>;

export function createInvalidCredentialsError(): ApiException {
  return new ApiException('invalid_credentials');
}

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: SessionsRepository,
    private readonly profiles: ProfilesRepository,
    private readonly knownDevices: KnownDevicesRepository,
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
  createSession(profile: ProfileRow, device: Device = {}): Promise<AuthSession> {
    return this.database.transaction(async (transaction) => {
      const passwordHash = await this.profiles.lockPasswordHash(transaction, profile.id);
      if (passwordHash !== profile.passwordHash) throw createInvalidCredentialsError();
      return this.storeSession(transaction, profile, device);
    });
  }

  /** The caller holds a lock on the profile's row. */
  async storeSession(
    transaction: Transaction,
    profile: ProfileRow,
    { deviceName, deviceKey }: Device,
  ): Promise<AuthSession> {
    if (deviceKey) await this.knownDevices.upsertDevice(transaction, profile.id, deviceKey);
    const token = await this.issueToken(profile.id, deviceName, transaction);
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
