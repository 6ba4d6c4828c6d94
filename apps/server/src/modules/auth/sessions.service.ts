import { createHash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTES = 32;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

@Injectable()
export class SessionsService {
  constructor(private readonly repository: SessionsRepository) {}

  async issueToken(profileId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await this.repository.insert(profileId, hashToken(token));
    return token;
  }

  findUserByToken(token: string): Promise<AuthenticatedUser | undefined> {
    return this.repository.findUser(hashToken(token));
  }

  async revokeSession(sessionId: string): Promise<void> {
    await this.repository.deleteAndNotify(sessionId);
  }
}
