import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '@/hooks/common/useAdapters';
import type { PlatformAdapters } from '@/platform/adapters';

import { ThemeProvider } from './ThemeProvider';

/** The contexts that exist whether or not anyone is signed in. */
export function PlatformProviders({
  adapters,
  children,
}: {
  adapters: PlatformAdapters;
  children: ReactNode;
}) {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
