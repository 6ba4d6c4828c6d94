import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { listDeletedItems } from '../../../database/libraryRepository';
import { libraryItems, type LibraryItemType } from '../../../database/schema/library';
import { useAccount } from '../../../hooks/useAccount';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useRootNavigation } from '../../../navigation/routes';

/** On a new device, a shelf is empty until the first sync ends. */
export function FirstSyncNote() {
  const isStarting = useStore(useAccount().librarySync.store, ({ phase }) => phase === 'starting');
  return (
    isStarting && (
      <Text variant="detail" color="mutedText" align="center">
        Checking your backup…
      </Text>
    )
  );
}

/** Renders nothing while no item of `itemType` is deleted. */
export function RecentlyDeletedLink({ itemType }: { itemType: LibraryItemType }) {
  const navigation = useRootNavigation();
  const { data: items = [] } = useLocalQuery({
    queryKey: ['deletedItems', itemType],
    tables: [libraryItems],
    read: (database) => listDeletedItems(database, itemType),
  });
  return (
    items.length > 0 && (
      <Button
        label="Recently deleted"
        icon="trash-outline"
        variant="link"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    )
  );
}
