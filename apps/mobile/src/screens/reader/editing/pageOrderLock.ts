import { delay } from 'es-toolkit';

/** Longer than the pause between two strokes of one word. */
const RELEASE_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 100;

type LockHolder = 'pointer' | 'overlay' | 'textBox' | 'menuNote';

/**
 * A drag and a tool's overlay address their page by index, so another device's page order must not
 * replace the editor's while either lasts. An open text box needs its page to save its text.
 */
export function createPageOrderLock() {
  const holders = new Set<LockHolder>();
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    setHeld(holder: LockHolder, isHeld: boolean): void {
      if (isHeld) {
        holders.add(holder);
      } else if (holders.delete(holder)) {
        clearTimeout(releaseTimer);
        releaseTimer = setTimeout(() => (releaseTimer = undefined), RELEASE_DELAY_MS);
      }
    },

    async waitForRelease(): Promise<void> {
      while (holders.size > 0 || releaseTimer !== undefined) await delay(POLL_INTERVAL_MS);
    },
  };
}
