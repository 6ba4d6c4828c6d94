import Constants from 'expo-constants';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

export function AboutGroup() {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { session } = useAccount();
  const version = Constants.expoConfig?.version;
  return (
    <SettingsGroup
      caption={formatMessage({ id: 'account.profile.about', defaultMessage: 'About' })}
      footnote={
        version &&
        formatMessage(
          { id: 'account.profile.version', defaultMessage: 'Deskleaf {version}' },
          { version },
        )
      }
    >
      <SettingsRow
        icon="business-outline"
        label={formatMessage({ id: 'account.server.title', defaultMessage: 'School server' })}
        value={new URL(session.serverUrl).host}
      />
      <SettingsRow
        icon="code-slash-outline"
        label={formatMessage({
          id: 'account.licences.title',
          defaultMessage: 'Open-source licences',
        })}
        onPress={() => navigation.navigate('Licences')}
      />
    </SettingsGroup>
  );
}
