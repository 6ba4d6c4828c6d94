import type { Schemas } from '@deskleaf/api-client';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { useAccount } from '../../../hooks/useAccount';
import { downloadFile } from '../../../services/downloadFile';
import { getMediaFile } from '../../../services/extras/extraFiles';
import { useTheme } from '../../../theme';
import { ZoomableView, type ZoomProps } from './ZoomableView';

interface GalleryPictureProps extends ZoomProps {
  bookId: string;
  picture: Schemas['ExtraMedia'];
}

/** Downloads its picture when it is first shown, so that picture then works offline. */
export function GalleryPicture({ bookId, picture, ...zoomProps }: GalleryPictureProps) {
  const { colors } = useTheme();
  const account = useAccount();
  const file = getMediaFile(bookId, picture);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['galleryPicture', file.path],
    queryFn: async ({ signal }) => {
      await downloadFile(account, { ...file, signal });
      return account.adapters.files.getUri(file.path);
    },
    gcTime: 0,
  });

  const { width, height } = zoomProps.size;
  return (
    <View style={[styles.page, { width, height }]}>
      {uri ? (
        <ZoomableView {...zoomProps}>
          <Image
            accessible
            accessibilityLabel={picture.caption ?? 'Picture'}
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            // The full resolution is needed once the picture is zoomed.
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      ) : error ? (
        <ErrorState title="This picture did not load" error={error} onRetry={refetch} />
      ) : (
        <ActivityIndicator aria-label="Loading picture" size="large" color={colors.watch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden' },
});
