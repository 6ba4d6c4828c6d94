import { BackupStatusRow } from '@/components/backup/BackupStatusRow';
import { RecentlyDeletedRow } from '@/components/backup/RecentlyDeletedRow';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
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
