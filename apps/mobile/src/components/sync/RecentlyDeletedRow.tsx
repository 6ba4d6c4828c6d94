import { SettingsRow } from '@/components/common/SettingsRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

export function RecentlyDeletedRow({ onOpen }: { onOpen?: () => void }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  return (
    <SettingsRow
      icon="trash-outline"
      label={formatMessage({ id: 'sync.recentlyDeleted', defaultMessage: 'Recently deleted' })}
      onPress={() => {
        onOpen?.();
        navigation.navigate('RecentlyDeleted');
      }}
    />
  );
}
