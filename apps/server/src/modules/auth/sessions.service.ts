import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import type { ProfileRow } from './auth.schema.js';
import { type AuthSession, toProfile } from './dto/profile.dto.js';
import type { SignedInDevice } from './dto/signed-in-device.dto.js';
import { hashSecret } from './hash-secret.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;

@Injectable()
export class SessionsService {
  constructor(private readonly repository: SessionsRepository) {}

  async issueToken(profileId: string, deviceName?: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.repository.insert({ profileId, deviceName, tokenHash: hashSecret(token) });
    return token;
  }

  async createSession(profile: ProfileRow, deviceName?: string): Promise<AuthSession> {
    return { token: await this.issueToken(profile.id, deviceName), profile: toProfile(profile) };
  }

  findUserByToken(token: string): Promise<AuthenticatedUser | undefined> {
    return this.repository.findUser(hashSecret(token));
  }

  listDevices(user: AuthenticatedUser): Promise<SignedInDevice[]> {
    return this.repository.findDevices(user);
  }

  /** Has no effect on another account's session. */
  revokeSession(profileId: string, sessionId: string): Promise<void> {
    return this.repository.deleteOne(profileId, sessionId);
  }
}
