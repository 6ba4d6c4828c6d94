import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import type { Collection } from '@/database/library/collectionRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import type { LibraryTab } from '@/navigation/routes';
import { CollectionChips } from '@/screens/library/collections/CollectionChips';
import { CollectionsManagerSheet } from '@/screens/library/collections/CollectionsManagerSheet';
import { spacing } from '@/theme';

import { BackupButton } from './BackupButton';
import { SortButton } from './SortButton';

interface ShelfToolbarProps {
  tab: LibraryTab;
  /** `undefined` until the items are read. */
  itemCount: number | undefined;
  collections: Collection[];
  collectionId: string | null;
  onSelectCollection: (collectionId: string | null) => void;
}

export function ShelfToolbar({
  tab,
  itemCount,
  collections,
  collectionId,
  onSelectCollection,
}: ShelfToolbarProps) {
  const { formatMessage } = useIntl();
  const { isWide, hasLargeText, screenPadding } = useLayout();
  const [isManaging, setIsManaging] = useState(false);
  const hasCollections = tab !== 'media';
  // In a narrow window, chips or large text would push the labelled button out of view.
  const isManageButtonPinned =
    hasCollections && !isWide && (collections.length > 0 || hasLargeText);
  const manageProps = {
    label: formatMessage({ id: 'library.collection.manage', defaultMessage: 'Manage collections' }),
    icon: 'albums-outline',
    onPress: () => setIsManaging(true),
  } as const;

  return (
    <View style={[styles.toolbar, { paddingEnd: screenPadding }]}>
      <View style={styles.chips}>
        <ChipRow horizontalPadding={screenPadding}>
          {hasCollections ? (
            <CollectionChips
              collections={collections}
              nullLabel={formatMessage({ id: 'library.collection.all', defaultMessage: 'All' })}
              collectionId={collectionId}
              onChange={onSelectCollection}
            />
          ) : (
            <Text variant="detail" color="mutedText">
              {itemCount !== undefined &&
                formatMessage(
                  {
                    id: 'library.item.count',
                    defaultMessage: '{count, plural, one {# item} other {# items}}',
                  },
                  { count: itemCount },
                )}
            </Text>
          )}
          {hasCollections && !isManageButtonPinned && (
            <Button variant="link" style={styles.link} {...manageProps} />
          )}
        </ChipRow>
      </View>
      {isManageButtonPinned && <IconButton color="primary" {...manageProps} />}
      <BackupButton />
      <SortButton />
      {hasCollections && isManaging && (
        <CollectionsManagerSheet tab={tab} onClose={() => setIsManaging(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  chips: { flex: 1, marginEnd: spacing.xs },
  link: { paddingHorizontal: spacing.sm },
});
