import { SectionList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Cover } from '@/components/library/Cover';
import { describeItem } from '@/components/library/describeItem';
import { LibrarySyncGate } from '@/components/sync/SyncGate';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { spacing } from '@/theme';

import { SearchHitRow } from './SearchHitRow';
import { useSearchResults, type SearchResult } from './useSearchResults';
import { useTextDownload } from './useTextDownload';

const COVER_WIDTH = 44;

function TitleRow({ item, onPress }: { item: LibraryItem; onPress: () => void }) {
  return (
    <ListRow
      title={item.title}
      subtitle={describeItem(item)}
      leading={
        item.type === 'media' ? (
          <IconTile icon="play" tone="listen" />
        ) : (
          <Cover item={item} width={COVER_WIDTH} />
        )
      }
      trailing={<Icon name="chevron-forward" color="mutedText" />}
      onPress={onPress}
    />
  );
}

interface SearchResultsProps {
  /** Not blank. */
  query: string;
  /** Restricts the search to one item. */
  itemId?: string;
  onOpen: (result: SearchResult) => void;
}

export function SearchResults({ query, itemId, onOpen }: SearchResultsProps) {
  const { formatMessage } = useIntl();
  const { sections, error, refetch, showMore } = useSearchResults(query, itemId);
  const textDownload = useTextDownload(itemId);
  if (error)
    return (
      <ErrorState
        title={formatMessage({
          id: 'search.results.errorTitle',
          defaultMessage: 'The search failed',
        })}
        error={error}
        onRetry={refetch}
      />
    );
  if (!sections) return <SkeletonRows />;
  if (sections.length === 0) {
    if (textDownload.error) {
      return (
        <ErrorState
          title={formatMessage({
            id: 'search.results.incompleteTitle',
            defaultMessage: 'Some pages could not be searched',
          })}
          error={textDownload.error}
          onRetry={textDownload.refetch}
        />
      );
    }
    if (textDownload.isPending) return <SkeletonRows />;
    return (
      <LibrarySyncGate>
        <EmptyState
          icon="search-outline"
          title={formatMessage({
            id: 'search.results.emptyTitle',
            defaultMessage: 'Nothing found',
          })}
          hint={formatMessage({
            id: 'search.results.emptyHint',
            defaultMessage:
              'Try fewer words, or only the start of a word. Handwriting, scanned pages and books that are not downloaded are not searched.',
          })}
        />
      </LibrarySyncGate>
    );
  }
  return (
    <SectionList
      testID="search-results"
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        textDownload.error && (
          <Banner
            tone="warning"
            icon="alert-circle-outline"
            message={formatMessage({
              id: 'search.results.incompleteBanner',
              defaultMessage: 'Some pages could not be searched.',
            })}
          />
        )
      }
      renderSectionHeader={({ section }) => <SectionHeader title={formatMessage(section.title)} />}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {'snippet' in item ? (
            <SearchHitRow hit={item} showsItem={!itemId} onPress={() => onOpen(item)} />
          ) : (
            <TitleRow item={item} onPress={() => onOpen(item)} />
          )}
        </View>
      )}
      renderSectionFooter={({ section }) =>
        section.hasMore ? (
          <Button
            label={formatMessage({ id: 'search.results.showMore', defaultMessage: 'Show more' })}
            variant="link"
            onPress={showMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
