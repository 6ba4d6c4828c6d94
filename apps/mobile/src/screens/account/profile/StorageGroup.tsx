import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { BackupStatusRow } from '@/components/sync/BackupStatusRow';
import { RecentlyDeletedRow } from '@/components/sync/RecentlyDeletedRow';
import { useRootNavigation } from '@/navigation/routes';

export function StorageGroup() {
  const navigation = useRootNavigation();
  return (
    <SettingsGroup caption="Backup and storage">
      <BackupStatusRow />
      <RecentlyDeletedRow />
      <SettingsRow
        icon="pie-chart-outline"
        label="Storage"
        onPress={() => navigation.navigate('Storage')}
      />
    </SettingsGroup>
  );
}
