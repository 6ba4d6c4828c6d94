import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useIntl } from '@/hooks/common/useIntl';
import { useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';

/** Leads a student to their private thread, so that a question need not go to the class. */
export function AskTeacherRow({ classId }: { classId: string }) {
  const { formatMessage } = useIntl();
  const openThread = useOpenThread();
  const thread = useThreads().data?.find(
    (candidate) => candidate.classId === classId && candidate.audienceType === 'student',
  );
  if (!thread?.canSend) return null;
  return (
    <ListRow
      title={formatMessage({ id: 'homework.askTeacher.title', defaultMessage: 'Ask your teacher' })}
      subtitle={formatMessage({
        id: 'homework.askTeacher.hint',
        defaultMessage: 'In a private message',
      })}
      leading={<Avatar name={thread.title} />}
      trailing={<Icon name="chevron-forward" size={18} color="mutedText" />}
      onPress={() => openThread(thread.id)}
    />
  );
}
