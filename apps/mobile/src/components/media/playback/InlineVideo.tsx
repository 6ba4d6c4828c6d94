import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import type { MediaFile } from '@/services/media/mediaFile';
import { coverColors, createStyles, radii, spacing } from '@/theme';
import { formatDuration } from '@/utils/common/format';

import { VideoPlayer } from './VideoPlayer';

interface InlineVideoProps {
  title: string;
  file: MediaFile;
  durationSec?: number;
  /** An image of the video, shown until it plays. */
  posterUri?: string;
  style?: StyleProp<ViewStyle>;
}

/** A 16:9 video for a list or a message. It holds no decoder and loads nothing until pressed. */
export function InlineVideo({ title, file, durationSec, posterUri, style }: InlineVideoProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  // A recycled list cell receives another file, which must not start by itself.
  const [startedPath, setStartedPath] = useState<string | null>(null);
  if (startedPath !== null && startedPath !== file.path) setStartedPath(null);
  return (
    <View style={[styles.frame, style]}>
      {startedPath === file.path ? (
        <VideoPlayer title={title} file={file} hasFullScreenButton />
      ) : (
        <Touchable
          aria-label={formatMessage(
            { id: 'media.player.play', defaultMessage: 'Play {title}' },
            { title },
          )}
          style={styles.poster}
          onPress={() => setStartedPath(file.path)}
        >
          {posterUri ? (
            <>
              <Image
                accessibilityLabel=""
                source={{ uri: posterUri }}
                cachePolicy="memory"
                contentFit="cover"
                style={StyleSheet.absoluteFill}
              />
              <View style={styles.posterBadge}>
                <Icon name="play" size={26} fixedColor={coverColors.paper} />
              </View>
            </>
          ) : (
            <Icon name="play-circle" size={60} color="watch" />
          )}
          {durationSec !== undefined && (
            <Text variant="captionStrong" color="watch" style={styles.duration}>
              {formatDuration(durationSec)}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.watchTint,
  },
  poster: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  posterBadge: { padding: 13, borderRadius: radii.pill, backgroundColor: coverColors.scrim },
  duration: { position: 'absolute', end: spacing.gap, bottom: spacing.sm },
}));
