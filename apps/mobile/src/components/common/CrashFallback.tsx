import type { FallbackProps } from 'react-error-boundary';

import { useIntl } from '@/hooks/common/useIntl';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  const { formatMessage } = useIntl();
  return (
    <Screen>
      <EmptyState
        icon="leaf-outline"
        title={formatMessage({ id: 'common.crash.title', defaultMessage: 'Something went wrong' })}
        hint={formatMessage({
          id: 'common.crash.hint',
          defaultMessage: 'Your notebooks and messages are still on this device.',
        })}
      >
        <Button
          label={formatMessage({ id: 'common.crash.reopen', defaultMessage: 'Reopen Deskleaf' })}
          icon="refresh"
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </Screen>
  );
}
