import Constants from 'expo-constants';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/common/useAccount';
import { useRootNavigation } from '@/navigation/routes';

export function AboutGroup() {
  const navigation = useRootNavigation();
  const { session } = useAccount();
  const version = Constants.expoConfig?.version;
  return (
    <SettingsGroup caption="About" footnote={version && `Deskleaf ${version}`}>
      <SettingsRow
        icon="business-outline"
        label="School server"
        value={new URL(session.serverUrl).host}
      />
      <SettingsRow
        icon="code-slash-outline"
        label="Open-source licences"
        onPress={() => navigation.navigate('Licences')}
      />
    </SettingsGroup>
  );
}
