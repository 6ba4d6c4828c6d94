import type { Schemas } from '@deskleaf/api-client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/services/account/account';
import { getUserMessage } from '@/utils/common/userError';

import { useIntl } from './useIntl';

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
  useIntl();
  const error = useStore(useAccount().versionError);
  return error && getUserMessage(error);
}

export function useIsOnline(): boolean {
  return useStore(useAccount().connectivity, (state) => state.isOnline);
}

/** Returns a sentence that says why the API cannot be reached, or `null` while it can. */
export function useOfflineCause(): string | null {
  const { formatMessage } = useIntl();
  return useStore(useAccount().connectivity, ({ isOnline, isServerUnavailable }) => {
    if (isOnline) return null;
    return isServerUnavailable
      ? formatMessage({
          id: 'common.error.serverUnavailableCause',
          defaultMessage: 'Your school’s server is offline or busy.',
        })
      : formatMessage({ id: 'common.error.offlineCause', defaultMessage: 'You are offline.' });
  });
}
