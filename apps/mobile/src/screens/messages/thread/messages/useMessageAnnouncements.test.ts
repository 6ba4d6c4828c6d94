import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createClassRoom } from '@test/classroomFixtures';

import { useMessageAnnouncements } from './useMessageAnnouncements';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

it.each([
  ['teacher', 'Your teacher sent a message'],
  ['classmate', 'New message from Ms Rossi'],
  ['student', 'Message sent'],
])('announces only the message that the %s adds to an open thread', (senderId, expectedText) => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = renderHook(
    (message) =>
      useMessageAnnouncements(message, 'student', createClassRoom({ teacherId: 'teacher' })),
    {
      initialProps: { id: 'first', senderId: 'teacher', senderName: 'Ms Rossi' },
    },
  );

  rerender({ id: 'second', senderId, senderName: 'Ms Rossi' });

  expect(announce.mock.calls).toEqual([[expectedText]]);
});
