import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LibraryItem } from '@/database/library/libraryRepository';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useBookCoverUri } from '@/hooks/library/useBookDownloads';
import { getPreviewImagePath } from '@/services/common/filePaths';
import { ensureHandoutCover } from '@/services/library/handoutCovers';
import { coverColors, createStyles, radii } from '@/theme';

import { BookArt, HandoutArt, NotebookArt } from './CoverArt';

export const COVER_ASPECT_RATIO = 3 / 4;

type BookSource = Pick<LibraryItem<'book'>, 'type' | 'title' | 'subtitle' | 'coverKey'>;
type NotebookSource = Pick<
  LibraryItem<'notebook'>,
  'type' | 'id' | 'title' | 'paper' | 'coverColor'
>;
type HandoutSource = Pick<LibraryItem<'handout'>, 'type' | 'fileKey' | 'sizeBytes' | 'openedAt'>;

interface CoverProps<Source = BookSource | NotebookSource | HandoutSource> {
  item: Source;
  width: number;
}

/** The 3:4 cover of a book, notebook or handout. Decorative: its control carries the title. */
export function Cover({ item, width }: CoverProps) {
  return (
    <CoverFrame width={width}>
      {item.type === 'book' && <BookCover item={item} width={width} />}
      {item.type === 'notebook' && <NotebookArt {...item} width={width} />}
      {item.type === 'handout' && <HandoutCover key={item.fileKey} item={item} />}
    </CoverFrame>
  );
}

export function CoverFrame({ width, children }: { width: number; children: ReactNode }) {
  const styles = useStyles();
  const borderRadius = Math.min(radii.lg, width / 9);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width, height: width / COVER_ASPECT_RATIO, borderRadius }]}
    >
      {children}
      <View style={[styles.outline, { borderRadius }]} />
    </View>
  );
}

function BookCover({ item, width }: CoverProps<BookSource>) {
  const uri = useBookCoverUri(item.coverKey);
  return (
    <>
      <BookArt title={item.title} subtitle={item.subtitle} width={width} />
      {uri && <CoverImage uri={uri} />}
    </>
  );
}

function HandoutCover({ item }: { item: HandoutSource }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isMissing, setIsMissing] = useState(false);
  const { data: isRendered = false } = useQuery({
    // Opening a handout downloads it, so a missing cover is requested again.
    queryKey: ['handoutCover', item.fileKey, item.openedAt, isOnline],
    queryFn: () => ensureHandoutCover(account, item),
    enabled: isMissing,
    placeholderData: keepPreviousData,
  });
  const uri = account.adapters.files.getUri(getPreviewImagePath(account, item.fileKey));
  return (
    <>
      <HandoutArt />
      {(!isMissing || isRendered) && <CoverImage uri={uri} onError={() => setIsMissing(true)} />}
    </>
  );
}

/** Stays transparent while it loads or when the file is missing, so the art below it shows. */
function CoverImage({ uri, onError }: { uri: string; onError?: () => void }) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit="cover"
      contentPosition="top"
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: coverColors.outline },
}));
