import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookFileUri } from '@/hooks/library/useBookDownloads';
import { usePageInfo, type PageInfo } from '@/hooks/reader/usePageInfo';
import { PAGE_COLOR, PaperBackground } from '@/screens/reader/pages/PaperBackground';
import type { PageSource, ReaderDocument } from '@/services/reader/document/readerDocument';
import { createStyles, radii } from '@/theme';

import { PdfThumbnail } from './PdfThumbnail';

export const THUMBNAIL_CELL_WIDTH = 48;
const PREVIEW_SIZE = { width: 36, height: 48 };

function BookThumbnail({ bookId, fileKey }: { bookId: string; fileKey: string }) {
  const uri = useBookFileUri(bookId, fileKey);
  return (
    uri && (
      <Image
        accessibilityLabel=""
        source={{ uri }}
        recyclingKey={fileKey}
        contentFit="contain"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

function PagePreview({ source, info }: { source: PageSource; info: PageInfo | null }) {
  switch (source.kind) {
    case 'book':
      return (
        info?.bookPage && (
          <BookThumbnail bookId={source.bookId} fileKey={info.bookPage.thumbnailKey} />
        )
      );
    case 'paper':
      return info?.paper && <PaperBackground paper={info.paper} {...PREVIEW_SIZE} isThumbnail />;
    case 'pdf':
      // The key keeps a recycled cell from showing the previous page's image.
      return (
        info && <PdfThumbnail key={info.pageIndex} uri={source.uri} pageIndex={info.pageIndex} />
      );
  }
}

interface PageThumbnailProps {
  document: ReaderDocument;
  pageIndex: number;
  isCurrent: boolean;
  onPress: (pageIndex: number) => void;
}

export const PageThumbnail = memo(function PageThumbnail({
  document,
  pageIndex,
  isCurrent,
  onPress,
}: PageThumbnailProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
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
      <View style={[styles.ring, isCurrent && styles.currentRing]}>
        <View style={styles.preview}>
          <PagePreview source={document.source} info={info} />
        </View>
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

const useStyles = createStyles((colors) => ({
  cell: { width: THUMBNAIL_CELL_WIDTH, alignItems: 'center' },
  ring: { borderRadius: radii.sm + 2, borderWidth: 2, borderColor: 'transparent' },
  currentRing: { borderColor: colors.primary },
  preview: {
    width: PREVIEW_SIZE.width + 2,
    height: PREVIEW_SIZE.height + 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PAGE_COLOR,
  },
}));
