import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { useAgendaEntry } from '@/hooks/homework/useAgenda';
import { useSubmissions } from '@/hooks/homework/useSubmissions';
import { getIntl } from '@/i18n/intl';
import { useRootNavigation } from '@/navigation/routes';
import { SubmissionSheet } from '@/screens/homework/submissions/SubmissionSheet';
import { formatInstant } from '@/screens/homework/submissions/submissionText';
import { formatDueDate } from '@/utils/common/dateFormats';
import { formatErrorRecord } from '@/utils/common/userError';
import { isHomeworkMessage } from '@/utils/homework/homeworkStatus';

import { HomeworkBarLayout, HomeworkBarPlaceholder } from './HomeworkBarLayout';

type SubmissionState = NonNullable<ReturnType<typeof useSubmissions>['data']>;

function describeState({ queuedEntries, submissions }: SubmissionState): string | null {
  const queuedEntry = queuedEntries.at(-1);
  if (queuedEntry)
    return queuedEntry.failure
      ? getIntl().formatMessage(
          { id: 'homework.unsent.rejected', defaultMessage: 'Not sent. {reason}' },
          { reason: formatErrorRecord(queuedEntry.failure) },
        )
      : getIntl().formatMessage({ id: 'homework.bar.unsent', defaultMessage: 'Not sent yet' });
  const submission = submissions.at(-1);
  if (!submission) return null;
  if (!submission.returnMessage)
    return getIntl().formatMessage(
      { id: 'homework.bar.submitted', defaultMessage: 'Handed in {time}' },
      { time: formatInstant(submission.submittedAt) },
    );
  return submission.returnMessage.text
    ? getIntl().formatMessage(
        { id: 'homework.bar.returnedWithComment', defaultMessage: 'Returned: {comment}' },
        { comment: submission.returnMessage.text },
      )
    : getIntl().formatMessage({ id: 'homework.status.returned', defaultMessage: 'Returned' });
}

interface SubmissionBarProps {
  homeworkId: string;
  attachmentId: string;
  isSheetOpen: boolean;
  onOpenSheet: () => void;
  onCloseSheet: () => void;
}

export function SubmissionBar(props: SubmissionBarProps) {
  const { formatMessage } = useIntl();
  const { homeworkId, attachmentId, isSheetOpen, onOpenSheet, onCloseSheet } = props;
  const navigation = useRootNavigation();
  const today = useToday();
  const entry = useAgendaEntry(homeworkId).data;
  const state = useSubmissions(homeworkId).data;
  if (entry === undefined || !state) return <HomeworkBarPlaceholder />;
  if (!entry || entry.thread.archived || !isHomeworkMessage(entry.message)) return null;

  const { homework } = entry.message;
  const status = describeState(state);
  return (
    <HomeworkBarLayout
      title={homework.title}
      status={status ?? formatDueDate(homework.dueDate, today)}
      leading={<IconTile icon="clipboard" tone="primary" />}
      onOpenDetails={() => navigation.popTo('MessageDetail', { messageId: homeworkId })}
    >
      <Button
        label={
          status
            ? formatMessage({ id: 'homework.submit.again', defaultMessage: 'Hand in again' })
            : formatMessage({ id: 'homework.submit.action', defaultMessage: 'Hand in' })
        }
        variant={status ? 'tinted' : 'primary'}
        onPress={onOpenSheet}
      />
      {isSheetOpen && (
        <SubmissionSheet
          message={entry.message}
          openAttachmentId={attachmentId}
          onClose={onCloseSheet}
        />
      )}
    </HomeworkBarLayout>
  );
}
