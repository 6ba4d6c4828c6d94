import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';

/** Leads a student to their private thread, so that a question need not go to the class. */
export function AskTeacherRow({ classId }: { classId: string }) {
  const openThread = useOpenThread();
  const thread = useThreads().data?.find(
    (candidate) => candidate.classId === classId && candidate.audienceType === 'student',
  );
  if (!thread?.canSend) return null;
  return (
    <ListRow
      title="Ask your teacher"
      subtitle="In a private message"
      leading={<Avatar name={thread.title} />}
      trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
      onPress={() => openThread(thread.id)}
    />
  );
}
