import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { usePlayback } from '@/hooks/media/usePlayback';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';
import { formatDuration } from '@/utils/common/format';

export function SeekBar() {
  const { formatMessage } = useIntl();
  const { colors } = useTheme();
  const { playback } = useAccount();
  const positionSec = usePlayback((state) => state.positionSec);
  const durationSec = usePlayback((state) => state.durationSec);
  // While the thumb is held, playback must not move it.
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  const shownSec = drag?.currentSec ?? positionSec;

  function handleValueChange(currentSec: number): void {
    setDrag((activeDrag) => activeDrag && { ...activeDrag, currentSec });
  }

  function handleSlidingComplete(targetSec: number): void {
    playback.seekTo(targetSec);
    setDrag(null);
  }

  return (
    <View>
      <Slider
        aria-label={formatMessage({ id: 'media.player.position', defaultMessage: 'Position' })}
        aria-valuetext={formatMessage(
          { id: 'media.player.positionValue', defaultMessage: '{position} of {duration}' },
          { position: formatDuration(shownSec), duration: formatDuration(durationSec) },
        )}
        value={drag?.startSec ?? positionSec}
        maximumValue={Math.max(durationSec, 1)}
        disabled={durationSec === 0}
        tapToSeek
        minimumTrackTintColor={colors.listen}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.listen}
        style={styles.slider}
        onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
      />
      <View style={styles.times}>
        <Text variant="caption" color="mutedText">
          {formatDuration(shownSec)}
        </Text>
        <Text variant="caption" color="mutedText">
          {formatDuration(durationSec)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
