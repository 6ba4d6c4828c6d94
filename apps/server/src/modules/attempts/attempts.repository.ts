import { Injectable } from '@nestjs/common';
import { eq, lte, sql } from 'drizzle-orm';
import { Database, type QueryExecutor } from '../../database/database.js';
import { attemptCounters } from './attempts.schema.js';

const { count, expiresAt } = attemptCounters;
const isExpired = lte(expiresAt, sql`now()`);

@Injectable()
export class AttemptsRepository {
  constructor(private readonly database: Database) {}

  async incrementCounter(
    key: string,
    cost: number,
    windowSec: number,
    executor: QueryExecutor = this.database,
  ) {
    const windowEnd = sql`now() + make_interval(secs => ${windowSec})`;
    const [counter] = await executor
      .insert(attemptCounters)
      .values({ key, count: cost, expiresAt: windowEnd })
      .onConflictDoUpdate({
        target: attemptCounters.key,
        set: {
          count: sql`case when ${isExpired} then ${cost} else ${count} + ${cost} end`,
          expiresAt: sql`case when ${isExpired} then ${windowEnd} else ${expiresAt} end`,
        },
      })
      .returning({
        count,
        remainingSec: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::integer`,
      });
    return counter!;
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
