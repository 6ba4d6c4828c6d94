import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { ErrorBanner } from '@/components/common/ErrorBanner';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { showSendingToast } from '@/components/messages/showSendingToast';
import { useAccount } from '@/hooks/common/useAccount';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';
import { useGuardedMutation } from '@/hooks/common/useGuardedMutation';
import { useIntl } from '@/hooks/common/useIntl';
import {
  isPagedAttachment,
  type Submission,
} from '@/services/homework/submissions/submissionQueries';
import { returnSubmission } from '@/services/homework/submissions/submissionSends';
import { getLengthError } from '@/services/messages/validateDraft';
import { createId } from '@/utils/common/createId';

interface ReturnSheetProps {
  submission: Submission;
  onReturned?: () => void;
  onClose: () => void;
}

export function ReturnSheet({ submission, onReturned, onClose }: ReturnSheetProps) {
  const { formatMessage } = useIntl();
  const account = useAccount();
  const [returnId] = useState(createId);
  const [comment, setComment] = useState('');
  const error = getLengthError(comment);
  const send = useGuardedMutation({
    mutationFn: () => returnSubmission(account, submission, { id: returnId, text: comment }),
    onSuccess: () => {
      onClose();
      showSendingToast(account, submission.studentName);
      onReturned?.();
    },
  });
  const closeWithGuard = useDiscardGuard(comment.trim() !== '', onClose);
  const footer = (
    <>
      <ErrorBanner error={send.error} />
      <Button
        label={formatMessage({ id: 'homework.return.send', defaultMessage: 'Return work' })}
        icon="paper-plane"
        disabled={!!error}
        isLoading={send.isPending}
        onPress={() => send.mutate()}
      />
    </>
  );
  return (
    <Sheet
      title={formatMessage(
        { id: 'homework.return.title', defaultMessage: 'Feedback for {studentName}' },
        { studentName: submission.studentName },
      )}
      subtitle={
        submission.attachments.some(isPagedAttachment)
          ? formatMessage({
              id: 'homework.return.annotationsHint',
              defaultMessage: 'What you wrote on the work goes with your comment.',
            })
          : formatMessage({
              id: 'homework.return.privacyHint',
              defaultMessage: 'Only this student sees your comment.',
            })
      }
      footer={footer}
      onClose={closeWithGuard}
    >
      <TextField
        multiline
        label={formatMessage({ id: 'homework.return.comment', defaultMessage: 'Comment' })}
        placeholder={formatMessage({ id: 'homework.fields.optional', defaultMessage: 'Optional' })}
        value={comment}
        error={error}
        style={styles.comment}
        onChangeText={setComment}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 96 },
});
