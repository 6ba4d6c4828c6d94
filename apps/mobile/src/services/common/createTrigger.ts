import type { AccountContext } from './accountContext';
import { coalesceRuns } from './coalesceRuns';

/** Returns a trigger for a background `task`, which logs its failures and ends at sign-out. */
export function createTrigger({ signal }: AccountContext, task: () => Promise<void>): () => void {
  const requestRun = coalesceRuns(() =>
    task().catch((error: unknown) => {
      if (!signal.aborted) console.error('A background task failed', error);
    }),
  );
  return () => {
    if (!signal.aborted) void requestRun();
  };
}
