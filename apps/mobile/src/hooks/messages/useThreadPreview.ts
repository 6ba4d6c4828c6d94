import type { Thread } from '@/database/messages/threadRepository';
import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { getSender } from '@/utils/classes/personNames';
import { getThreadPreview } from '@/utils/messages/threadText';

import { useClass } from './useClassroom';

/** Returns one line about the thread's `lastMessage`, and whether it needs the teacher's badge. */
export function useThreadPreview(thread: Thread): { text: string; isFromTeacher: boolean } {
  const { formatMessage } = useIntl();
  const userId = useProfile().id;
  const classRoom = useClass(thread.classId);
  const { lastMessage } = thread;
  if (!lastMessage)
    return {
      text: formatMessage({ id: 'messages.thread.empty', defaultMessage: 'No messages yet' }),
      isFromTeacher: false,
    };
  const { name, isTeacher } = getSender({ ...thread, ...lastMessage }, classRoom);
  return {
    text: getThreadPreview({ ...lastMessage, senderName: name }, thread.audienceType, userId),
    isFromTeacher: isTeacher && lastMessage.senderId !== userId,
  };
}
