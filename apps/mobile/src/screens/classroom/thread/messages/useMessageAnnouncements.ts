import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '../../../../database/messageRepository';

/** Tells a screen reader about each message that joins the end of the open thread. */
export function useMessageAnnouncements(lastMessage: Message | undefined, userId: string): void {
  const isFocused = useIsFocused();
  const lastMessageIdRef = useRef(lastMessage?.id);
  useEffect(() => {
    if (!lastMessage || lastMessage.id === lastMessageIdRef.current) return;
    lastMessageIdRef.current = lastMessage.id;
    const { senderId, senderName, kind, removed } = lastMessage;
    if (!isFocused || removed || kind === 'studentLeft') return;
    AccessibilityInfo.announceForAccessibility(
      senderId === userId ? 'Message sent' : `New message from ${senderName}`,
    );
  }, [lastMessage, userId, isFocused]);
}
