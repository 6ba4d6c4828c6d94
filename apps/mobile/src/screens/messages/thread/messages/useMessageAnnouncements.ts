import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ClassRoom } from '@/database/classes/classRepository';
import type { Message } from '@/database/messages/messageRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { getSender } from '@/utils/classes/personNames';
import { isMembershipNotice } from '@/utils/messages/messageKinds';

/** Tells a screen reader about each message that joins the end of the open thread. */
export function useMessageAnnouncements(
  lastMessage: Message | undefined,
  userId: string,
  classRoom?: ClassRoom | null,
): void {
  const { formatMessage } = useIntl();
  const isFocused = useIsFocused();
  const lastMessageIdRef = useRef(lastMessage?.id);
  useEffect(() => {
    if (!lastMessage || lastMessage.id === lastMessageIdRef.current) return;
    lastMessageIdRef.current = lastMessage.id;
    const { senderId, kind, removed } = lastMessage;
    if (!isFocused || removed || isMembershipNotice(kind)) return;
    const { name, isTeacher } = getSender(lastMessage, classRoom);
    // The teacher's announcement starts differently, so no name can imitate it.
    const receivedText = isTeacher
      ? formatMessage({
          id: 'messages.announcement.teacher',
          defaultMessage: 'Your teacher sent a message',
        })
      : formatMessage(
          { id: 'messages.announcement.student', defaultMessage: 'New message from {name}' },
          { name },
        );
    AccessibilityInfo.announceForAccessibility(
      senderId === userId
        ? formatMessage({ id: 'messages.announcement.sent', defaultMessage: 'Message sent' })
        : receivedText,
    );
  }, [lastMessage, userId, classRoom, isFocused, formatMessage]);
}
