import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/common/ErrorState';
import { useIntl } from '@/hooks/common/useIntl';
import { useTheme } from '@/theme';

import { usePictureUri, type PictureProps } from './usePictureUri';
import { ZoomableView, type ZoomProps } from './ZoomableView';

export function GalleryPicture({ bookId, picture, ...zoomProps }: PictureProps & ZoomProps) {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  const { data: uri, error, refetch } = usePictureUri({ bookId, picture });
  const { width, height } = zoomProps.size;
  return (
    <View style={[styles.page, { width, height }]}>
      {uri ? (
        <ZoomableView {...zoomProps}>
          <Image
            accessible
            accessibilityLabel={
              picture.caption ??
              formatMessage({ id: 'extras.gallery.picture', defaultMessage: 'Picture' })
            }
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            // The full resolution is needed once the picture is zoomed.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      ) : error ? (
        <ErrorState
          title={formatMessage({
            id: 'extras.gallery.errorTitle',
            defaultMessage: 'This picture did not load',
          })}
          error={error}
          onRetry={refetch}
        />
      ) : (
        <ActivityIndicator
          aria-label={formatMessage({
            id: 'extras.gallery.loading',
            defaultMessage: 'Loading picture',
          })}
          size="large"
          color={colors.watch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden' },
});
