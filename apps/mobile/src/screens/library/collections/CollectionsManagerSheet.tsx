import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import {
  deleteCollection,
  type Collection,
  type CollectionTab,
} from '@/database/library/collectionRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { LIBRARY_TABS } from '@/screens/library/libraryTabs';
import { confirmAction } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/common/format';

import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollectionsQuery } from './useCollections';

export function CollectionsManagerSheet({
  tab,
  onClose,
}: {
  tab: CollectionTab;
  onClose: () => void;
}) {
  const { database } = useAccount();
  const { data: collections = [], error } = useCollectionsQuery(tab);
  const [form, setForm] = useState<{ collection?: Collection } | null>(null);
  const remove = useAction(async ({ id, name }: Collection) => {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: `Its ${tab} stay in your library, under All.`,
      confirmLabel: 'Delete collection',
      isDestructive: true,
    });
    if (isConfirmed)
      await database.runTransaction((transaction) => deleteCollection(transaction, id));
  });

  const footer = <Button label="New collection" icon="add" onPress={() => setForm({})} />;
  return (
    <>
      <Sheet
        title="Collections"
        subtitle={LIBRARY_TABS[tab].label}
        footer={footer}
        onClose={onClose}
      >
        <View style={styles.rows}>
          {collections.length === 0 && (
            <LibrarySyncGate error={error}>
              <EmptyState
                icon="albums-outline"
                title="No collections yet"
                hint={`Group your ${tab} by subject, by term or however you like.`}
              />
            </LibrarySyncGate>
          )}
          {collections.map((collection) => (
            <ListRow
              key={collection.id}
              title={collection.name}
              subtitle={formatCount(collection.itemCount, LIBRARY_TABS[tab].itemType)}
              leading={<IconTile tone="primary" icon="albums" />}
              trailingAction={
                <>
                  <IconButton
                    icon="create-outline"
                    label={`Rename ${collection.name}`}
                    color="primary"
                    onPress={() => setForm({ collection })}
                  />
                  <IconButton
                    icon="trash-outline"
                    label={`Delete ${collection.name}`}
                    color="error"
                    onPress={() => remove.mutate(collection)}
                  />
                </>
              }
            />
          ))}
        </View>
      </Sheet>
      {form && <CollectionNameSheet tab={tab} {...form} onClose={() => setForm(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
