import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Sheet } from '@/components/common/Sheet';
import { updateItem, type ReadableItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { COLLECTION_TABS } from '@/screens/library/libraryTabs';
import { showToast } from '@/stores/common/overlayStore';

import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollections } from './useCollections';

export function MoveToCollectionSheet({
  item,
  onClose,
}: {
  item: ReadableItem;
  onClose: () => void;
}) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const tab = COLLECTION_TABS[item.type];
  const collections = useCollections(tab);
  const [isCreating, setIsCreating] = useState(false);
  const move = useAction(async ({ id, name }: { id: string | null; name: string }) => {
    await updateItem(database, item.id, { collectionId: id });
    if (id)
      showToast({
        message: formatMessage(
          { id: 'library.collection.movedToast', defaultMessage: 'Moved to {name}' },
          { name },
        ),
      });
    onClose();
  });

  const noCollection = {
    id: null,
    name: formatMessage({ id: 'library.collection.noCollection', defaultMessage: 'No collection' }),
  };
  const footer = (
    <Button
      label={formatMessage({ id: 'library.collection.new', defaultMessage: 'New collection' })}
      icon="add"
      variant="tinted"
      onPress={() => setIsCreating(true)}
    />
  );
  return (
    <>
      <Sheet
        title={formatMessage({
          id: 'library.collection.move',
          defaultMessage: 'Move to collection',
        })}
        subtitle={item.title}
        footer={footer}
        onClose={onClose}
      >
        <SettingsGroup>
          {[noCollection, ...collections].map((collection) => {
            const isSelected = collection.id === item.collectionId;
            return (
              <SettingsRow
                key={collection.id ?? ''}
                role="radio"
                aria-checked={isSelected}
                icon={collection.id ? 'albums-outline' : 'remove-circle-outline'}
                label={collection.name}
                trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
                onPress={() => move.mutate(collection)}
              />
            );
          })}
        </SettingsGroup>
      </Sheet>
      {isCreating && (
        <CollectionNameSheet tab={tab} onSaved={move.mutate} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
