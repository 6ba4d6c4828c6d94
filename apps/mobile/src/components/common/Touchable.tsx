import { use } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

import { IsCoveredContext } from './overlay/coveredContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// Android's ReactViewManager clears a view's focusability only through `accessible`.
const COVERED_PROPS = { accessible: false, tabIndex: -1 } as const;

/** The base of every control: a full-size touch target with pressed and disabled feedback. */
export function Touchable({ style, role = 'button', disabled, ...props }: TouchableProps) {
  const isCovered = use(IsCoveredContext);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && !props['aria-busy'] && styles.disabled,
      ]}
      {...props}
      {...(isCovered && COVERED_PROPS)}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
