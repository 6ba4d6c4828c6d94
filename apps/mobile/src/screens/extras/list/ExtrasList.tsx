import type { ComponentType } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { useScreenReaderFocus } from '@/hooks/common/useScreenReaderFocus';
import { getIntl } from '@/i18n/intl';
import { BEYOND_THE_TEXT } from '@/screens/extras/extraFormats';
import type { BookExtras } from '@/screens/extras/useBookExtras';
import type { BookExtra } from '@/services/extras/extraFiles';
import { spacing } from '@/theme';

import { DownloadAllRow } from './DownloadAllRow';
import { ExtraRow } from './ExtraRow';
import { formatPageTitle, groupByKind, groupByPage, type ExtrasSection } from './extrasSections';

export interface ExtrasListProps {
  book: BookExtras;
  pageIndex: number;
  isWholeBook: boolean;
  onScopeChange: (isWholeBook: boolean) => void;
  onOpenExtra: (extra: BookExtra) => void;
  onGoToPage: (pageIndex: number) => void;
  onClose: () => void;
}

interface ContainerProps {
  /** The sheet needs its own list, which shares gestures with it. */
  List: ComponentType<FlatListProps<ExtrasSection>>;
  bottomInset?: number;
}

/** The content of the sheet and of the docked panel. */
export function ExtrasList({ List, bottomInset = 0, ...props }: ExtrasListProps & ContainerProps) {
  const { formatMessage } = useIntl();
  const { book, pageIndex, isWholeBook, onScopeChange, onClose } = props;
  const titleRef = useScreenReaderFocus();
  const subtitle = isWholeBook
    ? formatMessage(
        {
          id: 'extras.list.count',
          defaultMessage: '{count, plural, one {# extra} other {# extras}} in this book',
        },
        { count: book.extras.length },
      )
    : formatPageTitle(book, pageIndex);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text ref={titleRef} role="heading" variant="heading">
            {formatMessage(BEYOND_THE_TEXT)}
          </Text>
          <Text variant="detail" color="mutedText" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={formatMessage({ id: 'common.close', defaultMessage: 'Close' })}
          color="mutedText"
          onPress={onClose}
        />
      </View>
      <ChipRow horizontalPadding={spacing.md}>
        <Chip
          label={formatMessage({ id: 'extras.list.thisPage', defaultMessage: 'This page' })}
          isSelected={!isWholeBook}
          onPress={() => onScopeChange(false)}
        />
        <Chip
          label={formatMessage({ id: 'extras.list.wholeBook', defaultMessage: 'Whole book' })}
          isSelected={isWholeBook}
          onPress={() => onScopeChange(true)}
        />
      </ChipRow>
      <List
        key={String(isWholeBook)}
        data={isWholeBook ? groupByPage(book) : groupByKind(book, pageIndex)}
        keyExtractor={({ extras }) => extras.map(({ id }) => id).join()}
        renderItem={({ item }) => <Section {...props} section={item} />}
        ListHeaderComponent={isWholeBook ? <DownloadAllRow extras={book.extras} /> : null}
        ListEmptyComponent={<NoPageExtras {...props} />}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.md + bottomInset }]}
      />
    </>
  );
}

function formatPageLink(book: BookExtras, pageIndex: number): string {
  return getIntl().formatMessage(
    { id: 'extras.list.goToPageLabel', defaultMessage: 'Go to page {pageLabel}' },
    { pageLabel: book.getPageLabel(pageIndex) },
  );
}

function Section({
  section,
  book,
  onOpenExtra,
  onGoToPage,
}: ExtrasListProps & { section: ExtrasSection }) {
  const { formatMessage } = useIntl();
  const { title, extras, linkedPageIndex } = section;
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="label" color="mutedText" style={styles.fill}>
          {title}
        </Text>
        {linkedPageIndex !== undefined && (
          <Button
            label={formatMessage({ id: 'extras.list.goToPage', defaultMessage: 'Go to page' })}
            aria-label={formatPageLink(book, linkedPageIndex)}
            variant="link"
            style={styles.pageLink}
            onPress={() => onGoToPage(linkedPageIndex)}
          />
        )}
      </View>
      {extras.map((extra) => (
        <ExtraRow key={extra.id} extra={extra} onOpen={onOpenExtra} />
      ))}
    </View>
  );
}

function NoPageExtras({ book, pageIndex, onGoToPage }: ExtrasListProps) {
  const { formatMessage } = useIntl();
  const nextExtra = book.extras.find((extra) => extra.pageIndex > pageIndex) ?? book.extras.at(-1);
  return (
    <View style={styles.empty}>
      <IconTile icon="sparkles" tone="primary" size={72} />
      <Text role="heading" variant="heading" align="center">
        {formatMessage({ id: 'extras.list.emptyTitle', defaultMessage: 'No extras on this page' })}
      </Text>
      <Text color="mutedText" align="center" style={styles.hint}>
        {formatMessage({
          id: 'extras.list.emptyHint',
          defaultMessage:
            'Round markers show the pages with something to listen to, watch or play.',
        })}
      </Text>
      {nextExtra && (
        <Button
          label={formatPageLink(book, nextExtra.pageIndex)}
          variant="tinted"
          onPress={() => onGoToPage(nextExtra.pageIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingStart: spacing.md,
  },
  content: { gap: spacing.gap, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pageLink: { marginVertical: -spacing.sm },
  hint: { maxWidth: 320, marginBottom: spacing.sm },
  empty: { alignItems: 'center', gap: spacing.gap, padding: spacing.lg, paddingTop: spacing.xxl },
});
