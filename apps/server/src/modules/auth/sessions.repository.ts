import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { Database } from '../../database/database.js';
import { profiles, sessions } from './auth.schema.js';

/** The PostgreSQL NOTIFY channel that carries the ID of each revoked session. */
export const SESSION_REVOKED_CHANNEL = 'session_revoked';

@Injectable()
export class SessionsRepository {
  private readonly userByTokenHashQuery;

  constructor(private readonly database: Database) {
    this.userByTokenHashQuery = database
      .select({
        id: profiles.id,
        role: profiles.role,
        displayName: profiles.displayName,
        sessionId: sessions.id,
      })
      .from(sessions)
      .innerJoin(profiles, eq(profiles.id, sessions.profileId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('user_by_token_hash');
  }

  async insert(profileId: string, tokenHash: string): Promise<void> {
    await this.database.insert(sessions).values({ profileId, tokenHash });
  }

  async findUser(tokenHash: string): Promise<AuthenticatedUser | undefined> {
    const [user] = await this.userByTokenHashQuery.execute({ tokenHash });
    return user;
  }

  async deleteAndNotify(sessionId: string): Promise<void> {
    await this.database
      .delete(sessions)
      .where(eq(sessions.id, sessionId))
      .returning({
        notification: sql`pg_notify(${SESSION_REVOKED_CHANNEL}, ${sessions.id}::text)`,
      });
  }
}
