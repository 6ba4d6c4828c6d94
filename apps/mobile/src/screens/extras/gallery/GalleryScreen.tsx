import { useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import type { RootScreenProps } from '@/navigation/routes';
import { ViewerScreen } from '@/screens/extras/ViewerScreen';
import { MAX_FONT_SCALE, MAX_FORM_WIDTH, spacing } from '@/theme';

import { GalleryPicture } from './GalleryPicture';
import { usePictureUri, type PictureProps } from './usePictureUri';
import type { ZoomProps } from './ZoomableView';

// A fixed height keeps the picture still while captions of different lengths pass.
const CAPTION_HEIGHT = 76;

function ZoomButton({ isZoomed, onZoomChange, ...props }: PictureProps & Omit<ZoomProps, 'size'>) {
  const { formatMessage } = useIntl();
  const isLoaded = usePictureUri(props).data !== undefined;
  return (
    <IconButton
      icon={isZoomed ? 'contract-outline' : 'expand-outline'}
      label={
        isZoomed
          ? formatMessage({ id: 'extras.gallery.zoomOut', defaultMessage: 'Zoom out' })
          : formatMessage({ id: 'extras.gallery.zoomIn', defaultMessage: 'Zoom in' })
      }
      disabled={!isLoaded}
      onPress={() => onZoomChange(!isZoomed)}
    />
  );
}

export function GalleryScreen({ route }: RootScreenProps<'Gallery'>) {
  const { formatMessage } = useIntl();
  const { title, bookId, media: pictures } = route.params.extra;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const swiperRef = useRef<SwiperFlatList>(null);
  const [area, setArea] = useState<LayoutRectangle | null>(null);
  const [index, setIndex] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);

  function scrollToPicture(targetIndex: number): void {
    setIsZoomed(false);
    swiperRef.current?.scrollToIndex({ index: targetIndex });
  }

  const picture = pictures[index];
  const zoomButton = picture && (
    <ZoomButton bookId={bookId} picture={picture} isZoomed={isZoomed} onZoomChange={setIsZoomed} />
  );
  return (
    <ViewerScreen title={title} actions={zoomButton}>
      <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
        {area && (
          <SwiperFlatList
            // Page offsets depend on the width, so a rotation starts a new list at `index`.
            key={area.width}
            ref={swiperRef}
            index={index}
            data={pictures}
            windowSize={3}
            disableGesture={isZoomed}
            getItemLayout={(_data, itemIndex) => ({
              index: itemIndex,
              length: area.width,
              offset: area.width * itemIndex,
            })}
            renderItem={({ item, index: itemIndex }) => (
              <GalleryPicture
                bookId={bookId}
                picture={item}
                size={area}
                isZoomed={isZoomed && itemIndex === index}
                onZoomChange={setIsZoomed}
              />
            )}
            // `onChangeIndex` fires 200 ms late, which would show a picture with the wrong caption.
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) => {
              const nearestIndex = Math.round(nativeEvent.contentOffset.x / area.width);
              setIndex(Math.max(0, Math.min(nearestIndex, pictures.length - 1)));
            }}
          />
        )}
      </View>
      <ScrollView
        style={[styles.captionArea, { height: CAPTION_HEIGHT * fontScale }]}
        contentContainerStyle={styles.caption}
      >
        <Text aria-live="polite" align="center">
          {picture?.caption}
        </Text>
      </ScrollView>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={formatMessage({
            id: 'extras.gallery.previous',
            defaultMessage: 'Previous picture',
          })}
          disabled={index === 0}
          onPress={() => scrollToPicture(index - 1)}
        />
        <Text variant="label" color="mutedText" align="center" style={styles.counter}>
          {formatMessage(
            {
              id: 'extras.gallery.counter',
              defaultMessage: '{position, number} of {count, number}',
            },
            { position: index + 1, count: pictures.length },
          )}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={formatMessage({ id: 'extras.gallery.next', defaultMessage: 'Next picture' })}
          disabled={index === pictures.length - 1}
          onPress={() => scrollToPicture(index + 1)}
        />
      </View>
    </ViewerScreen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  captionArea: { flexGrow: 0 },
  caption: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: MAX_FORM_WIDTH,
    paddingHorizontal: spacing.lg,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.sm,
  },
  counter: { minWidth: 96, fontVariant: ['tabular-nums'] },
});
