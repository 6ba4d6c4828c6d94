import { StyleSheet } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable, type TouchableProps } from '@/components/common/Touchable';
import { spacing } from '@/theme';

interface PageControlButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
}

/** A text button of the floating page controls. */
export function PageControlButton({ label, ...props }: PageControlButtonProps) {
  return (
    <Touchable style={styles.button} {...props}>
      <Text
        variant="label"
        color={props['aria-expanded'] ? 'primary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
