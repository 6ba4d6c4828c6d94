import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'surface', foreground: 'text' },
  destructive: { background: 'error', foreground: 'onPrimary' },
  link: { background: null, foreground: 'primary' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={background ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  filled: {
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
});
