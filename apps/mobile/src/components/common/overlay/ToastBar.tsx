import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { dismissToast, useOverlayStore } from '@/stores/common/overlayStore';
import { useToastAreaBottom } from '@/stores/common/toastAreaStore';
import { createStyles, MAX_FORM_WIDTH, radii, spacing } from '@/theme';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export function ToastBar({ isSheetOpen }: { isSheetOpen: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const areaBottom = useToastAreaBottom();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const isAtTop = isSheetOpen || isKeyboardVisible;
  const bottomPosition =
    areaBottom === null
      ? { bottom: insets.bottom + spacing.gap }
      : { top: 0, height: areaBottom - spacing.gap };
  const position = isAtTop ? { top: insets.top + spacing.sm } : bottomPosition;
  return (
    <View testID="toast-anchor" style={[styles.anchor, position]}>
      <View
        role="status"
        style={[styles.toast, isAtTop && styles.topToast, !action && styles.passiveToast]}
      >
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
    start: spacing.md,
    end: spacing.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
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
  // A narrower toast would cut through the title below it.
  topToast: { width: '100%', maxWidth: MAX_FORM_WIDTH, justifyContent: 'space-between' },
  // A stroke that starts on a toast must still reach the page.
  passiveToast: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
