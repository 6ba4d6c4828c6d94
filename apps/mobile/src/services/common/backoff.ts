const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so a class that lost its Wi-Fi does not retry in step. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return ceilingMs * (0.5 + Math.random() / 2);
}
