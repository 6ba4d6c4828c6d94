import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  preview?: ReactNode;
}

interface OptionCardsProps<Value> {
  label: string;
  options: readonly CardOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, shown side by side. */
export function OptionCards<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.card, isSelected && styles.selectedCard]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon name={option.icon} size={28} color={color} />}
            {option.preview}
            <Text variant="bodyStrong" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.gap },
  card: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.gap,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
