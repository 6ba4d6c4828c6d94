import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAccount } from '../../hooks/useAccount';

export function StorageGroup() {
  const { session } = useAccount();
  return (
    <SettingsGroup caption="Backup and storage">
      <SettingsRow
        icon="business-outline"
        label="School server"
        value={new URL(session.serverUrl).host}
      />
    </SettingsGroup>
  );
}
