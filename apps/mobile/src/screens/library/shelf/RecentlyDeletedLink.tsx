import { Button } from '@/components/common/Button';
import { listDeletedItems } from '@/database/library/libraryRepository';
import { libraryItems, type LibraryItemType } from '@/database/schema/library';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useRootNavigation } from '@/navigation/routes';

/** Renders nothing while no item of `itemType` is deleted. */
export function RecentlyDeletedLink({ itemType }: { itemType: LibraryItemType }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { data: items = [] } = useLocalQuery({
    queryKey: ['deletedItems', itemType],
    tables: [libraryItems],
    read: (database) => listDeletedItems(database, itemType),
  });
  return (
    items.length > 0 && (
      <Button
        label={formatMessage({ id: 'library.deleted.title', defaultMessage: 'Recently deleted' })}
        icon="trash-outline"
        variant="link"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    )
  );
}
