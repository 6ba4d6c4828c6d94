import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CheckMark } from '@/components/common/CheckMark';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MeasuredArea } from '@/components/reader/MeasuredArea';
import { createPageGridLayout } from '@/components/reader/pageGridLayout';
import { PageSketchView } from '@/components/reader/PageSketchView';
import { fitThumbnail, ThumbnailFrame } from '@/components/reader/ThumbnailFrame';
import type { NotebookPage } from '@/database/library/pageOrder';
import { listPageIdsAnnotatedSince } from '@/database/reader/pageActivityRepository';
import type { PageSize } from '@/database/schema/library';
import type { DraftAttachment } from '@/database/schema/messaging';
import { useAccount } from '@/hooks/common/useAccount';
import { useAction } from '@/hooks/common/useAction';
import { useIntl } from '@/hooks/common/useIntl';
import { waitForAnnotations } from '@/services/messages/attachments/snapshotAttachments';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { A4_SIZE } from '@/utils/reader/paperSize';

interface NotebookPagesSheetProps {
  attachment: DraftAttachment;
  pages: NotebookPage[];
  selectedIds: string[];
  /** Called with each change, so closing the sheet in any way keeps the selection. */
  onChange: (pageIds: string[]) => void;
  onClose: () => void;
}

function PageCheckboxGrid(props: NotebookPagesSheetProps & { size: PageSize }) {
  const { attachment, pages, selectedIds, size, onChange } = props;
  const { formatMessage, formatNumber } = useIntl();
  const { columnCount, cellSize, pageBounds } = createPageGridLayout(size);
  const pageSize = fitThumbnail(attachment.pageSizes?.[0] ?? A4_SIZE, pageBounds);
  const firstSelectedIndex = pages.findIndex(({ id }) => selectedIds.includes(id));
  const [initialIndex] = useState(firstSelectedIndex < columnCount ? null : firstSelectedIndex);
  return (
    <FlashList
      data={pages}
      numColumns={columnCount}
      initialScrollIndex={initialIndex}
      drawDistance={cellSize.height / 2}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, paper }, index }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Touchable
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatMessage(
              { id: 'reader.page.title', defaultMessage: 'Page {pageLabel}' },
              { pageLabel: index + 1 },
            )}
            style={[styles.cell, { height: cellSize.height }]}
            onPress={() => onChange(xor(selectedIds, [id]))}
          >
            <ThumbnailFrame size={pageSize} isHighlighted={isSelected}>
              <PageSketchView
                key={id}
                itemId={attachment.itemId}
                pageId={id}
                paper={paper}
                {...pageSize}
              />
            </ThumbnailFrame>
            <View style={styles.caption}>
              <CheckMark isChecked={isSelected} />
              <Text variant="label" maxFontSizeMultiplier={1.2}>
                {formatNumber(index + 1)}
              </Text>
            </View>
          </Touchable>
        );
      }}
    />
  );
}

/** Selects the pages of a notebook that its copy consists of. */
export function NotebookPagesSheet(props: NotebookPagesSheetProps) {
  const { attachment, pages, selectedIds, onChange, onClose } = props;
  const { formatMessage } = useIntl();
  const account = useAccount();
  const selectAnnotated = useAction(async () => {
    await waitForAnnotations(account, attachment.itemId);
    onChange(await listPageIdsAnnotatedSince(account.database, attachment.itemId));
  });
  return (
    <Sheet
      hasOwnList
      isWide
      title={attachment.title}
      subtitle={formatMessage(
        {
          id: 'messages.notebookPages.subtitle',
          defaultMessage: '{count, number} of {pageCount, number} chosen. The rest stay private.',
        },
        { count: selectedIds.length, pageCount: pages.length },
      )}
      onClose={onClose}
    >
      <View style={styles.toolbar}>
        <View style={styles.shortcuts}>
          <ChipRow horizontalPadding={0}>
            <Chip
              label={formatMessage({ id: 'messages.notebookPages.all', defaultMessage: 'All' })}
              onPress={() => onChange(pages.map(({ id }) => id))}
            />
            <Chip
              label={formatMessage({
                id: 'messages.notebookPages.annotated',
                defaultMessage: 'Written',
              })}
              onPress={() => selectAnnotated.mutate()}
            />
            <Chip
              label={formatMessage({ id: 'messages.notebookPages.none', defaultMessage: 'None' })}
              onPress={() => onChange([])}
            />
          </ChipRow>
        </View>
        <Button
          label={formatMessage({ id: 'common.done', defaultMessage: 'Done' })}
          onPress={onClose}
        />
      </View>
      <MeasuredArea>{(size) => <PageCheckboxGrid {...props} size={size} />}</MeasuredArea>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shortcuts: { flex: 1 },
  cell: { alignItems: 'center', justifyContent: 'flex-end' },
  caption: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
