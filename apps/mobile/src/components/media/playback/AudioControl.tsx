import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { AudioTrack } from '@/services/media/playbackStore';
import { createStyles, radii, spacing } from '@/theme';

import { PlayButton } from './PlayButton';
import { TrackProgress } from './TrackProgress';

interface AudioControlProps {
  track: AudioTrack;
  style?: StyleProp<ViewStyle>;
}

/** Plays a track from inside a list or a message. Playback continues when it unmounts. */
export function AudioControl({ track, style }: AudioControlProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <PlayButton track={track} />
      <TrackProgress track={track} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.listenTint,
  },
}));
