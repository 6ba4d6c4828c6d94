import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { findItem, LIBRARY_TABLES } from '@/database/library/libraryRepository';
import { listBookPages, type BookPage } from '@/database/reader/readerRepository';
import { PAGE_WIDTH_UNITS, type Clip } from '@/database/schema/annotations';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useBookFileUri } from '@/hooks/library/useBookDownloads';
import { useAttachmentState } from '@/hooks/messages/useAttachmentState';
import { useRenderedPage } from '@/hooks/reader/useRenderedPage';
import { AnnotationImage } from '@/screens/reader/objects/AnnotationImage';
import { getPageHeightUnits, type Size } from '@/screens/reader/viewport/geometry';
import { CLIP_PAGE_LONG_SIDE_PIXELS } from '@/services/reader/clips/createClip';
import { loadReaderDocument } from '@/services/reader/document/documentLoaders';
import { palettes, radii, spacing } from '@/theme';
import { A4_SIZE } from '@/utils/reader/paperSize';

const RETRY_INTERVAL_MS = 10_000;
/** In points: from this width on screen, a book's page needs its larger image. */
const ZOOM_IMAGE_MIN_WIDTH = 900;
// The page is white in both schemes.
const COLORS = palettes.light;

interface ClipViewProps {
  content: Clip;
  size: Size;
}

function ClipPlaceholder({ cause }: { cause: 'book' | 'attachment' | 'download' | null }) {
  const { formatMessage } = useIntl();
  const message = formatMessage(
    {
      id: 'reader.clip.placeholder',
      defaultMessage:
        '{cause, select, book {This clip is from a book that you do not have.} attachment {This clip is from a handout that is not available.} other {This clip is not downloaded yet.}}',
    },
    { cause },
  );
  return (
    <View style={styles.placeholder}>
      {cause && (
        <Text variant="detail" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

/** Positions the image of a whole page so that the clip's region fills the parent. */
function PageRegion({ content, size, ...page }: ClipViewProps & { uri: string; pageSize: Size }) {
  const { region } = content.source;
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === page.uri) return <ClipPlaceholder cause="download" />;
  const [scaleX, scaleY] = [size.width / region.width, size.height / region.height];
  const frame = {
    left: -region.x * scaleX,
    top: -region.y * scaleY,
    width: PAGE_WIDTH_UNITS * scaleX,
    height: getPageHeightUnits(page.pageSize) * scaleY,
  };
  return (
    <Image
      testID="clip-page"
      source={{ uri: page.uri }}
      style={[styles.page, frame]}
      contentFit="fill"
      cachePolicy="none"
      accessible={false}
      accessibilityLabel=""
      onError={() => setFailedUri(page.uri)}
    />
  );
}

function ZoomedBookRegion({ page, ...props }: ClipViewProps & { page: BookPage }) {
  const uri = useBookFileUri(props.content.source.itemId, page.zoomImageKey);
  return uri && <PageRegion {...props} uri={uri} pageSize={page} />;
}

function BookRegion({ page, ...props }: ClipViewProps & { page: BookPage }) {
  const { itemId, region } = props.content.source;
  const uri = useBookFileUri(itemId, page.imageKey);
  if (!uri) return <ClipPlaceholder cause="download" />;
  const pageWidth = (props.size.width * PAGE_WIDTH_UNITS) / region.width;
  return (
    <>
      <PageRegion {...props} uri={uri} pageSize={page} />
      {pageWidth >= ZOOM_IMAGE_MIN_WIDTH && <ZoomedBookRegion {...props} page={page} />}
    </>
  );
}

function PdfRegion({ uri, ...props }: ClipViewProps & { uri: string; pageSize: Size }) {
  const { pageIndex } = props.content.source;
  const imageUri = useRenderedPage({ uri, pageIndex, longSidePixels: CLIP_PAGE_LONG_SIDE_PIXELS });
  return imageUri ? <PageRegion {...props} uri={imageUri} /> : <ClipPlaceholder cause={null} />;
}

/** Reads from the reader's own copy of the source, which is fetched again until it is there. */
function useSourcePage<Page>(
  { itemId, pageIndex }: Clip['source'],
  load: () => Promise<Page>,
  isEnabled: boolean,
) {
  return useQuery({
    queryKey: ['clipSourcePage', itemId, pageIndex],
    queryFn: load,
    enabled: isEnabled,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
  });
}

function BookClip(props: ClipViewProps) {
  const account = useAccount();
  const { source } = props.content;
  const { data: hasBook } = useLocalQuery({
    queryKey: ['hasBook', source.itemId],
    tables: LIBRARY_TABLES,
    read: async (database) => (await findItem(database, 'book', source.itemId)) !== null,
  });
  const loadPage = async () => {
    await loadReaderDocument(account, 'book', source.itemId);
    return (await listBookPages(account.database, source.itemId, source.pageIndex, 1))[0] ?? null;
  };
  const { data: page, errorUpdateCount } = useSourcePage(source, loadPage, hasBook === true);
  if (hasBook === false || page === null) return <ClipPlaceholder cause="book" />;
  if (!page) return <ClipPlaceholder cause={errorUpdateCount > 0 ? 'download' : null} />;
  return <BookRegion {...props} page={page} />;
}

function AttachmentClip(props: ClipViewProps) {
  const account = useAccount();
  const { source } = props.content;
  const { data: state } = useAttachmentState(source.itemId);
  const loadPage = async () => {
    const pdf = (await loadReaderDocument(account, 'attachment', source.itemId)).source;
    if (pdf.kind !== 'pdf') return null;
    return { uri: pdf.uri, pageSize: pdf.pageSizes?.[source.pageIndex] ?? A4_SIZE };
  };
  const { data: page, errorUpdateCount } = useSourcePage(source, loadPage, !!state?.fileKey);
  if (state?.fileKey === null || page === null) return <ClipPlaceholder cause="attachment" />;
  if (!page) return <ClipPlaceholder cause={errorUpdateCount > 0 ? 'download' : null} />;
  return <PdfRegion key={page.uri} {...props} {...page} />;
}

export function ClipView(props: ClipViewProps) {
  const { formatMessage } = useIntl();
  const { fileKey, source } = props.content;
  const ReferencedClip = source.itemType === 'book' ? BookClip : AttachmentClip;
  const label = formatMessage({ id: 'reader.clip.label', defaultMessage: 'Clip' });
  return (
    <>
      {fileKey ? (
        <AnnotationImage fileKey={fileKey} label={label} />
      ) : (
        <ReferencedClip {...props} />
      )}
      <View style={styles.outline} />
    </>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute' },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: COLORS.border },
  placeholder: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: COLORS.surface,
  },
  message: { color: COLORS.mutedText, textAlign: 'center' },
});
