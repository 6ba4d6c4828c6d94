import { View } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { PAGE_COLOR } from '@/screens/reader/pages/PaperBackground';
import { createStyles, radii } from '@/theme';

interface ColorSwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  role?: 'radio' | 'button';
  onPress: () => void;
}

export function ColorSwatch({
  label,
  color,
  isSelected,
  role = 'radio',
  onPress,
}: ColorSwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 1, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  dot: {
    width: 30,
    height: 30,
    borderRadius: radii.pill,
    // Sets black ink apart from the dark theme's background.
    borderWidth: 1.5,
    borderColor: PAGE_COLOR,
  },
}));
