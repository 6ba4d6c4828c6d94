import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks each new `message` on iOS, which ignores the `aria-live` that does so on Android. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
