import { SettingsRow } from '@/components/common/SettingsRow';
import { useRootNavigation } from '@/navigation/routes';

export function RecentlyDeletedRow({ onOpen }: { onOpen?: () => void }) {
  const navigation = useRootNavigation();
  return (
    <SettingsRow
      icon="trash-outline"
      label="Recently deleted"
      onPress={() => {
        onOpen?.();
        navigation.navigate('RecentlyDeleted');
      }}
    />
  );
}
