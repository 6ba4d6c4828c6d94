import { View } from 'react-native';

import { createStyles, radii } from '@/theme';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'icon' | 'label' | 'description' | 'disabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because a platform switch is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <SettingsRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.pill, backgroundColor: colors.mutedText },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.background },
}));
