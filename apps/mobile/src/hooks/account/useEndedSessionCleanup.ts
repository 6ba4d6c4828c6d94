import { useEffect } from 'react';

import type { PlatformAdapters } from '@/platform/adapters';
import { sendPendingRevocations } from '@/services/account/pendingRevocations';
import { subscribeToForeground } from '@/services/common/connectivity';
import { removeDeletedAccounts, useSessionStore } from '@/stores/account/sessionStore';

const RETRY_DELAY_MS = 30_000;
const CHECK_INTERVAL_MS = 3_600_000;

function startCleanup(adapters: PlatformAdapters, signal: AbortSignal): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runCleanup(): Promise<void> {
    const tasks = [sendPendingRevocations(adapters.files), removeDeletedAccounts(adapters)];
    const isComplete = (await Promise.all(tasks).catch(() => [false])).every(Boolean);
    clearTimeout(timer);
    if (signal.aborted) return;
    timer = setTimeout(() => void runCleanup(), isComplete ? CHECK_INTERVAL_MS : RETRY_DELAY_MS);
  }

  subscribeToForeground(signal, () => void runCleanup());
  signal.addEventListener('abort', () => clearTimeout(timer));
  void runCleanup();
}

/** Revokes ended sessions and removes deleted accounts' data, whoever is signed in. */
export function useEndedSessionCleanup(adapters: PlatformAdapters, isEnabled: boolean): void {
  // Each sign-in and sign-out starts a run.
  const session = useSessionStore((state) => state.session);
  useEffect(() => {
    if (!isEnabled) return;
    const abortController = new AbortController();
    startCleanup(adapters, abortController.signal);
    return () => abortController.abort();
  }, [adapters, isEnabled, session]);
}
