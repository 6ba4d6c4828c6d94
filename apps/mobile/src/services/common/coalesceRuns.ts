import { Mutex } from 'async-mutex';

/**
 * Returns a function that resolves after a run of `task` that started after the call. Runs never
 * overlap, and the calls that arrive during one share the next.
 */
export function coalesceRuns<Result>(
  task: () => Promise<Result>,
  mutex = new Mutex(),
): () => Promise<Result> {
  let nextRun: Promise<Result> | null = null;
  return () => {
    nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
