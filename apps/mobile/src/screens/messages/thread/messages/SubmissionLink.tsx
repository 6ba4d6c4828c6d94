import { Button } from '@/components/common/Button';
import type { Message } from '@/database/messages/messageRepository';
import { useProfile } from '@/hooks/common/useAccount';
import { useRootNavigation } from '@/navigation/routes';

/** Leads from a received hand-in to its Return button, and from a return to "Hand in again". */
export function SubmissionLink({ submission }: { submission: NonNullable<Message['submission']> }) {
  const navigation = useRootNavigation();
  const { id: submissionId, homeworkId } = submission;
  return useProfile().role === 'teacher' ? (
    <Button
      label="Open work"
      variant="link"
      onPress={() => navigation.navigate('Submission', { homeworkId, submissionId })}
    />
  ) : (
    <Button
      label="Open homework"
      variant="link"
      onPress={() => navigation.navigate('MessageDetail', { messageId: homeworkId })}
    />
  );
}
