import type { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import type { BookExtra } from '../../../services/extras/extraFiles';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { BEYOND_THE_TEXT, EXTRA_KIND_TITLES } from '../extraFormats';
import type { BookExtras } from '../useBookExtras';
import { DownloadAllRow } from './DownloadAllRow';
import { ExtraRow } from './ExtraRow';

export interface ExtrasListProps {
  book: BookExtras;
  pageIndex: number;
  onOpenExtra: (extra: BookExtra) => void;
  onGoToPage: (pageIndex: number) => void;
  onClose: () => void;
}

interface ContainerProps {
  Scroller: typeof ScrollView | typeof BottomSheetScrollView;
  bottomInset?: number;
}

function formatPageTitle(book: BookExtras, pageIndex: number): string {
  const parts = [`Page ${book.getPageLabel(pageIndex)}`, book.getSectionTitle(pageIndex)];
  return parts.filter(Boolean).join(' · ');
}

/** The content of the sheet and of the docked panel. */
export function ExtrasList({
  Scroller,
  bottomInset = 0,
  ...props
}: ExtrasListProps & ContainerProps) {
  const { book, pageIndex, onClose } = props;
  const [scope, setScope] = useState<'page' | 'book'>('page');
  const subtitle =
    scope === 'page'
      ? formatPageTitle(book, pageIndex)
      : `${formatCount(book.extras.length, 'extra')} in this book`;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text role="heading" variant="heading">
            {BEYOND_THE_TEXT}
          </Text>
          <Text variant="detail" color="mutedText" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <IconButton icon="close" label="Close" color="mutedText" onPress={onClose} />
      </View>
      <View role="radiogroup" style={styles.scopes}>
        <Chip label="This page" isSelected={scope === 'page'} onPress={() => setScope('page')} />
        <Chip label="Whole book" isSelected={scope === 'book'} onPress={() => setScope('book')} />
      </View>
      <Scroller
        key={scope}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.md + bottomInset }]}
      >
        {scope === 'page' ? <PageSections {...props} /> : <BookSections {...props} />}
      </Scroller>
    </>
  );
}

function PageSections(props: ExtrasListProps) {
  const { book, pageIndex, onOpenExtra } = props;
  const pageExtras = book.extras.filter((extra) => extra.pageIndex === pageIndex);
  if (pageExtras.length === 0) return <NoPageExtras {...props} />;
  return Object.entries(EXTRA_KIND_TITLES).map(([kind, title]) => {
    const extras = pageExtras.filter((extra) => extra.kind === kind);
    if (extras.length === 0) return null;
    return (
      <View key={kind} role="group" aria-label={title} style={styles.section}>
        <Text role="heading" variant="label" color="mutedText">
          {title}
        </Text>
        {extras.map((extra) => (
          <ExtraRow key={extra.id} extra={extra} onOpen={onOpenExtra} />
        ))}
      </View>
    );
  });
}

function NoPageExtras({ book, pageIndex, onGoToPage }: ExtrasListProps) {
  const nextExtra = book.extras.find((extra) => extra.pageIndex > pageIndex) ?? book.extras.at(-1);
  return (
    <View style={styles.empty}>
      <IconTile icon="sparkles" tone="primary" size={72} />
      <Text role="heading" variant="heading" align="center">
        No extras on this page
      </Text>
      <Text color="mutedText" align="center">
        Round markers show the pages with something to listen to, watch or play.
      </Text>
      {nextExtra && (
        <Button
          label={`Go to page ${book.getPageLabel(nextExtra.pageIndex)}`}
          variant="tinted"
          onPress={() => onGoToPage(nextExtra.pageIndex)}
        />
      )}
    </View>
  );
}

function BookSections({ book, onOpenExtra, onGoToPage }: ExtrasListProps) {
  const pageIndexes = [...new Set(book.extras.map((extra) => extra.pageIndex))];
  return (
    <>
      <DownloadAllRow extras={book.extras} />
      {pageIndexes.map((pageIndex) => (
        <View key={pageIndex} style={styles.section}>
          <View style={styles.pageHeader}>
            <Text role="heading" variant="label" color="mutedText" style={styles.fill}>
              {formatPageTitle(book, pageIndex)}
            </Text>
            <Button
              label="Go to page"
              aria-label={`Go to page ${book.getPageLabel(pageIndex)}`}
              variant="link"
              onPress={() => onGoToPage(pageIndex)}
            />
          </View>
          {book.extras
            .filter((extra) => extra.pageIndex === pageIndex)
            .map((extra) => (
              <ExtraRow key={extra.id} extra={extra} onOpen={onOpenExtra} />
            ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  scopes: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  content: { gap: spacing.gap, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  section: { gap: spacing.sm },
  pageHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  empty: { alignItems: 'center', gap: spacing.gap, padding: spacing.lg, paddingTop: spacing.xxl },
});
