import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { ListRow } from '@/components/common/ListRow';
import { SkeletonRows } from '@/components/common/Skeleton';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookIndex } from '@/hooks/library/useBookIndex';
import { spacing } from '@/theme';

import { findOutlineIndex } from './outline';

export interface PageListProps {
  itemId: string;
  onOpenPage: (pageIndex: number) => void;
}

type PageRow = { pageIndex: number } & Pick<
  ComponentProps<typeof ListRow>,
  'leading' | 'footer' | 'trailingAction'
>;

interface PageListContent<Entry> {
  query: UseQueryResult<Entry[]>;
  emptyState: ReactElement;
  createRow: (entry: Entry) => PageRow;
}

/** Lists pages of one item, each with its label and its chapter. */
export function PageList<Entry>(props: PageListProps & PageListContent<Entry>) {
  const { formatMessage } = useIntl();
  const { itemId, query, emptyState, createRow, onOpenPage } = props;
  const { outline = [], getPageLabel } = useBookIndex(itemId);
  if (query.error) {
    return (
      <ErrorState
        title={formatMessage({
          id: 'reader.study.loadFailed',
          defaultMessage: 'This did not load',
        })}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  if (!query.data) return <SkeletonRows />;
  if (query.data.length === 0) return <LibrarySyncGate>{emptyState}</LibrarySyncGate>;
  return (
    <FlashList
      data={query.data}
      renderItem={({ item }) => {
        const { pageIndex, ...rowProps } = createRow(item);
        return (
          <View style={styles.row}>
            <ListRow
              title={formatMessage(
                { id: 'reader.page.title', defaultMessage: 'Page {pageLabel}' },
                { pageLabel: getPageLabel(pageIndex) },
              )}
              subtitle={outline[findOutlineIndex(outline, pageIndex)]?.title}
              onPress={() => onOpenPage(pageIndex)}
              {...rowProps}
            />
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
