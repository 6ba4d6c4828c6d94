import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { PlayButton } from '@/components/media/playback/PlayButton';
import type { LibraryItem } from '@/database/library/libraryRepository';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useTrackErrorMessage, useTrackPlayback } from '@/hooks/media/usePlayback';
import { getPreviewImagePath } from '@/services/common/filePaths';
import { getItemFilePath } from '@/services/library/itemFiles';
import type { AudioTrack } from '@/services/media/playbackStore';
import { coverColors, createStyles, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

const BAR_COUNT = 28;

export function useVideoProps(item: LibraryItem<'media'>) {
  const account = useAccount();
  return {
    title: item.title,
    file: { path: getItemFilePath(account, item), fileKey: item.fileKey },
    posterUri: account.adapters.files.getUri(getPreviewImagePath(account, item.fileKey)),
  };
}

/** The bars are decoration derived from the track's ID. They fill as the track plays. */
export function AudioArtwork({ track }: { track: AudioTrack }) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const playedBarCount = useTrackPlayback(track.id, ({ positionSec, durationSec }) =>
    durationSec > 0 ? Math.ceil((BAR_COUNT * positionSec) / durationSec) : 0,
  );
  const errorMessage = useTrackErrorMessage(track.id);
  const hexDigits = [...track.id.replaceAll('-', '').slice(0, BAR_COUNT)];

  return (
    <View style={[styles.audio, !isCompact && styles.videoShape]}>
      <PlayButton track={track} size={52} />
      {errorMessage ? (
        <Text role="alert" variant="detail" color="error" style={styles.error}>
          {errorMessage}
        </Text>
      ) : (
        <View aria-hidden style={styles.bars}>
          {hexDigits.map((digit, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: 8 + parseInt(digit, 16) * 2.5 },
                index >= playedBarCount && styles.unplayedBar,
              ]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

interface VideoThumbnailButtonProps {
  title: string;
  posterUri: string;
  isOpen: boolean;
  onPress: () => void;
}

export function VideoThumbnailButton(props: VideoThumbnailButtonProps) {
  const { formatMessage } = useIntl();
  const { title, posterUri, isOpen, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable
      aria-label={
        isOpen
          ? formatMessage(
              { id: 'library.media.closeVideo', defaultMessage: 'Close {title}' },
              { title },
            )
          : formatMessage({ id: 'media.player.play', defaultMessage: 'Play {title}' }, { title })
      }
      style={styles.thumbnail}
      onPress={onPress}
    >
      <Image
        accessibilityLabel=""
        source={{ uri: posterUri }}
        cachePolicy="memory"
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.thumbnailBadge}>
        <Icon name={isOpen ? 'close' : 'play'} size={14} fixedColor={coverColors.paper} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  audio: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.listenTint,
  },
  videoShape: { aspectRatio: 16 / 9 },
  error: { flex: 1 },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: '2%', borderRadius: radii.pill, backgroundColor: colors.listen },
  unplayedBar: { opacity: 0.35 },
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.watchTint,
  },
  thumbnailBadge: { padding: 6, borderRadius: radii.pill, backgroundColor: coverColors.scrim },
}));
