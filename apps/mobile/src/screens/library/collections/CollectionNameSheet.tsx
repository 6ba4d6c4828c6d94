import { NameSheet } from '@/components/common/NameSheet';
import type { Collection, CollectionTab } from '@/database/library/collectionRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { saveCollection } from '@/services/library/collections';
import { collectionNameField } from '@/utils/library/libraryFields';

interface CollectionNameSheetProps {
  tab: CollectionTab;
  /** The collection to rename. Without it, the sheet creates one. */
  collection?: Collection;
  onSaved?: (collection: Pick<Collection, 'id' | 'name'>) => void;
  onClose: () => void;
}

export function CollectionNameSheet({
  tab,
  collection,
  onSaved,
  onClose,
}: CollectionNameSheetProps) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();

  async function saveName(name: string) {
    const id = await saveCollection(database, { tab, name, id: collection?.id });
    onSaved?.({ id, name });
  }

  return (
    <NameSheet
      title={
        collection
          ? formatMessage({ id: 'library.collection.rename', defaultMessage: 'Rename collection' })
          : formatMessage({ id: 'library.collection.new', defaultMessage: 'New collection' })
      }
      label={formatMessage({
        id: 'library.collection.nameLabel',
        defaultMessage: 'Collection name',
      })}
      field={collectionNameField}
      initialName={collection?.name}
      submitLabel={
        collection
          ? formatMessage({ id: 'common.save', defaultMessage: 'Save' })
          : formatMessage({ id: 'library.collection.create', defaultMessage: 'Create collection' })
      }
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
