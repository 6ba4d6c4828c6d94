import { useRootNavigation } from '@/navigation/routes';
import { SettingsRow } from '@/components/common/SettingsRow';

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
