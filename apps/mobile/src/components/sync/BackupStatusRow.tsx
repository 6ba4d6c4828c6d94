import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useTheme } from '@/theme';

import { useBackupStatus } from './useBackupStatus';

/** Says whether the library is backed up. Pressing it syncs at once. */
export function BackupStatusRow() {
  const { formatMessage } = useIntl();
  const { librarySync } = useAccount();
  const { colors } = useTheme();
  const { label, description, icon } = useBackupStatus();
  const sync = useAction(() => librarySync.syncNow());
  return (
    <SettingsRow
      icon={icon}
      label={label}
      description={description}
      accessibilityHint={formatMessage({
        id: 'sync.backup.actionHint',
        defaultMessage: 'Backs up now',
      })}
      aria-busy={sync.isPending}
      trailing={
        sync.isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="refresh" size={20} color="mutedText" />
        )
      }
      onPress={() => sync.mutate()}
    />
  );
}
