import type { Schemas } from '@deskleaf/api-client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/services/account/account';
import { OFFLINE_CAUSE, SERVER_UNAVAILABLE_CAUSE } from '@/utils/common/userError';

export const CurrentAccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(CurrentAccountContext);
  if (!account) throw new Error('useAccount was called outside AccountProvider');
  return account;
}

export function useProfile(): Schemas['Profile'] {
  return useAccount().session.profile;
}

export function useUpdateMessage(): string | null {
  return useStore(useAccount().updateMessage);
}

export function useIsOnline(): boolean {
  return useStore(useAccount().connectivity, (state) => state.isOnline);
}

/** Returns a sentence that says why the API cannot be reached, or `null` while it can. */
export function useOfflineCause(): string | null {
  return useStore(useAccount().connectivity, ({ isOnline, isServerUnavailable }) => {
    if (isOnline) return null;
    return isServerUnavailable ? SERVER_UNAVAILABLE_CAUSE : OFFLINE_CAUSE;
  });
}
