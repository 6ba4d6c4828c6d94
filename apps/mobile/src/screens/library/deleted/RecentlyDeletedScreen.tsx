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
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { purgeItems, restoreItem } from '@/services/library/libraryItems';
import { confirmAction, dismissToast, showToast } from '@/stores/common/overlayStore';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/common/format';

import { DeletedItemRow } from './DeletedItemRow';

const RETENTION_HINT = `Notebooks, handouts and media that you delete stay here for ${LIMITS.deletedItemRetentionDays} days. They do not use your cloud storage.`;

async function listRecentlyDeleted(database: Queryable): Promise<LibraryItem[]> {
  const types = ['notebook', 'handout', 'media'] as const;
  const itemLists = await Promise.all(types.map((type) => listDeletedItems(database, type)));
  return itemLists.flat().sort((first, second) => (second.deletedAt ?? 0) - (first.deletedAt ?? 0));
}

function confirmPurge(items: LibraryItem[]): Promise<boolean> {
  const subject = items.length === 1 ? `“${items[0]?.title}”` : formatCount(items.length, 'item');
  return confirmAction({
    title: 'Delete for good?',
    message: `This removes ${subject} and all your writing there from every device. You cannot undo it.`,
    confirmLabel: 'Delete for good',
    isDestructive: true,
  });
}

export function RecentlyDeletedScreen() {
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
    showToast({ message: `Restored: ${item.title}` });
  });
  const purge = useAction(async (purgedItems: LibraryItem[]) => {
    // A deletion's toast would still offer to undo it.
    dismissToast();
    if (await confirmPurge(purgedItems)) await purgeItems(account, purgedItems);
  });

  function renderContent() {
    if (error)
      return <ErrorState title="Your deleted items did not load" error={error} onRetry={refetch} />;
    const skeleton = (
      <View style={styles.list}>
        <SkeletonRows />
      </View>
    );
    if (!items) return skeleton;
    if (items.length === 0) {
      return (
        <LibrarySyncGate skeleton={skeleton}>
          <EmptyState icon="trash-outline" title="Nothing deleted" hint={RETENTION_HINT} />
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
            {RETENTION_HINT}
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
      <StackHeader title="Recently deleted">
        {!!items?.length && (
          <Button
            label="Delete all"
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
