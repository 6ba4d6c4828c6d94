import { Mutex } from 'async-mutex';

import type { AccountContext } from './accountContext';

/** Returns a trigger for `task`. Triggers that arrive during a run share the next run. */
export function createTrigger({ signal }: AccountContext, task: () => Promise<void>): () => void {
  const mutex = new Mutex();
  let isScheduled = false;
  return () => {
    if (isScheduled || signal.aborted) return;
    isScheduled = true;
    mutex
      .runExclusive(() => {
        isScheduled = false;
        return task();
      })
      .catch((error: unknown) => {
        if (!signal.aborted) console.error('A background task failed', error);
      });
  };
}
