import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useIntl } from '@/hooks/common/useIntl';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { BEYOND_THE_TEXT } from './extraFormats';

interface BeyondTheTextButtonProps {
  hasPageExtras: boolean;
  isOpen: boolean;
  hasLabel: boolean;
  onPress: () => void;
}

export function BeyondTheTextButton({
  hasPageExtras,
  isOpen,
  hasLabel,
  onPress,
}: BeyondTheTextButtonProps) {
  const { formatMessage } = useIntl();
  const Control = hasLabel ? Button : IconButton;
  return (
    <Control
      label={formatMessage(BEYOND_THE_TEXT)}
      icon={hasPageExtras ? 'sparkles' : 'sparkles-outline'}
      variant={hasPageExtras ? 'primary' : 'tinted'}
      aria-expanded={isOpen}
      style={styles.button}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, marginStart: spacing.xs, borderRadius: radii.pill },
});
