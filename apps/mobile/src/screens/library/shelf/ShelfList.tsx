import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonRows } from '@/components/common/Skeleton';
import { COVER_ASPECT_RATIO } from '@/components/library/Cover';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import type { CoverGrid } from '@/hooks/library/useCoverGrid';
import { spacing } from '@/theme';

import type { ItemDialog } from './ItemDialogSheet';
import { ShelfItem } from './ShelfItem';

interface ShelfListProps {
  items: LibraryItem[];
  /** `null` shows a list. */
  grid: CoverGrid | null;
  footer: ReactElement | null;
  onOpenDialog: (dialog: ItemDialog) => void;
}

export function ShelfList({ items, grid, footer, onOpenDialog }: ShelfListProps) {
  const { screenPadding } = useLayout();
  const cellPadding = (grid?.gap ?? 0) / 2;
  const cellStyle = { paddingHorizontal: cellPadding, paddingBottom: grid ? 20 : spacing.sm };
  return (
    <FlashList
      data={items}
      numColumns={grid?.columnCount ?? 1}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Anchoring would leave a new first item above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: screenPadding - cellPadding,
        paddingVertical: spacing.xs,
      }}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View style={cellStyle}>
          <ShelfItem item={item} tileWidth={grid?.coverWidth ?? null} onOpenDialog={onOpenDialog} />
        </View>
      )}
    />
  );
}

export function ShelfSkeleton({ grid }: Pick<ShelfListProps, 'grid'>) {
  const { screenPadding } = useLayout();
  return (
    <View style={{ paddingHorizontal: screenPadding, paddingVertical: spacing.xs }}>
      {grid ? <CoverSkeletons grid={grid} /> : <SkeletonRows />}
    </View>
  );
}

function CoverSkeletons({ grid }: { grid: CoverGrid }) {
  const { formatMessage } = useIntl();
  return (
    <View
      role="progressbar"
      aria-label={formatMessage({ id: 'common.loading', defaultMessage: 'Loading' })}
      style={[styles.row, { gap: grid.gap }]}
    >
      {Array.from({ length: grid.columnCount }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton style={styles.cover} />
          <Skeleton style={styles.title} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tile: { flex: 1, gap: spacing.md },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  title: { width: '70%', height: 14 },
});
