import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { BookPage } from '@/database/reader/readerRepository';
import { useOfflineCause } from '@/hooks/common/useAccount';
import { useBookDownloadState, useBookFileUri } from '@/hooks/library/useBookDownloads';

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

const MISSING_TITLE = 'This page is not downloaded yet';

function MissingPage({ bookId }: { bookId: string }) {
  const offlineCause = useOfflineCause();
  const status = useBookDownloadState(bookId)?.status;
  // Until the book's files have been listed, the page may well be on the device.
  if (status === undefined || status === 'downloaded') return null;
  if (offlineCause) {
    const hint = `${offlineCause} It will appear when you are connected again.`;
    return <PageMessage icon="cloud-offline-outline" title={MISSING_TITLE} hint={hint} />;
  }
  if (status !== 'failed' && status !== 'deviceFull') {
    return <PageMessage title="Downloading this page" />;
  }
  return <PageMessage icon="cloud-download-outline" title={MISSING_TITLE} />;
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
  const { imageKey } = page;
  const isUnreadable = useIsImageUnreadable(imageKey);
  // Decoding also fails when memory is short, so the next mount tries again.
  useEffect(() => () => setImageUnreadable(imageKey, false), [imageKey]);
  if (isUnreadable) {
    const hint = 'Your notes on it are safe.';
    return <PageMessage icon="alert-circle-outline" title="This page did not open" hint={hint} />;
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
