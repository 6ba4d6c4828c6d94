import type { Thread } from '@/database/messages/threadRepository';
import { useLayout } from '@/hooks/common/useLayout';
import { useThreadPreview } from '@/hooks/messages/useThreadPreview';

import { SenderLine } from './SenderLine';

/** The thread's `lastMessage` as the second line of a `ListRow`. */
export function ThreadPreview({ thread }: { thread: Thread }) {
  const { hasLargeText } = useLayout();
  const { text, isFromTeacher } = useThreadPreview(thread);
  return (
    <SenderLine
      isTeacher={isFromTeacher}
      variant="detail"
      color="mutedText"
      numberOfLines={hasLargeText ? 3 : 1}
    >
      {text}
    </SenderLine>
  );
}
