import { FlashList } from '@shopify/flash-list';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookIndex } from '@/hooks/library/useBookIndex';
import { createStyles, radii, spacing } from '@/theme';

import { findOutlineIndex } from './outline';
import type { PageListProps } from './PageList';

const MAX_INDENT_DEPTH = 4;
/** The number of entries that show above the current one. */
const LEADING_ENTRY_COUNT = 3;

export function OutlineList({
  itemId,
  pageIndex,
  onOpenPage,
}: PageListProps & { pageIndex: number }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { outline, error, refetch, getPageLabel } = useBookIndex(itemId);
  if (error)
    return (
      <ErrorState
        title={formatMessage({
          id: 'reader.study.loadFailed',
          defaultMessage: 'This did not load',
        })}
        error={error}
        onRetry={refetch}
      />
    );
  if (!outline) return <SkeletonRows />;
  if (outline.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title={formatMessage({
          id: 'reader.outline.empty',
          defaultMessage: 'No table of contents',
        })}
        hint={formatMessage({
          id: 'reader.outline.emptyHint',
          defaultMessage: 'This book does not list its chapters. Use search or bookmarks instead.',
        })}
      />
    );
  }
  const currentIndex = findOutlineIndex(outline, pageIndex);
  return (
    <FlashList
      data={outline}
      initialScrollIndex={Math.max(0, currentIndex - LEADING_ENTRY_COUNT)}
      renderItem={({ item: entry, index }) => {
        const isCurrent = index === currentIndex;
        const label = getPageLabel(entry.pageIndex);
        const paddingStart = spacing.gap + spacing.md * Math.min(entry.depth, MAX_INDENT_DEPTH);
        return (
          <Touchable
            aria-label={formatMessage(
              {
                id: 'reader.outline.entry',
                defaultMessage:
                  '{isCurrent, select, true {{title}, page {pageLabel}, you are here} other {{title}, page {pageLabel}}}',
              },
              { isCurrent, title: entry.title, pageLabel: label },
            )}
            style={[styles.row, isCurrent && styles.currentRow, { paddingStart }]}
            onPress={() => onOpenPage(entry.pageIndex)}
          >
            <Text
              variant={entry.depth === 0 ? 'bodyStrong' : 'body'}
              color={isCurrent ? 'primary' : 'text'}
              testID="document-text"
              numberOfLines={3}
              style={styles.title}
            >
              {entry.title}
            </Text>
            <Text variant="detail" color={isCurrent ? 'primary' : 'mutedText'}>
              {label}
            </Text>
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.gap,
    borderRadius: radii.lg,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  title: { flex: 1 },
}));
