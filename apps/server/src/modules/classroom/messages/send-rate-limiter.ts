import { Injectable, Logger } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { AuthenticatedUser } from '../../../common/authenticated-user.js';
import { ApiException } from '../../../common/errors/api-exception.js';
import { LIMITS } from '../../../common/limits.js';
import { ServerConfig } from '../../../config/server-config.js';
import { createRateLimitedError } from '../../attempts/attempt-limit.js';
import { AttemptsService } from '../../attempts/attempts.service.js';

const WINDOW_SEC = 60;
const BATCH_COUNT_PER_WINDOW = 60;
const MAX_COUNTS = {
  student: LIMITS.studentMaxMessagesPerMinute,
  teacher: LIMITS.teacherMaxMessagesPerMinute,
};

interface Batch {
  remainingCount: number;
  isGranted: Promise<boolean>;
}

/**
 * Reserves sends from a counter in PostgreSQL in batches. A sender's first batch in a window is not
 * reserved, so ordinary use costs no query, and each further instance admits one batch more.
 */
@Injectable()
export class SendRateLimiter {
  private readonly logger = new Logger(SendRateLimiter.name);
  private readonly batchesBySenderId = new Map<string, Batch>();

  constructor(
    private readonly attempts: AttemptsService,
    private readonly config: ServerConfig,
  ) {}

  /** A student's limit in class and group threads. It is not batched, so it is exact across instances. */
  consumeSharedThreadSend(studentId: string): Promise<void> {
    const maxCount = this.config.studentSharedMessagesPerMinute;
    const limit = { name: 'shared-thread-send', maxCount, windowSec: WINDOW_SEC };
    return this.attempts.consumeAttempt(limit, studentId);
  }

  async consumeSend({ id, role }: Pick<AuthenticatedUser, 'id' | 'role'>): Promise<void> {
    let batch = this.batchesBySenderId.get(id);
    if (!batch?.remainingCount) {
      batch = this.createBatch(id, MAX_COUNTS[role], batch);
      this.batchesBySenderId.set(id, batch);
    }
    batch.remainingCount -= 1;
    if (!(await batch.isGranted)) throw createRateLimitedError(WINDOW_SEC);
  }

  @Interval(WINDOW_SEC * 1000)
  clearBatches(): void {
    this.batchesBySenderId.clear();
  }

  private createBatch(senderId: string, maxCount: number, previous?: Batch): Batch {
    const size = maxCount / BATCH_COUNT_PER_WINDOW;
    // One reservation at a time, so that a flood takes one connection and is rejected in order.
    const isGranted = previous?.isGranted.then(() =>
      this.reserveBatch(senderId, size, maxCount - size),
    );
    return { remainingCount: size, isGranted: isGranted ?? Promise.resolve(true) };
  }

  private async reserveBatch(senderId: string, cost: number, maxCount: number): Promise<boolean> {
    const limit = { name: 'send', maxCount, windowSec: WINDOW_SEC };
    try {
      await this.attempts.consumeAttempt(limit, senderId, { cost });
    } catch (error) {
      if (error instanceof ApiException) return false;
      // Rejecting the batch would block the sender after the database has recovered.
      this.logger.error(error);
    }
    return true;
  }
}
