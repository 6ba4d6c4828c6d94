import { defineMessages } from '@formatjs/intl';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useIntl } from '@/hooks/common/useIntl';
import { createStyles, radii, spacing, useTheme } from '@/theme';
import { formatDuration } from '@/utils/common/format';

const BUTTON_SIZE = 80;
const BAR_WIDTH = 4;
const METER_HEIGHT = 56;

const HINTS = defineMessages({
  idle: { id: 'media.recorder.idleHint', defaultMessage: 'Tap to start recording' },
  busy: { id: 'media.recorder.busyHint', defaultMessage: 'One moment…' },
  recording: { id: 'media.recorder.recordingHint', defaultMessage: 'Tap to stop' },
});

interface RecordingPanelProps {
  phase: keyof typeof HINTS;
  durationSec: number;
  /** Recent input levels from 0 to 1, oldest first. */
  levels: number[];
  onStart: () => void;
  onStop: () => void;
}

export function RecordingPanel({ phase, durationSec, levels, ...actions }: RecordingPanelProps) {
  const { formatMessage } = useIntl();
  const styles = useStyles();
  const { colors } = useTheme();
  const isRecording = phase === 'recording';
  return (
    <View style={styles.panel}>
      <Text role="timer" variant="display" style={styles.time}>
        {formatDuration(Math.floor(durationSec))}
      </Text>
      <View aria-hidden style={[styles.meter, !isRecording && styles.inactiveMeter]}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: Math.max(BAR_WIDTH, level * METER_HEIGHT) }]}
          />
        ))}
      </View>
      <Touchable
        aria-label={
          isRecording
            ? formatMessage({ id: 'media.recorder.stop', defaultMessage: 'Stop recording' })
            : formatMessage({ id: 'media.recorder.start', defaultMessage: 'Start recording' })
        }
        disabled={phase === 'busy'}
        style={[styles.button, isRecording && styles.stopButton]}
        onPress={isRecording ? actions.onStop : actions.onStart}
      >
        {phase === 'busy' ? (
          <ActivityIndicator aria-hidden color={colors.onPrimary} />
        ) : (
          <Icon name={isRecording ? 'stop' : 'mic'} size={36} color="onPrimary" />
        )}
      </Touchable>
      <Text variant="detail" color="mutedText" aria-live="polite">
        {formatMessage(HINTS[phase])}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.listenTint,
  },
  time: { fontVariant: ['tabular-nums'] },
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3, height: METER_HEIGHT },
  inactiveMeter: { opacity: 0.35 },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.listen },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.listen,
  },
  stopButton: { backgroundColor: colors.error },
}));
