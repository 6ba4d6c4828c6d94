import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/common/useAccount';
import { useIsForeground } from '@/hooks/common/useIsForeground';
import type { ThreadContent } from '@/screens/messages/thread/useThreadContent';

/** Marks the thread read while its newest message is on the screen of an app that is in use. */
export function useMarkRead({ thread, syncCursor }: ThreadContent, isAtEnd: boolean): void {
  const { classroomSync, signal } = useAccount();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isVisible = isFocused && isForeground && isAtEnd;
  useEffect(() => {
    if (!isVisible) return;
    classroomSync.markThreadRead(thread.id).catch((error: unknown) => {
      if (!signal.aborted) console.error(`Marking thread ${thread.id} read failed`, error);
    });
  }, [classroomSync, signal, isVisible, thread.id, thread.unreadCount, syncCursor]);
}
