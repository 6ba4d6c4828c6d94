import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { THUMBNAIL_FRAME_SIZE } from '@/components/reader/ThumbnailFrame';
import { useIntl } from '@/hooks/common/useIntl';
import { usePageInfo } from '@/hooks/reader/usePageInfo';
import { PagePreview } from '@/screens/reader/pageGrid/PagePreview';
import type { ReaderDocument } from '@/services/reader/document/readerDocument';

export const THUMBNAIL_CELL_WIDTH = 48;
const PREVIEW_SIZE = { width: 36, height: 48 };

interface PageThumbnailProps {
  itemId: string;
  document: ReaderDocument;
  pageIndex: number;
  isCurrent: boolean;
  onPress: (pageIndex: number) => void;
}

export const PageThumbnail = memo(function PageThumbnail({
  itemId,
  document,
  pageIndex,
  isCurrent,
  onPress,
}: PageThumbnailProps) {
  const { formatMessage } = useIntl();
  const info = usePageInfo(document, pageIndex);
  return (
    <Touchable
      role="tab"
      aria-label={
        info
          ? formatMessage(
              { id: 'reader.page.title', defaultMessage: 'Page {pageLabel}' },
              { pageLabel: info.label },
            )
          : formatMessage({ id: 'reader.pageStrip.loadingPage', defaultMessage: 'Loading page' })
      }
      aria-selected={isCurrent}
      style={styles.cell}
      onPress={() => onPress(pageIndex)}
    >
      <View style={styles.preview}>
        <PagePreview
          itemId={itemId}
          document={document}
          info={info}
          bounds={PREVIEW_SIZE}
          isHighlighted={isCurrent}
        />
      </View>
      <Text
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'primary' : 'mutedText'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {info?.label ?? ' '}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { width: THUMBNAIL_CELL_WIDTH, alignItems: 'center' },
  preview: { height: PREVIEW_SIZE.height + THUMBNAIL_FRAME_SIZE, justifyContent: 'center' },
});
