import type { Schemas } from '@deskleaf/api-client';
import { render } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import type { ReactNode } from 'react';

import { SYNC_SCOPES } from '@/database/schema/sync';
import { markSyncsCompleted } from '@/database/sync/completedSyncRepository';
import { CurrentAccountContext } from '@/hooks/common/useAccount';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { PlatformProviders } from '@/providers/PlatformProviders';
import { QueryProvider } from '@/providers/QueryProvider';
import { openAccount, type Account } from '@/services/account/account';
import {
  createAccountContext,
  type AccountContext,
  type AccountOptions,
} from '@/services/common/accountContext';
import type { Session } from '@/services/account/session';
import { createTestAdapters } from './createTestAdapters';
import { FAKE_SERVER_URL } from './fakeServer';

const cleanups: (() => unknown)[] = [];

afterEach(() => {
  for (const cleanup of cleanups.splice(0)) cleanup();
});

export function createTestSession(profile: Partial<Schemas['Profile']> = {}): Session {
  return {
    token: randomUUID(),
    serverUrl: FAKE_SERVER_URL,
    profile: {
      id: randomUUID(),
      authUserId: randomUUID(),
      displayName: 'Sample Student',
      email: 'student@school.example',
      role: 'student',
      createdAt: '2027-01-01T00:00:00.000Z',
      ...profile,
    },
  };
}

function withDefaults(options: Partial<AccountOptions>): AccountOptions {
  return {
    session: createTestSession(),
    adapters: createTestAdapters(),
    onSessionExpired: jest.fn(),
    ...options,
  };
}

/** An account's database and clients without its services, to test one service alone. */
export async function createTestContext(
  options: Partial<AccountOptions> = {},
): Promise<AccountContext & { abort(): void }> {
  const abortController = new AbortController();
  const abortAccount = () => abortController.abort();
  cleanups.push(abortAccount);
  const context = await createAccountContext(withDefaults(options), abortController.signal);
  // No service will fetch anything, so the database is complete as the test fills it.
  await markSyncsCompleted(context.database, SYNC_SCOPES);
  return { ...context, abort: abortAccount };
}

/** An account with every service running. Pass the same `session` and `adapters` to restart it. */
export async function createTestAccount(options: Partial<AccountOptions> = {}): Promise<Account> {
  const account = await openAccount(withDefaults(options));
  cleanups.push(() => account.close().catch(() => undefined));
  return account;
}

export function renderWithAccount(account: Account, element: ReactNode) {
  return render(
    <PlatformProviders adapters={account.adapters}>
      <CurrentAccountContext value={account}>
        <QueryProvider database={account.database}>
          <NavigationRoot>{element}</NavigationRoot>
        </QueryProvider>
      </CurrentAccountContext>
    </PlatformProviders>,
  );
}
