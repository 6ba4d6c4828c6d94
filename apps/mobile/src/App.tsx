import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashFallback } from './components/common/CrashFallback';
import { useEndedSessionCleanup } from './hooks/account/useEndedSessionCleanup';
import { useLocaleSelection } from './hooks/account/useLocaleSelection';
import { AuthNavigator } from './navigation/AuthNavigator';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/adapters';
import { AccountProvider } from './providers/AccountProvider';
import { PlatformProviders } from './providers/PlatformProviders';
import { QueryProvider } from './providers/QueryProvider';
import { clearReminders } from './services/homework/reminders/homeworkReminders';
import { restoreSession, useSessionStore } from './stores/account/sessionStore';
import { usePreferencesStore } from './stores/common/preferencesStore';
import { fontAssets } from './theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

/** Reads only the device, so the app starts without a network. A failed step keeps its default. */
async function prepareApp(adapters: PlatformAdapters): Promise<void> {
  await Promise.allSettled([
    loadFonts(fontAssets),
    usePreferencesStore.persist.rehydrate(),
    restoreSession(adapters),
  ]);
  SplashScreen.hide();
}

export function App({ adapters }: { adapters: PlatformAdapters }) {
  const [isReady, setIsReady] = useState(false);
  const session = useSessionStore((state) => state.session);
  useLocaleSelection();

  useEffect(() => {
    void prepareApp(adapters).then(() => setIsReady(true));
  }, [adapters]);

  useEndedSessionCleanup(adapters, isReady);

  const isSignedOut = isReady && !session;
  useEffect(() => {
    // A failure is repeated at the next start, and the next account replaces the reminders.
    if (isSignedOut) clearReminders(adapters.notifications).catch(() => undefined);
  }, [adapters, isSignedOut]);

  if (!isReady) return null;
  return (
    <PlatformProviders adapters={adapters}>
      <ErrorBoundary FallbackComponent={CrashFallback}>
        {session ? (
          <AccountProvider key={session.token} session={session}>
            <RootNavigator />
          </AccountProvider>
        ) : (
          <QueryProvider>
            <AuthNavigator />
          </QueryProvider>
        )}
      </ErrorBoundary>
    </PlatformProviders>
  );
}
