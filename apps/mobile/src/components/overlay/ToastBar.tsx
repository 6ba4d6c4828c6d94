import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useOverlayStore } from '../../stores/overlayStore';
import { createStyles, radii, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
// Clears the tab bar or the Reader's page strip, and the mini player above them.
const BOTTOM_OFFSET = 160;

export function ToastBar({ isSheetOpen }: { isSheetOpen: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const position =
    isSheetOpen || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View testID="toast-anchor" style={[styles.anchor, position]}>
      <View role="status" style={[styles.toast, !action && styles.passiveToast]}>
        <Text variant="detail" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="label" color="primaryTint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  anchor: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    // Sets the dark theme's pale toast apart from a white page.
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
  // A stroke that starts on a toast must still reach the page.
  passiveToast: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
