import type { ReadableItem } from '@/database/library/libraryRepository';
import { useRootNavigation } from '@/navigation/routes';

export function useOpenItem() {
  const navigation = useRootNavigation();
  return ({ type, id }: Pick<ReadableItem, 'type' | 'id'>) =>
    navigation.navigate('Reader', { itemType: type, itemId: id });
}
