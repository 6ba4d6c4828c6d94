import { LIMITS } from '@deskleaf/api-client';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { Text } from '@/components/common/Text';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import type { Queryable } from '@/database/database';
import {
  LIBRARY_TABLES,
  listDeletedItems,
  type LibraryItem,
} from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { getIntl } from '@/i18n/intl';
import { purgeItems, restoreItem } from '@/services/library/libraryItems';
import { confirmAction, dismissToast, showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';

import { DeletedItemRow } from './DeletedItemRow';

async function listRecentlyDeleted(database: Queryable): Promise<LibraryItem[]> {
  const types = ['notebook', 'handout', 'media'] as const;
  const itemLists = await Promise.all(types.map((type) => listDeletedItems(database, type)));
  return itemLists.flat().sort((first, second) => (second.deletedAt ?? 0) - (first.deletedAt ?? 0));
}

function confirmPurge(items: LibraryItem[]): Promise<boolean> {
  const { formatMessage } = getIntl();
  return confirmAction({
    title: formatMessage({ id: 'library.deleted.purgeTitle', defaultMessage: 'Delete for good?' }),
    message: formatMessage(
      {
        id: 'library.deleted.purgeMessage',
        defaultMessage:
          '{count, plural, =1 {This removes “{title}” and all your writing there from every device.} other {This removes # items and all your writing there from every device.}} You cannot undo it.',
      },
      { count: items.length, title: items[0]?.title },
    ),
    confirmLabel: formatMessage({ id: 'library.deleted.purge', defaultMessage: 'Delete for good' }),
    isDestructive: true,
  });
}

export function RecentlyDeletedScreen() {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const {
    data: items,
    error,
    refetch,
  } = useLocalQuery({
    queryKey: ['recentlyDeleted'],
    tables: LIBRARY_TABLES,
    read: listRecentlyDeleted,
  });
  const restore = useAction(async (item: LibraryItem) => {
    await restoreItem(account, item);
    showToast({
      message: formatMessage(
        { id: 'library.deleted.restoredToast', defaultMessage: 'Restored: {title}' },
        { title: item.title },
      ),
    });
  });
  const purge = useAction(async (purgedItems: LibraryItem[]) => {
    // A deletion's toast would still offer to undo it.
    dismissToast();
    if (await confirmPurge(purgedItems)) await purgeItems(account, purgedItems);
  });

  const retentionHint = formatMessage(
    {
      id: 'library.deleted.retentionHint',
      defaultMessage:
        'Notebooks, handouts and media that you delete stay here for {count, plural, one {# day} other {# days}}. They do not use your cloud storage.',
    },
    { count: LIMITS.deletedItemRetentionDays },
  );

  function renderContent() {
    const { formatMessage } = getIntl();
    if (error)
      return (
        <ErrorState
          title={formatMessage({
            id: 'library.deleted.errorTitle',
            defaultMessage: 'Your deleted items did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      );
    const skeleton = (
      <View style={styles.list}>
        <SkeletonRows />
      </View>
    );
    if (!items) return skeleton;
    if (items.length === 0) {
      return (
        <LibrarySyncGate skeleton={skeleton}>
          <EmptyState
            icon="trash-outline"
            title={formatMessage({
              id: 'library.deleted.emptyTitle',
              defaultMessage: 'Nothing deleted',
            })}
            hint={retentionHint}
          />
        </LibrarySyncGate>
      );
    }
    return (
      <FlatList
        data={items}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="detail" color="mutedText" style={styles.hint}>
            {retentionHint}
          </Text>
        }
        renderItem={({ item }) => (
          <DeletedItemRow
            item={item}
            onRestore={() => restore.mutate(item)}
            onPurge={() => purge.mutate([item])}
          />
        )}
      />
    );
  }

  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'library.deleted.title', defaultMessage: 'Recently deleted' })}
      >
        {!!items?.length && (
          <Button
            label={formatMessage({ id: 'library.deleted.purgeAll', defaultMessage: 'Delete all' })}
            variant="link"
            style={styles.purgeButton}
            onPress={() => purge.mutate(items)}
          />
        )}
      </StackHeader>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { width: '100%', maxWidth: 720, alignSelf: 'center', padding: spacing.md },
  hint: { marginBottom: spacing.md },
  purgeButton: { paddingHorizontal: spacing.sm },
});
