import { Injectable } from '@nestjs/common';
import { eq, lte, or, sql } from 'drizzle-orm';
import { Database, type QueryExecutor, type Transaction } from '../../database/database.js';
import type { AttemptLimit } from './attempt-limit.js';
import { attemptCounters } from '../../database/schema/attempts.schema.js';

const { count, expiresAt } = attemptCounters;
const isExpired = lte(expiresAt, sql`now()`);

function prepareIncrement(executor: QueryExecutor) {
  const cost = sql.placeholder('cost');
  const windowEnd = sql`now() + make_interval(secs => ${sql.placeholder('windowSec')})`;
  return executor
    .insert(attemptCounters)
    .values({ key: sql.placeholder('key'), count: cost, expiresAt: windowEnd })
    .onConflictDoUpdate({
      target: attemptCounters.key,
      set: {
        count: sql`case when ${isExpired} then ${cost} else ${count} + ${cost} end`,
        expiresAt: sql`case when ${isExpired} then ${windowEnd} else ${expiresAt} end`,
      },
      setWhere: or(isExpired, lte(count, sql.placeholder('maxPreviousCount'))),
    })
    .prepare('increment_attempt_counter');
}

@Injectable()
export class AttemptsRepository {
  private readonly incrementQuery;

  constructor(private readonly database: Database) {
    this.incrementQuery = prepareIncrement(database);
  }

  /** Resolves to false, and changes nothing, when `cost` would take the counter over `maxCount`. */
  async incrementCounter(
    key: string,
    cost: number,
    { maxCount, windowSec }: AttemptLimit,
    transaction?: Transaction,
  ): Promise<boolean> {
    if (cost > maxCount) return false;
    const query = transaction ? prepareIncrement(transaction) : this.incrementQuery;
    const { rowCount } = await query.execute({
      key,
      cost,
      windowSec,
      maxPreviousCount: maxCount - cost,
    });
    return rowCount === 1;
  }

  async findRemainingSec(key: string, executor: QueryExecutor = this.database): Promise<number> {
    const [counter] = await executor
      .select({
        remainingSec: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::integer`,
      })
      .from(attemptCounters)
      .where(eq(attemptCounters.key, key));
    return Math.max(counter?.remainingSec ?? 0, 1);
  }

  async decrementCounter(key: string): Promise<void> {
    await this.database
      .update(attemptCounters)
      .set({ count: sql`greatest(${count} - 1, 0)` })
      .where(eq(attemptCounters.key, key));
  }

  async deleteCounter(key: string): Promise<void> {
    await this.database.delete(attemptCounters).where(eq(attemptCounters.key, key));
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.database.delete(attemptCounters).where(isExpired);
  }
}
