import { LIMITS } from '@deskleaf/api-client';
import { defineMessage } from '@formatjs/intl';
import { useQuery } from '@tanstack/react-query';

import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation, type LibraryTab } from '@/navigation/routes';
import { fetchServerStorage } from '@/services/account/storageUsage';
import { formatBytes } from '@/utils/common/format';

import { StoragePlaceholder } from './StoragePlaceholder';
import { UsageSummary } from './UsageSummary';

const CAPTION = defineMessage({
  id: 'account.storage.server',
  defaultMessage: 'On the school server',
});

export function ServerStorage() {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const navigation = useRootNavigation();
  const { data, error, refetch } = useQuery({
    queryKey: ['serverStorage'],
    queryFn: () => fetchServerStorage(account),
  });
  const openLibrary = (tab: LibraryTab) =>
    navigation.popTo('Tabs', { screen: 'Library', params: { tab } });

  if (error || !data)
    return <StoragePlaceholder caption={formatMessage(CAPTION)} error={error} onRetry={refetch} />;

  const { usedBytes, handoutBytes, mediaBytes } = data;
  return (
    <SettingsGroup
      caption={formatMessage(CAPTION)}
      footnote={formatMessage({
        id: 'account.storage.serverFootnote',
        defaultMessage:
          'Delete what you no longer need to free space. Books and deleted items don’t count.',
      })}
    >
      <UsageSummary
        label={formatMessage({
          id: 'account.storage.serverUsage',
          defaultMessage: 'Server space used',
        })}
        usedBytes={usedBytes}
        availableBytes={Math.max(0, LIMITS.storageQuotaBytes - usedBytes)}
      />
      <SettingsRow
        icon="document-text-outline"
        label={formatMessage({ id: 'account.storage.handouts', defaultMessage: 'Handouts' })}
        value={formatBytes(handoutBytes)}
        onPress={() => openLibrary('handouts')}
      />
      <SettingsRow
        icon="videocam-outline"
        label={formatMessage({ id: 'account.storage.media', defaultMessage: 'Shared media' })}
        value={formatBytes(mediaBytes)}
        onPress={() => openLibrary('media')}
      />
      <SettingsRow
        icon="create-outline"
        label={formatMessage({
          id: 'account.storage.other',
          defaultMessage: 'Notebooks and other',
        })}
        value={formatBytes(Math.max(0, usedBytes - handoutBytes - mediaBytes))}
        onPress={() => openLibrary('notebooks')}
      />
    </SettingsGroup>
  );
}
