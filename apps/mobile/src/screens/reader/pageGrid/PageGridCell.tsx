import { noop } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import type { PageGridLayout } from '@/components/reader/pageGridLayout';
import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';
import { MIN_TOUCH_SIZE } from '@/theme';

import { PagePreview } from './PagePreview';
import { DRAG_DELAY_MS } from './usePageDrag';

interface PageGridCellProps {
  itemId: string;
  document: ReaderDocument;
  pageIndex: number;
  layout: PageGridLayout;
  isHighlighted: boolean;
  /** True for the page that is being moved. */
  isDimmed: boolean;
  /** True while a press chooses the destination of a move. */
  isDestination: boolean;
  onPress: () => void;
  onOpenMenu?: () => void;
}

export function PageGridCell(props: PageGridCellProps) {
  const { itemId, document, pageIndex, layout, isHighlighted, onPress, onOpenMenu } = props;
  const { formatMessage } = useIntl();
  const info = usePageInfo(document, pageIndex);
  const values = { pageLabel: info?.label ?? '' };
  const label = props.isDestination
    ? formatMessage(
        { id: 'reader.pageGrid.moveHere', defaultMessage: 'Move to page {pageLabel}' },
        values,
      )
    : formatMessage({ id: 'reader.page.title', defaultMessage: 'Page {pageLabel}' }, values);
  return (
    <View style={[{ height: layout.cellSize.height }, props.isDimmed && styles.dimmed]}>
      <Touchable
        aria-label={label}
        aria-selected={isHighlighted}
        style={styles.page}
        delayLongPress={DRAG_DELAY_MS}
        // A hold starts a drag, and must not also open the page.
        onLongPress={onOpenMenu && noop}
        onPress={onPress}
      >
        <PagePreview
          itemId={itemId}
          document={document}
          info={info}
          bounds={layout.pageBounds}
          isHighlighted={isHighlighted}
        />
      </Touchable>
      <View style={styles.caption}>
        <Text
          aria-hidden
          variant="label"
          color={isHighlighted ? 'primary' : 'mutedText'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {info?.label}
        </Text>
        {onOpenMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={formatMessage(
              { id: 'reader.pageGrid.options', defaultMessage: 'Options for page {pageLabel}' },
              values,
            )}
            color="mutedText"
            style={styles.menuButton}
            onPress={onOpenMenu}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.4 },
  page: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  caption: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  menuButton: { position: 'absolute', end: 0 },
});
