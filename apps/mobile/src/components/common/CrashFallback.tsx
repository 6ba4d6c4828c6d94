import type { FallbackProps } from 'react-error-boundary';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon="leaf-outline"
        title="Something went wrong"
        hint="Your notebooks and messages are still on this device."
      >
        <Button label="Reopen Deskleaf" icon="refresh" onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
