import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { ApiException } from '../../common/errors/api-exception.js';
import type { ErrorCode } from '../../common/errors/error-codes.js';
import type { Transaction } from '../../database/database.js';
import { type AttemptLimit, createRateLimitedError } from './attempt-limit.js';
import { AttemptsRepository } from './attempts.repository.js';

interface AttemptOptions {
  cost?: number;
  transaction?: Transaction;
}

function getCounterKey(limit: AttemptLimit, subject: string): string {
  return `${limit.name}:${subject}`;
}

/** Fixed-window rate limits, counted in PostgreSQL so that they hold across instances. */
@Injectable()
export class AttemptsService {
  constructor(private readonly repository: AttemptsRepository) {}

  /** Resolves to false at the limit. A rejected attempt is not counted. */
  tryAttempt(
    limit: AttemptLimit,
    subject: string,
    { cost = 1, transaction }: AttemptOptions = {},
  ): Promise<boolean> {
    return this.repository.incrementCounter(
      getCounterKey(limit, subject),
      cost,
      limit,
      transaction,
    );
  }

  /** Call before the guarded operation, so that concurrent attempts cannot exceed the limit. */
  async consumeAttempt(
    limit: AttemptLimit,
    subject: string,
    options: AttemptOptions = {},
  ): Promise<void> {
    if (await this.tryAttempt(limit, subject, options)) return;
    if (limit.createError) throw limit.createError();
    const key = getCounterKey(limit, subject);
    throw createRateLimitedError(await this.repository.findRemainingSec(key, options.transaction));
  }

  /** Runs `checkGuess`, which counts toward the limit only if it rejects with `wrongGuessCode`. */
  async limitGuesses<T>(
    limit: AttemptLimit,
    subject: string,
    wrongGuessCode: ErrorCode,
    checkGuess: () => Promise<T>,
  ): Promise<T> {
    await this.consumeAttempt(limit, subject);
    let isWrongGuess = false;
    try {
      return await checkGuess();
    } catch (error) {
      isWrongGuess = error instanceof ApiException && error.body.code === wrongGuessCode;
      throw error;
    } finally {
      if (!isWrongGuess) await this.refundAttempt(limit, subject);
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
