import { createStore } from 'zustand';

import {
  saveAnnotationChange,
  type AnnotationChange,
} from '@/database/reader/annotationRepository';
import type { AccountContext } from '@/services/common/accountContext';
import { coalesceRuns } from '@/services/common/coalesceRuns';
import { subscribeToForeground } from '@/services/common/connectivity';
import { RetryTimer } from '@/services/common/retryTimer';

type SaveStatus = 'saved' | 'saving' | 'failed';

/**
 * Commits annotation changes in order. It belongs to the account, so a change that could not be
 * written is retried after its page or the Reader has closed.
 */
export function createAnnotationWriter({ database, signal }: AccountContext) {
  const store = createStore(() => ({ status: 'saved' as SaveStatus }));
  const unsavedEntries: { itemId: string; change: AnnotationChange }[] = [];
  const retryTimer = new RetryTimer(signal);
  /** Resolves to whether every change so far is in the database. */
  const flushWrites = coalesceRuns(drainEntries);

  async function commitEntries(): Promise<number> {
    const entries = [...unsavedEntries];
    await database.runTransaction(async (transaction) => {
      for (const { itemId, change } of entries) {
        await saveAnnotationChange(transaction, itemId, change);
      }
    });
    return entries.length;
  }

  async function drainEntries(): Promise<boolean> {
    try {
      while (unsavedEntries.length > 0) unsavedEntries.splice(0, await commitEntries());
      retryTimer.reset();
    } catch {
      retryTimer.schedule(flushWrites);
    }
    const isSaved = retryTimer.failureCount === 0;
    store.setState({ status: isSaved ? 'saved' : 'failed' });
    return isSaved;
  }

  subscribeToForeground(signal, () => void flushWrites());
  signal.addEventListener('abort', () => {
    // The database closes after the statements that are already waiting, so this waits for no run.
    if (unsavedEntries.length > 0) {
      commitEntries().catch((error: unknown) => console.error('Saving annotations failed', error));
    }
  });

  return {
    store,
    flush: flushWrites,
    saveChange(itemId: string, change: AnnotationChange): void {
      unsavedEntries.push({ itemId, change });
      if (retryTimer.failureCount === 0) store.setState({ status: 'saving' });
      void flushWrites();
    },
    listUnsavedChanges(itemId: string, pageId: string): AnnotationChange[] {
      return unsavedEntries
        .filter((entry) => entry.itemId === itemId && entry.change.pageId === pageId)
        .map((entry) => entry.change);
    },
  };
}
