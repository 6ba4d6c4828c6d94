import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, useTheme, type Tone } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, tone = 'primary', style }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 4,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
