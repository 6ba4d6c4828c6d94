import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { getReaderParams } from '@/components/messages/attachments/useOpenAttachment';
import { useIntl } from '@/hooks/common/useIntl';
import { useSubmissions } from '@/hooks/homework/useSubmissions';
import { useThread } from '@/hooks/messages/useClassroom';
import { useRootNavigation } from '@/navigation/routes';
import { ReturnSheet } from '@/screens/homework/submissions/ReturnSheet';
import { formatSubmissionTimes } from '@/screens/homework/submissions/submissionText';
import { useCurrentPane, useWorkspace } from '@/screens/reader/workspace/workspaceContext';
import { isPagedAttachment, isReturned } from '@/services/homework/submissions/submissionQueries';

import { getCorrectionSteps, type CorrectionStep } from './correctionSteps';
import { HomeworkBarLayout, HomeworkBarPlaceholder } from './HomeworkBarLayout';

export function CorrectionBar({
  homeworkId,
  attachmentId,
}: {
  homeworkId: string;
  attachmentId: string;
}) {
  const { formatMessage } = useIntl();
  const navigation = useRootNavigation();
  const { openItem } = useWorkspace();
  const { paneId } = useCurrentPane();
  const [isReturning, setIsReturning] = useState(false);
  const submissions = useSubmissions(homeworkId).data?.submissions;
  const { current, previous, next, nextToCorrect, position } = getCorrectionSteps(
    submissions ?? [],
    attachmentId,
  );
  const canReturn = useThread(current?.submission.threadId ?? '').data?.canSend;
  if (!submissions) return <HomeworkBarPlaceholder />;
  if (!current) return null;

  function openStep(step: CorrectionStep | undefined) {
    if (step) openItem(getReaderParams(step.attachment), paneId);
  }

  const { submission } = current;
  const status = [
    submission.isLate && formatMessage({ id: 'homework.status.late', defaultMessage: 'Late' }),
    !submission.isLatest &&
      formatMessage({ id: 'homework.correction.superseded', defaultMessage: 'Earlier version' }),
    submission.isReturnQueued
      ? formatMessage({
          id: 'homework.correction.returnQueued',
          defaultMessage: 'Return not sent yet',
        })
      : submission.returnMessage &&
        formatMessage({ id: 'homework.status.returned', defaultMessage: 'Returned' }),
    !submission.attachments.every(isPagedAttachment) &&
      formatMessage({
        id: 'homework.correction.recordingHint',
        defaultMessage: 'Tap for the recording',
      }),
    formatSubmissionTimes(submission),
  ];
  return (
    <HomeworkBarLayout
      title={`${submission.studentName} · ${position}`}
      status={status.filter(Boolean).join(' · ')}
      leading={
        <IconButton
          icon="arrow-back"
          label={formatMessage({
            id: 'homework.correction.previous',
            defaultMessage: 'Previous work',
          })}
          disabled={!previous}
          onPress={() => openStep(previous)}
        />
      }
      onOpenDetails={() =>
        navigation.popTo('Submission', { homeworkId, submissionId: submission.id })
      }
    >
      <IconButton
        icon="arrow-forward"
        label={formatMessage({ id: 'homework.correction.next', defaultMessage: 'Next work' })}
        disabled={!next}
        onPress={() => openStep(next)}
      />
      {canReturn && (
        <Button
          label={formatMessage({ id: 'homework.correction.return', defaultMessage: 'Return' })}
          variant={isReturned(submission) ? 'tinted' : 'primary'}
          onPress={() => setIsReturning(true)}
        />
      )}
      {isReturning && (
        <ReturnSheet
          submission={submission}
          onReturned={() => openStep(nextToCorrect)}
          onClose={() => setIsReturning(false)}
        />
      )}
    </HomeworkBarLayout>
  );
}
