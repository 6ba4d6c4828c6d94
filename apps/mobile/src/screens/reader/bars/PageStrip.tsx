import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReaderDocument } from '../document/readerDocument';
import { PageThumbnail, THUMBNAIL_CELL_WIDTH } from './PageThumbnail';

const STRIP_HEIGHT = 74;

interface PageStripProps {
  document: ReaderDocument;
  pageIndex: number;
  goToPage: (pageIndex: number) => void;
}

export function PageStrip({ document, pageIndex, goToPage }: PageStripProps) {
  const { pageCount } = document;
  const listRef = useRef<FlashListRef<number>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [width, setWidth] = useState(0);
  const [initialIndex] = useState(pageIndex);
  const pageIndexes = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount],
  );

  useEffect(() => {
    if (!isLoaded) return;
    void listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [isLoaded, pageIndex, width]);

  return (
    <View
      role="tablist"
      aria-label="Pages"
      style={[styles.strip, { maxWidth: pageCount * THUMBNAIL_CELL_WIDTH }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <FlashList
        ref={listRef}
        horizontal
        data={pageIndexes}
        extraData={pageIndex}
        initialScrollIndex={initialIndex}
        drawDistance={2 * THUMBNAIL_CELL_WIDTH}
        showsHorizontalScrollIndicator={false}
        keyExtractor={String}
        renderItem={({ item }) => (
          <PageThumbnail
            document={document}
            pageIndex={item}
            isCurrent={item === pageIndex}
            onPress={goToPage}
          />
        )}
        onLoad={() => setIsLoaded(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, height: STRIP_HEIGHT },
});
