import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

it('announces a message once when it appears, on iOS only', () => {
  const { rerender } = renderHook(useVoiceOverAnnouncement, { initialProps: undefined });

  rerender('Enter a title');
  rerender('Enter a title');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Enter a title']] : [],
  );
});
