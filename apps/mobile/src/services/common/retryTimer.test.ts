import { RetryTimer } from './retryTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function measureDelayMs(retryTimer, minDelayMs?) {
  const startTimeMs = Date.now();
  retryTimer.schedule(() => undefined, minDelayMs);
  jest.runOnlyPendingTimers();
  return Date.now() - startTimeMs;
}

it.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('doubles the delay up to its limit when the jitter is %i', (jitter, expectedDelaysMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const retryTimer = new RetryTimer(new AbortController().signal);

  expect(expectedDelaysMs.map(() => measureDelayMs(retryTimer))).toEqual(expectedDelaysMs);
});

it('starts again from the initial delay after a reset', () => {
  const retryTimer = new RetryTimer(new AbortController().signal);
  for (let count = 0; count < 5; count += 1) measureDelayMs(retryTimer);

  retryTimer.reset();

  expect(measureDelayMs(retryTimer)).toBeLessThanOrEqual(1000);
});

it('waits at least minDelayMs', () => {
  expect(measureDelayMs(new RetryTimer(new AbortController().signal), 45_000)).toBe(45_000);
});

it('drops the scheduled retry when the signal aborts', () => {
  const controller = new AbortController();
  const retry = jest.fn();
  new RetryTimer(controller.signal).schedule(retry);

  controller.abort();
  jest.runOnlyPendingTimers();

  expect(retry).not.toHaveBeenCalled();
});
