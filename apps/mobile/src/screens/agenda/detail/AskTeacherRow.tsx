import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useThreads } from '@/hooks/useClassroom';
import { useOpenThread } from '@/hooks/useOpenThread';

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
