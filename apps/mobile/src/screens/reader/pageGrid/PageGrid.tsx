import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { createPageGridLayout } from '@/components/reader/pageGridLayout';
import type { PageSize } from '@/database/schema/library';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

import { PageGridCell } from './PageGridCell';
import { PagePreview } from './PagePreview';
import { usePageDrag } from './usePageDrag';

interface PageGridProps {
  itemId: string;
  document: ReaderDocument;
  pageIndex: number;
  size: PageSize;
  /** The page whose destination the next press chooses. */
  movingPageId: string | null;
  onPressPage: (pageIndex: number) => void;
  /** Absent when the pages cannot be edited. */
  onOpenMenu?: (pageId: string) => void;
  onDrop: (move: { pageId: string; pageIndex: number }) => void;
}

export function PageGrid(props: PageGridProps) {
  const { itemId, document, pageIndex, size, movingPageId, onPressPage, onOpenMenu } = props;
  const { pageIds } = document;
  const layout = createPageGridLayout(size);
  const listRef = useRef<FlashListRef<string>>(null);
  const [initialIndex] = useState(pageIndex < layout.columnCount ? undefined : pageIndex);
  const { gesture, draggedPageId, targetIndex, liftedStyle, scrollOffset } = usePageDrag({
    isEnabled: !!onOpenMenu,
    pageIds,
    layout,
    listHeight: size.height,
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
    onDrop: props.onDrop,
  });
  const draggedInfo = usePageInfo(document, pageIds.indexOf(draggedPageId ?? ''));
  const highlightedIndex = draggedPageId === null ? pageIndex : targetIndex;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        <FlashList
          ref={listRef}
          testID="page-grid"
          data={pageIds}
          numColumns={layout.columnCount}
          initialScrollIndex={initialIndex}
          drawDistance={layout.cellSize.height / 2}
          // The list would otherwise scroll after a moved page.
          maintainVisibleContentPosition={{ disabled: true }}
          scrollEnabled={draggedPageId === null}
          keyExtractor={String}
          renderItem={({ item: pageId, index }) => (
            <PageGridCell
              itemId={itemId}
              document={document}
              pageIndex={index}
              layout={layout}
              isHighlighted={index === highlightedIndex}
              isDimmed={pageId === (draggedPageId ?? movingPageId)}
              isDestination={movingPageId !== null}
              onPress={() => onPressPage(index)}
              onOpenMenu={onOpenMenu && (() => onOpenMenu(pageId))}
            />
          )}
          onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
        />
        {draggedInfo && (
          <Animated.View style={[styles.liftedPage, liftedStyle]}>
            <PagePreview
              isHighlighted
              itemId={itemId}
              document={document}
              info={draggedInfo}
              bounds={layout.pageBounds}
            />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  liftedPage: {
    position: 'absolute',
    top: 0,
    left: 0,
    boxShadow: '0 6px 16px rgba(17, 24, 39, 0.3)',
    pointerEvents: 'none',
  },
});
