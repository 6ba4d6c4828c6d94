import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { describeItem } from '@/components/library/describeItem';
import { InlineVideo } from '@/components/media/playback/InlineVideo';
import { PlayButton } from '@/components/media/playback/PlayButton';
import { VideoPlayer } from '@/components/media/playback/VideoPlayer';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { UploadButton } from '@/screens/library/imports/UploadButton';
import { UploadStatusLabel } from '@/screens/library/imports/UploadStatusLabel';
import { getAudioTrack } from '@/services/library/itemFiles';
import { createStyles, radii, spacing } from '@/theme';

import { AudioArtwork, useVideoProps, VideoThumbnailButton } from './MediaArtwork';

interface MediaCardProps {
  item: LibraryItem<'media'>;
  layout: 'tile' | 'row';
  onOpenMenu: () => void;
  onShowUploadFailure: () => void;
}

/** An audio or video item that plays inline. */
export function MediaCard({ item, layout, onOpenMenu, onShowUploadFailure }: MediaCardProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const track = getAudioTrack(useAccount(), item);
  const video = useVideoProps(item);
  const [isVideoOpen, setIsVideoOpen] = useState(false);
  const isAudio = item.kind === 'audio';

  return (
    <View role="group" aria-label={item.title} style={styles.card}>
      {layout === 'tile' && isAudio && <AudioArtwork track={track} />}
      {layout === 'tile' && !isAudio && <InlineVideo {...video} style={styles.squareCorners} />}
      <View style={styles.details}>
        {layout === 'row' && (
          <View style={styles.leading}>
            {isAudio ? (
              <PlayButton track={track} />
            ) : (
              <VideoThumbnailButton
                {...video}
                isOpen={isVideoOpen}
                onPress={() => setIsVideoOpen(!isVideoOpen)}
              />
            )}
          </View>
        )}
        <Pressable accessible={false} tabIndex={-1} style={styles.texts} onLongPress={onOpenMenu}>
          <Text variant="bodyStrong" numberOfLines={layout === 'tile' ? 1 : 2}>
            {item.title}
          </Text>
          <Text variant="detail" color="mutedText">
            {describeItem(item)}
          </Text>
          <UploadStatusLabel item={item} />
        </Pressable>
        <UploadButton item={item} onShowFailure={onShowUploadFailure} />
        <IconButton
          icon="ellipsis-vertical"
          label={formatMessage(
            { id: 'library.item.options', defaultMessage: 'Options for {title}' },
            { title: item.title },
          )}
          color="mutedText"
          onPress={onOpenMenu}
        />
      </View>
      {isVideoOpen && (
        <View style={styles.rowPlayer}>
          <VideoPlayer title={video.title} file={video.file} hasFullScreenButton />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.surface },
  squareCorners: { borderRadius: 0 },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.gap,
    paddingEnd: spacing.xs,
  },
  leading: { marginEnd: spacing.gap },
  texts: { flex: 1 },
  rowPlayer: { width: '100%', maxWidth: 680, aspectRatio: 16 / 9, alignSelf: 'center' },
}));
