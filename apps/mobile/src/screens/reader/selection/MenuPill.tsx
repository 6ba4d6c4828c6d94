import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, MIN_TOUCH_SIZE, spacing, type ColorName } from '@/theme';

export function MenuPill({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label={label} style={styles.pill}>
      {children}
    </View>
  );
}

interface MenuPillButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function MenuPillButton({ label, color, onPress }: MenuPillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: '0 2px 10px rgba(17, 24, 39, 0.18)',
  },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.sm + 2 },
}));
