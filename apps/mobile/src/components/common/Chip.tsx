import { View } from 'react-native';

import { createStyles, LARGE_FONT_SCALE, radii, spacing } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** When set, the chip is one option of a group and announces its state. */
  isSelected?: boolean;
  badgeCount?: number;
}

export function Chip({ label, icon, isSelected, badgeCount = 0, style, ...props }: ChipProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <Text
          variant="label"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
        >
          {label}
        </Text>
        <CountBadge count={badgeCount} isInverted={isSelected} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: 260 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
