import { getBackoffDelayMs } from './backoff';

/** Delays each retry of one task by exponential backoff, until `signal` aborts. */
export class RetryTimer {
  /** The number of retries scheduled since the last `reset`. */
  failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly signal: AbortSignal,
    private readonly maxDelayMs = Infinity,
  ) {
    signal.addEventListener('abort', () => this.cancel());
  }

  /** Counts a failure, and replaces any scheduled retry with `retry`. */
  schedule(retry: () => unknown, minDelayMs = 0): void {
    this.cancel();
    this.failureCount += 1;
    if (this.signal.aborted) return;
    const delayMs = Math.min(getBackoffDelayMs(this.failureCount), this.maxDelayMs);
    this.timer = setTimeout(retry, Math.max(delayMs, minDelayMs));
  }

  /** Drops the scheduled retry and keeps the count, for an attempt that starts early. */
  cancel(): void {
    clearTimeout(this.timer);
  }

  /** Call it after a success. */
  reset(): void {
    this.cancel();
    this.failureCount = 0;
  }
}
