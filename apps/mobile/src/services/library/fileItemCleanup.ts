import type { AccountContext } from '../accountContext';
import { removeInterruptedImports } from '../imports/importJournal';

/** Runs at start-up, when no import is in progress. */
export function startFileItemCleanup(context: AccountContext): void {
  removeInterruptedImports(context).catch((error: unknown) => {
    if (!context.signal.aborted) console.error('Removing unused files failed', error);
  });
}
