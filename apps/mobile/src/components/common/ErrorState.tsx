import { NetworkError } from '@deskleaf/api-client';

import { useIntl } from '@/hooks/common/useIntl';
import { getUserMessage } from '@/utils/common/userError';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const { formatMessage } = useIntl();
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={title}
      hint={getUserMessage(error)}
    >
      <Button
        label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
        icon="refresh"
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
