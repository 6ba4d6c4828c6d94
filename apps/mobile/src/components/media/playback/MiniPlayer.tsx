import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { usePlayback } from '@/hooks/media/usePlayback';
import type { AudioTrack } from '@/services/media/playbackStore';
import { useMiniPlayerStore } from '@/stores/common/miniPlayerStore';
import { createStyles, radii, spacing } from '@/theme';

import { AudioPlayerSheet } from './AudioPlayerSheet';
import { formatRate, getNextRate } from './playbackRates';
import { PlayButton } from './PlayButton';
import { TrackProgress } from './TrackProgress';

/** Mounted once, over the navigator. It is hidden on a screen without a `MiniPlayerSlot`. */
export function MiniPlayer() {
  const track = usePlayback((state) => state.track);
  return track && <TrackBar track={track} />;
}

function TrackBar({ track }: { track: AudioTrack }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { playback } = useAccount();
  const rate = usePlayback((state) => state.rate);
  const frame = useMiniPlayerStore((state) => state.slot?.frame);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!frame) return null;

  const { x: left, y: top, width, height } = frame;
  return (
    <View
      role="region"
      aria-label={formatMessage({ id: 'media.player.mini', defaultMessage: 'Mini player' })}
      style={[styles.bar, { left, top, width, height }]}
    >
      <PlayButton track={track} />
      <Touchable
        aria-label={formatMessage(
          { id: 'media.player.open', defaultMessage: 'Open audio player: {title}' },
          { title: track.title },
        )}
        style={styles.summary}
        onPress={() => setIsSheetOpen(true)}
      >
        <TrackProgress track={track} />
      </Touchable>
      <Touchable
        aria-label={formatMessage(
          { id: 'media.player.currentSpeed', defaultMessage: 'Speed {rate}' },
          { rate: formatRate(rate) },
        )}
        style={styles.rateButton}
        onPress={() => playback.setRate(getNextRate(rate))}
      >
        <Text variant="label" color="listen" maxFontSizeMultiplier={1.3}>
          {formatRate(rate)}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={formatMessage({ id: 'media.player.stop', defaultMessage: 'Stop listening' })}
        color="mutedText"
        onPress={() => playback.stop()}
      />
      {isSheetOpen && <AudioPlayerSheet track={track} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.listenTint,
  },
  summary: { flex: 1, marginStart: spacing.gap },
  rateButton: { alignItems: 'center', justifyContent: 'center', paddingStart: spacing.sm },
}));
