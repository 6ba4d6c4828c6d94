import { Button } from '@/components/common/Button';
import type { Message } from '@/database/messages/messageRepository';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useRootNavigation } from '@/navigation/routes';

/** Leads from a received submission to its Return button, and from a return to "Hand in again". */
export function SubmissionLink({ submission }: { submission: NonNullable<Message['submission']> }) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { id: submissionId, homeworkId } = submission;
  return usePermission('submission.review') ? (
    <Button
      label={formatMessage({ id: 'messages.message.openSubmission', defaultMessage: 'Open work' })}
      variant="link"
      onPress={() => navigation.navigate('Submission', { homeworkId, submissionId })}
    />
  ) : (
    <Button
      label={formatMessage({
        id: 'messages.message.openHomework',
        defaultMessage: 'Open homework',
      })}
      variant="link"
      onPress={() => navigation.navigate('MessageDetail', { messageId: homeworkId })}
    />
  );
}
