import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { AuthenticatedUser } from '../../common/authenticated-user.js';
import { LIMITS } from '../../common/limits.js';
import { createRateLimitedError } from '../attempts/attempts.service.js';

const WINDOW_SEC = 60;
const MAX_COUNTS = {
  student: LIMITS.studentMaxMessagesPerMinute,
  teacher: LIMITS.teacherMaxMessagesPerMinute,
};

/** Counts per instance, in memory: a counter in PostgreSQL would add a write to every send. */
@Injectable()
export class SendRateLimiter {
  private readonly countsBySenderId = new Map<string, number>();

  consumeSend({ id, role }: Pick<AuthenticatedUser, 'id' | 'role'>): void {
    const sendCount = (this.countsBySenderId.get(id) ?? 0) + 1;
    if (sendCount > MAX_COUNTS[role]) throw createRateLimitedError(WINDOW_SEC);
    this.countsBySenderId.set(id, sendCount);
  }

  @Interval(WINDOW_SEC * 1000)
  resetCounts(): void {
    this.countsBySenderId.clear();
  }
}
