import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { CurrentAccountContext } from '@/hooks/common/useAccount';
import { useAdapters } from '@/hooks/common/useAdapters';
import { useIntl } from '@/hooks/common/useIntl';
import { openAccount, type Account } from '@/services/account/account';
import type { Session } from '@/services/account/session';
import { expireSession, signOut } from '@/stores/account/sessionStore';

import { QueryProvider } from './QueryProvider';

/** Opens the session's database and services, and closes them when it unmounts. */
export function AccountProvider({ session, children }: { session: Session; children: ReactNode }) {
  const { formatMessage } = useIntl();
  const adapters = useAdapters();
  const [account, setAccount] = useState<Account | 'opening' | 'failed'>('opening');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    function onSessionExpired(): void {
      void opening.then((result) => (result === 'failed' ? undefined : expireSession(result)));
    }
    const opening = openAccount({ session, adapters, onSessionExpired }).catch((error: unknown) => {
      console.error('Opening the account failed', error);
      return 'failed' as const;
    });
    void opening.then(setAccount);
    return () => void opening.then((result) => (result === 'failed' ? undefined : result.close()));
  }, [adapters, session, attemptCount]);

  if (account === 'opening') return null;
  if (account === 'failed') {
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={formatMessage({
            id: 'account.openFailure.title',
            defaultMessage: 'Your library did not open',
          })}
          hint={formatMessage({
            id: 'account.openFailure.hint',
            defaultMessage:
              'Nothing was deleted. Check that this device has free space and the latest Deskleaf.',
          })}
        >
          <Button
            label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
            icon="refresh"
            onPress={() => setAttemptCount(attemptCount + 1)}
          />
          <Button
            label={formatMessage({ id: 'account.signOut.action', defaultMessage: 'Sign out' })}
            variant="link"
            onPress={() => void signOut(adapters, session)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <CurrentAccountContext value={account}>
      <QueryProvider database={account.database}>{children}</QueryProvider>
    </CurrentAccountContext>
  );
}
