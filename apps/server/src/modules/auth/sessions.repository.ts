import { Injectable } from '@nestjs/common';
import { and, desc, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { LIMITS } from '../../common/limits.js';
import { Database, type QueryExecutor, type Transaction } from '../../database/database.js';
import { profiles, sessions } from '../../database/schema/auth.schema.js';
import type { SignedInDevice } from './dto/signed-in-device.dto.js';

/** The PostgreSQL NOTIFY channel that carries the ID of each revoked session. */
export const SESSION_REVOKED_CHANNEL = 'session_revoked';

const isUnexpired = sql`${sessions.lastUsedAt} > now() - make_interval(days => ${LIMITS.sessionIdleExpiryDays})`;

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
        isLastUseStale: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
      })
      .from(sessions)
      .innerJoin(profiles, eq(profiles.id, sessions.profileId))
      .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), isUnexpired))
      .prepare('user_by_token_hash');
  }

  async insertSession(
    values: typeof sessions.$inferInsert,
    executor: QueryExecutor = this.database,
  ): Promise<void> {
    await executor.insert(sessions).values(values);
  }

  async hasSession(transaction: Transaction, sessionId: string): Promise<boolean> {
    return (await transaction.$count(sessions, eq(sessions.id, sessionId))) > 0;
  }

  /** Also records the use, at most once an hour, so that most requests write nothing. */
  async findUser(tokenHash: string): Promise<AuthenticatedUser | undefined> {
    const [row] = await this.userByTokenHashQuery.execute({ tokenHash });
    if (!row) return undefined;
    const { isLastUseStale, ...user } = row;
    if (isLastUseStale) {
      await this.database
        .update(sessions)
        .set({ lastUsedAt: sql`now()` })
        .where(eq(sessions.id, user.sessionId));
    }
    return user;
  }

  findDevices(user: AuthenticatedUser): Promise<SignedInDevice[]> {
    const { id, deviceName, createdAt, lastUsedAt } = sessions;
    const isCurrent = eq(id, user.sessionId).mapWith(Boolean);
    return this.database
      .select({ id, deviceName, createdAt, lastUsedAt, isCurrent })
      .from(sessions)
      .where(and(eq(sessions.profileId, user.id), isUnexpired))
      .orderBy(desc(isCurrent), desc(lastUsedAt));
  }

  deleteSession(profileId: string, sessionId: string): Promise<void> {
    return this.deleteAndNotify(this.database, profileId, eq(sessions.id, sessionId));
  }

  deleteSessions(
    transaction: Transaction,
    profileId: string,
    keptSessionId?: string,
  ): Promise<void> {
    const condition = keptSessionId ? ne(sessions.id, keptSessionId) : undefined;
    return this.deleteAndNotify(transaction, profileId, condition);
  }

  private async deleteAndNotify(
    executor: QueryExecutor,
    profileId: string,
    condition?: SQL,
  ): Promise<void> {
    await executor
      .delete(sessions)
      .where(and(eq(sessions.profileId, profileId), condition))
      .returning({
        notification: sql`pg_notify(${SESSION_REVOKED_CHANNEL}, ${sessions.id}::text)`,
      });
  }
}
