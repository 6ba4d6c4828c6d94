import { useThreads } from '@/hooks/messages/useClassroom';
import { useOpenThread } from '@/hooks/messages/useOpenThread';

/** Returns a function that opens the thread between a student and the class's teacher. */
export function useOpenPrivateThread(classId: string) {
  const { data: threads } = useThreads();
  const openThread = useOpenThread();
  return (studentId: string) => {
    const thread = threads?.find(
      (item) => item.classId === classId && item.audienceId === studentId,
    );
    if (thread) openThread(thread.id);
  };
}
