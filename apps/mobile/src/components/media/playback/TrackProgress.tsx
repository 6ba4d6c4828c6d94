import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { useTrackErrorMessage, useTrackPlayback } from '@/hooks/media/usePlayback';
import type { AudioTrack } from '@/services/media/playbackStore';
import { createStyles, spacing } from '@/theme';
import { formatDuration } from '@/utils/common/format';

/** A track's title over its progress, or over the reason why it does not play. */
export function TrackProgress({ track }: { track: AudioTrack }) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const positionSec = useTrackPlayback(track.id, (state) => state.positionSec);
  const errorMessage = useTrackErrorMessage(track.id);
  const durationSec =
    useTrackPlayback(track.id, (state) => state.durationSec) || (track.durationSec ?? 0);
  const elapsedText = positionSec > 0 ? `${formatDuration(positionSec)} / ` : '';
  return (
    <View style={styles.container}>
      <Text variant="label" numberOfLines={1}>
        {track.title}
      </Text>
      {errorMessage ? (
        <Text
          role="alert"
          variant="caption"
          color="error"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {errorMessage}
        </Text>
      ) : (
        <View style={styles.progressRow}>
          <ProgressBar
            label={formatMessage(
              { id: 'media.player.progress', defaultMessage: 'Progress of {title}' },
              { title: track.title },
            )}
            fraction={durationSec > 0 ? positionSec / durationSec : 0}
            tone="listen"
            style={styles.bar}
          />
          {durationSec > 0 && (
            <Text
              variant="caption"
              color="mutedText"
              maxFontSizeMultiplier={1.3}
              style={styles.time}
            >
              {elapsedText + formatDuration(durationSec)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center' },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 18 },
  bar: { flex: 1, backgroundColor: `${colors.listen}33` },
  time: { fontVariant: ['tabular-nums'] },
}));
