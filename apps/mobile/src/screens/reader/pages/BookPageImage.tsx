import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { BookPage } from '@/database/reader/readerRepository';
import { useOfflineCause } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useBookDownloadState, useBookFileUri } from '@/hooks/library/useBookDownloads';
import { getIntl } from '@/i18n/intl';

import { PageMessage } from './PageMessage';
import { setImageUnreadable, useIsImageUnreadable } from './unreadableImages';

// Downscaling to the view's size at 100% would discard the pixels that zooming needs.
const IMAGE_PROPS = {
  style: StyleSheet.absoluteFill,
  contentFit: 'fill',
  allowDownscaling: false,
  cachePolicy: 'none',
  // `AccessiblePageText` describes the page.
  accessible: false,
  accessibilityLabel: '',
} as const;

function MissingPage({ bookId }: { bookId: string }) {
  const offlineCause = useOfflineCause();
  const status = useBookDownloadState(bookId)?.status;
  // Until the book's files have been listed, the page may well be on the device.
  if (status === undefined || status === 'downloaded') return null;
  const title = getIntl().formatMessage({
    id: 'reader.page.notDownloaded',
    defaultMessage: 'This page is not downloaded yet',
  });
  if (offlineCause) {
    const hint = getIntl().formatMessage(
      {
        id: 'reader.page.offlineHint',
        defaultMessage: '{offlineCause} It will appear when you are connected again.',
      },
      { offlineCause },
    );
    return <PageMessage icon="cloud-offline-outline" title={title} hint={hint} />;
  }
  if (status !== 'failed' && status !== 'deviceFull') {
    return (
      <PageMessage
        title={getIntl().formatMessage({
          id: 'reader.page.downloading',
          defaultMessage: 'Downloading this page',
        })}
      />
    );
  }
  return <PageMessage icon="cloud-download-outline" title={title} />;
}

function ZoomImage({ bookId, fileKey }: { bookId: string; fileKey: string }) {
  const uri = useBookFileUri(bookId, fileKey);
  return uri && <Image source={{ uri }} {...IMAGE_PROPS} />;
}

interface BookPageImageProps {
  bookId: string;
  page: BookPage;
  isZoomed: boolean;
}

function StoredPage({ bookId, page, isZoomed, uri }: BookPageImageProps & { uri: string }) {
  const { formatMessage } = useIntl();
  const { imageKey } = page;
  const isUnreadable = useIsImageUnreadable(imageKey);
  // Decoding also fails when memory is short, so the next mount tries again.
  useEffect(() => () => setImageUnreadable(imageKey, false), [imageKey]);
  if (isUnreadable) {
    const hint = formatMessage({
      id: 'reader.page.failedHint',
      defaultMessage: 'Your notes on it are safe.',
    });
    return (
      <PageMessage
        icon="alert-circle-outline"
        title={formatMessage({
          id: 'reader.page.failed',
          defaultMessage: 'This page did not open',
        })}
        hint={hint}
      />
    );
  }
  return (
    <>
      <Image source={{ uri }} onError={() => setImageUnreadable(imageKey, true)} {...IMAGE_PROPS} />
      {isZoomed && <ZoomImage bookId={bookId} fileKey={page.zoomImageKey} />}
    </>
  );
}

export function BookPageImage(props: BookPageImageProps) {
  const uri = useBookFileUri(props.bookId, props.page.imageKey);
  return uri ? <StoredPage {...props} uri={uri} /> : <MissingPage bookId={props.bookId} />;
}
