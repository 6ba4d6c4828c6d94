import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { BackupStatusRow } from '@/components/sync/BackupStatusRow';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

export function StorageGroup() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  return (
    <SettingsGroup
      caption={formatMessage({
        id: 'account.profile.storage',
        defaultMessage: 'Backup and storage',
      })}
    >
      <BackupStatusRow />
      <RecentlyDeletedRow />
      <SettingsRow
        icon="pie-chart-outline"
        label={formatMessage({ id: 'account.storage.title', defaultMessage: 'Storage' })}
        onPress={() => navigation.navigate('Storage')}
      />
    </SettingsGroup>
  );
}
