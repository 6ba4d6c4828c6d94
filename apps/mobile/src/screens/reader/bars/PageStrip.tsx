import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIntl } from '@/hooks/common/useIntl';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';
import { MAX_FORM_WIDTH } from '@/theme';

import { PageThumbnail, THUMBNAIL_CELL_WIDTH } from './PageThumbnail';

const STRIP_HEIGHT = 74;

interface PageStripProps {
  itemId: string;
  document: ReaderDocument;
  pageIndex: number;
  goToPage: (pageIndex: number) => void;
}

function ThumbnailList({
  itemId,
  document,
  pageIndex,
  goToPage,
  width,
}: PageStripProps & { width: number }) {
  const { pageCount } = document;
  const listRef = useRef<FlashListRef<number>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // FlashList puts its initial index at the leading edge, also after `onLoad`.
  const [initialIndex] = useState(() =>
    Math.max(0, pageIndex - Math.floor(width / THUMBNAIL_CELL_WIDTH / 2)),
  );
  const pageIndexes = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index),
    [pageCount],
  );

  useEffect(() => {
    if (!isLoaded) return;
    void listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [isLoaded, pageIndex, width]);

  return (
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
          itemId={itemId}
          document={document}
          pageIndex={item}
          isCurrent={item === pageIndex}
          onPress={goToPage}
        />
      )}
      onLoad={() => setIsLoaded(true)}
    />
  );
}

export function PageStrip(props: PageStripProps) {
  const { formatMessage } = useIntl();
  const [width, setWidth] = useState(0);
  return (
    <View
      role="tablist"
      aria-label={formatMessage({ id: 'reader.pageStrip.label', defaultMessage: 'Pages' })}
      style={[styles.strip, { width: props.document.pageCount * THUMBNAIL_CELL_WIDTH }]}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <ThumbnailList {...props} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, maxWidth: MAX_FORM_WIDTH, height: STRIP_HEIGHT },
});
