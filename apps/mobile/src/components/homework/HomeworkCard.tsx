import { useProfile } from '@/hooks/useAccount';
import { usePendingProgress } from '@/hooks/useAgenda';
import { useThread } from '@/hooks/useClassroom';
import { useRootNavigation } from '@/navigation/routes';
import { applyPendingProgress } from '@/services/homework/homeworkProgress';
import type { HomeworkMessage } from '@/utils/homeworkStatus';
import { Button } from '@/components/Button';
import { HomeworkContent } from './HomeworkContent';

/** Homework in a thread. */
export function HomeworkCard({ message }: { message: HomeworkMessage }) {
  const navigation = useRootNavigation();
  const isTeacher = useProfile().role === 'teacher';
  const homework = applyPendingProgress(message.homework, usePendingProgress());
  const isArchived = useThread(message.threadId).data?.archived ?? false;
  return (
    <HomeworkContent message={{ ...message, homework }} isArchived={isArchived} variant="card">
      {!message.removed && (
        <Button
          label={isTeacher ? 'See who has done it' : 'Open homework'}
          variant="tinted"
          onPress={() => navigation.navigate('MessageDetail', { messageId: message.id })}
        />
      )}
    </HomeworkContent>
  );
}
