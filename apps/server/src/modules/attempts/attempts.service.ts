import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import type { Transaction } from '../../database/database.js';
import { type AttemptLimit, createRateLimitedError } from './attempt-limit.js';
import { AttemptsRepository } from './attempts.repository.js';

function getCounterKey(limit: AttemptLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** Fixed-window rate limits, counted in PostgreSQL so that they hold across instances. */
@Injectable()
export class AttemptsService {
  constructor(private readonly repository: AttemptsRepository) {}

  /** Call before the guarded work, so that concurrent attempts cannot exceed the limit. */
  async consumeAttempt(
    limit: AttemptLimit,
    subject: string,
    { cost = 1, transaction }: { cost?: number; transaction?: Transaction } = {},
  ): Promise<void> {
    const key = getCounterKey(limit, subject);
    const counter = await this.repository.incrementCounter(key, cost, limit.windowSec, transaction);
    if (counter.count > limit.maxCount) {
      throw limit.createError?.() ?? createRateLimitedError(counter.remainingSec);
    }
  }

  /** Subtracts one attempt, for limits that count only failures. */
  async refundAttempt(limit: AttemptLimit, subject: string): Promise<void> {
    await this.repository.decrementCounter(getCounterKey(limit, subject));
  }

  async resetAttempts(limit: AttemptLimit, subject: string): Promise<void> {
    await this.repository.deleteCounter(getCounterKey(limit, subject));
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteExpiredCounters(): Promise<void> {
    await this.repository.deleteExpiredCounters();
  }
}
