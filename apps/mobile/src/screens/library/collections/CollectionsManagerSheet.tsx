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
import { useIntl } from '@/hooks/common/useIntl';
import { LIBRARY_TABS } from '@/screens/library/libraryTabs';
import { confirmAction } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';

import { CollectionNameSheet } from './CollectionNameSheet';
import { useCollectionsQuery } from './useCollections';

export function CollectionsManagerSheet({
  tab,
  onClose,
}: {
  tab: CollectionTab;
  onClose: () => void;
}) {
  const { formatMessage } = useIntl();
  const { database } = useAccount();
  const { data: collections = [], error } = useCollectionsQuery(tab);
  const [form, setForm] = useState<{ collection?: Collection } | null>(null);
  const remove = useAction(async ({ id, name }: Collection) => {
    const isConfirmed = await confirmAction({
      title: formatMessage(
        { id: 'library.collection.deleteTitle', defaultMessage: 'Delete “{name}”?' },
        { name },
      ),
      message: formatMessage(
        {
          id: 'library.collection.deleteMessage',
          defaultMessage:
            '{tab, select, books {Its books stay in your library, under All.} notebooks {Its notebooks stay in your library, under All.} other {Its handouts stay in your library, under All.}}',
        },
        { tab },
      ),
      confirmLabel: formatMessage({
        id: 'library.collection.delete',
        defaultMessage: 'Delete collection',
      }),
      isDestructive: true,
    });
    if (isConfirmed)
      await database.runTransaction((transaction) => deleteCollection(transaction, id));
  });

  const footer = (
    <Button
      label={formatMessage({ id: 'library.collection.new', defaultMessage: 'New collection' })}
      icon="add"
      onPress={() => setForm({})}
    />
  );
  return (
    <>
      <Sheet
        title={formatMessage({
          id: 'library.collection.managerTitle',
          defaultMessage: 'Collections',
        })}
        subtitle={formatMessage(LIBRARY_TABS[tab].label)}
        footer={footer}
        onClose={onClose}
      >
        <View style={styles.rows}>
          {collections.length === 0 && (
            <LibrarySyncGate error={error}>
              <EmptyState
                icon="albums-outline"
                title={formatMessage({
                  id: 'library.collection.emptyTitle',
                  defaultMessage: 'No collections yet',
                })}
                hint={formatMessage(
                  {
                    id: 'library.collection.emptyHint',
                    defaultMessage:
                      '{tab, select, books {Group your books by subject, by term or however you like.} notebooks {Group your notebooks by subject, by term or however you like.} other {Group your handouts by subject, by term or however you like.}}',
                  },
                  { tab },
                )}
              />
            </LibrarySyncGate>
          )}
          {collections.map((collection) => (
            <ListRow
              key={collection.id}
              title={collection.name}
              subtitle={formatMessage(
                {
                  id: 'library.collection.itemCount',
                  defaultMessage:
                    '{tab, select, books {{count, plural, one {# book} other {# books}}} notebooks {{count, plural, one {# notebook} other {# notebooks}}} other {{count, plural, one {# handout} other {# handouts}}}}',
                },
                { tab, count: collection.itemCount },
              )}
              leading={<IconTile tone="primary" icon="albums" />}
              trailingAction={
                <>
                  <IconButton
                    icon="create-outline"
                    label={formatMessage(
                      { id: 'library.collection.renameNamed', defaultMessage: 'Rename {name}' },
                      { name: collection.name },
                    )}
                    color="primary"
                    onPress={() => setForm({ collection })}
                  />
                  <IconButton
                    icon="trash-outline"
                    label={formatMessage(
                      { id: 'library.collection.deleteNamed', defaultMessage: 'Delete {name}' },
                      { name: collection.name },
                    )}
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
