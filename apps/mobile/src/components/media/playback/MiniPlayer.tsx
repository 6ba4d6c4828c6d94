import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/common/useAccount';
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
  const styles = useStyles();
  const { playback } = useAccount();
  const rate = usePlayback((state) => state.rate);
  const frame = useMiniPlayerStore((state) => state.slot?.frame);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!frame) return null;

  const { x: left, y: top, width, height } = frame;
  return (
    <View role="region" aria-label="Mini player" style={[styles.bar, { left, top, width, height }]}>
      <PlayButton track={track} />
      <Touchable
        aria-label={`Open audio player: ${track.title}`}
        style={styles.summary}
        onPress={() => setIsSheetOpen(true)}
      >
        <TrackProgress track={track} />
      </Touchable>
      <Touchable
        aria-label={`Speed ${formatRate(rate)}`}
        style={styles.rateButton}
        onPress={() => playback.setRate(getNextRate(rate))}
      >
        <Text variant="label" color="listen" maxFontSizeMultiplier={1.3}>
          {formatRate(rate)}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label="Stop listening"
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
    paddingLeft: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.listenTint,
  },
  summary: { flex: 1, marginLeft: spacing.gap },
  rateButton: { alignItems: 'center', justifyContent: 'center', paddingLeft: spacing.sm },
}));
