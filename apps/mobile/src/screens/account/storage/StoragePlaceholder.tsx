import { StyleSheet, View } from 'react-native';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useIntl } from '@/hooks/common/useIntl';
import { getUserMessage } from '@/utils/common/userError';

interface StoragePlaceholderProps {
  caption: string;
  error: Error | null;
  onRetry: () => unknown;
}

/** Stands for a group of storage figures while they load, or after they failed to. */
export function StoragePlaceholder({ caption, error, onRetry }: StoragePlaceholderProps) {
  const { formatMessage } = useIntl();
  return (
    <SettingsGroup caption={caption}>
      {error ? (
        <SettingsRow
          icon="refresh"
          label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
          description={getUserMessage(error)}
          trailing={null}
          onPress={() => onRetry()}
        />
      ) : (
        <View
          role="progressbar"
          aria-label={formatMessage({ id: 'common.loading', defaultMessage: 'Loading' })}
          style={styles.skeleton}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 236 },
});
