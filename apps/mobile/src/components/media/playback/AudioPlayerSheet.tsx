import { View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { usePlayback, useTrackErrorMessage } from '@/hooks/media/usePlayback';
import type { AudioTrack } from '@/services/media/playbackStore';
import { createStyles, radii, spacing } from '@/theme';

import { formatRate, PLAYBACK_RATES } from './playbackRates';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';

const SKIP_SEC = 10;
const WAVE_BAR_HEIGHTS = [56, 32, 72, 44, 20, 36, 12];

export function AudioPlayerSheet({ track, onClose }: { track: AudioTrack; onClose: () => void }) {
  const styles = useStyles();
  const errorMessage = useTrackErrorMessage(track.id);
  const waveBars = WAVE_BAR_HEIGHTS.map((height) => (
    <View key={height} style={[styles.waveBar, { height }]} />
  ));
  return (
    <Sheet title={track.title} subtitle={track.subtitle} onClose={onClose}>
      <View aria-hidden style={styles.artwork}>
        {[...waveBars].reverse()}
        <View style={styles.disc}>
          <Icon name="headset" size={52} color="listen" />
        </View>
        {waveBars}
      </View>
      {errorMessage && <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />}
      <SeekBar />
      <View style={styles.transport}>
        <SkipButton offsetSec={-SKIP_SEC} />
        <PlayButton track={track} size={72} />
        <SkipButton offsetSec={SKIP_SEC} />
      </View>
      <RatePicker />
    </Sheet>
  );
}

function SkipButton({ offsetSec }: { offsetSec: number }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { playback } = useAccount();
  return (
    <Touchable
      aria-label={
        offsetSec < 0
          ? formatMessage(
              {
                id: 'media.player.skipBack',
                defaultMessage: 'Back {count, plural, one {# second} other {# seconds}}',
              },
              { count: SKIP_SEC },
            )
          : formatMessage(
              {
                id: 'media.player.skipForward',
                defaultMessage: 'Forward {count, plural, one {# second} other {# seconds}}',
              },
              { count: SKIP_SEC },
            )
      }
      style={styles.skipButton}
      onPress={() => playback.seekTo(playback.store.getState().positionSec + offsetSec)}
    >
      <Icon name={offsetSec < 0 ? 'play-back' : 'play-forward'} size={26} />
      <Text variant="captionStrong" color="mutedText">
        {formatMessage(
          { id: 'media.player.skipSeconds', defaultMessage: '{count, number} s' },
          { count: SKIP_SEC },
        )}
      </Text>
    </Touchable>
  );
}

function RatePicker() {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { playback } = useAccount();
  const currentRate = usePlayback((state) => state.rate);
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage({ id: 'media.player.speed', defaultMessage: 'Speed' })}
      style={styles.rates}
    >
      {PLAYBACK_RATES.map((rate) => (
        <Touchable
          key={rate}
          role="radio"
          aria-checked={rate === currentRate}
          style={[styles.rate, rate === currentRate && styles.selectedRate]}
          onPress={() => playback.setRate(rate)}
        >
          <Text
            variant="label"
            color={rate === currentRate ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {formatRate(rate)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: 168,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.listenTint,
  },
  waveBar: { width: 5, borderRadius: radii.pill, opacity: 0.35, backgroundColor: colors.listen },
  disc: {
    margin: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  skipButton: { alignItems: 'center', justifyContent: 'center' },
  rates: {
    flexDirection: 'row',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  rate: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedRate: { backgroundColor: colors.listen },
}));
