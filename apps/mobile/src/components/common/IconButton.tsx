import { createStyles, radii, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  color?: ColorName;
  variant?: 'plain' | 'tinted' | 'primary';
}

export function IconButton({
  icon,
  label,
  color = 'text',
  variant = 'plain',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const iconColor = ({ plain: color, tinted: 'primary', primary: 'onPrimary' } as const)[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.lg },
  plain: {},
  tinted: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary },
}));
