import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorState } from '@/components/common/ErrorState';
import { SectionHeader } from '@/components/common/SectionHeader';
import { describePosition } from '@/components/library/describeItem';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import { LIBRARY_TABLES, listRecentItems } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useCoverGrid } from '@/hooks/library/useCoverGrid';
import { useRootNavigation } from '@/navigation/routes';
import { ItemTile } from '@/screens/library/shelf/ItemTile';
import { ShelfSkeleton } from '@/screens/library/shelf/ShelfList';
import { spacing } from '@/theme';

const MAX_ITEM_COUNT = 10;
// On a phone, narrower covers leave the edge of the next one visible, which shows that they scroll.
const COMPACT_COVER_SCALE = 0.93;

/** The most recently opened items or, while there is nothing to read, `emptyState`. */
export function ContinueReading({ emptyState }: { emptyState: ReactNode }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { isCompact, screenPadding } = useLayout();
  const { grid, onLayout } = useCoverGrid();
  const {
    data: items,
    error,
    refetch,
  } = useLocalQuery({
    queryKey: ['recentItems'],
    tables: LIBRARY_TABLES,
    read: (database) => listRecentItems(database, MAX_ITEM_COUNT),
  });
  if (error)
    return (
      <ErrorState
        title={formatMessage({
          id: 'desk.reading.loadFailed',
          defaultMessage: 'Your library did not load',
        })}
        error={error}
        onRetry={refetch}
      />
    );
  if (items?.length === 0) return <LibrarySyncGate isInline>{emptyState}</LibrarySyncGate>;

  const coverWidth = grid.coverWidth * (isCompact ? COMPACT_COVER_SCALE : 1);
  const openLibrary = () => navigation.navigate('Tabs', { screen: 'Library' });
  return (
    <View>
      <SectionHeader
        title={
          items?.[0]?.openedAt === null
            ? formatMessage({ id: 'desk.reading.start', defaultMessage: 'Start reading' })
            : formatMessage({ id: 'desk.reading.continue', defaultMessage: 'Continue reading' })
        }
        action={
          <Button
            label={formatMessage({ id: 'desk.section.seeAll', defaultMessage: 'See all' })}
            aria-label={formatMessage({
              id: 'desk.reading.seeAllLabel',
              defaultMessage: 'See all: My Library',
            })}
            variant="link"
            onPress={openLibrary}
          />
        }
      />
      <View testID="recent-items" style={{ marginHorizontal: -screenPadding }} onLayout={onLayout}>
        {items && coverWidth > 0 ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[
              styles.covers,
              { gap: grid.gap, paddingHorizontal: screenPadding },
            ]}
          >
            {items.map((item) => (
              <ItemTile
                key={item.id}
                item={item}
                width={coverWidth}
                caption={describePosition(item)}
              />
            ))}
          </ScrollView>
        ) : (
          <ShelfSkeleton grid={grid} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  covers: { paddingTop: spacing.xs },
});
