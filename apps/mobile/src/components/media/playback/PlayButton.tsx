import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useTrackPlayback } from '@/hooks/media/usePlayback';
import type { AudioTrack } from '@/services/media/playbackStore';
import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '@/theme';

export function PlayButton({ track, size = MIN_TOUCH_SIZE }: { track: AudioTrack; size?: number }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { colors } = useTheme();
  const { playback } = useAccount();
  const isPlaying = useTrackPlayback(track.id, (state) => state.isPlaying);
  const isWaiting = useTrackPlayback(track.id, (state) => state.isPlaying && state.isBuffering);
  return (
    <Touchable
      aria-label={
        isPlaying
          ? formatMessage(
              { id: 'media.player.pause', defaultMessage: 'Pause {title}' },
              { title: track.title },
            )
          : formatMessage(
              { id: 'media.player.play', defaultMessage: 'Play {title}' },
              { title: track.title },
            )
      }
      aria-busy={isWaiting}
      // The triangle looks centred only when it sits slightly to the right.
      style={[styles.button, { width: size, height: size, paddingLeft: isPlaying ? 0 : size / 14 }]}
      onPress={() => playback.toggle(track)}
    >
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name={isPlaying ? 'pause' : 'play'} size={size / 2} color="onPrimary" />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.listen,
  },
}));
