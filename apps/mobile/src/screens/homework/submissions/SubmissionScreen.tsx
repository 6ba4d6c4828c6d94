import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { Screen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { HomeworkCard } from '@/components/homework/HomeworkCard';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import type { QueueEntry } from '@/database/sync/sendQueueRepository';
import { useIntl } from '@/hooks/common/useIntl';
import { useAgendaEntry } from '@/hooks/homework/useAgenda';
import { useSubmissions } from '@/hooks/homework/useSubmissions';
import { useThread } from '@/hooks/messages/useClassroom';
import type { RootScreenProps } from '@/navigation/routes';
import { isReturned, type Submission } from '@/services/homework/submissions/submissionQueries';
import { spacing } from '@/theme';
import { isHomeworkMessage } from '@/utils/homework/homeworkStatus';

import { ReturnCard } from './ReturnCard';
import { ReturnSheet } from './ReturnSheet';
import { formatSubmissionTimes } from './submissionText';
import { UnsentBanner } from './UnsentBanner';

function SubmissionCard({ submission }: { submission: Submission }) {
  const { formatMessage } = useIntl();
  return (
    <OutlinedCard>
      <View style={styles.student}>
        <Avatar name={submission.studentName} size={40} />
        <Text role="heading" variant="heading" style={styles.title}>
          {formatMessage({ id: 'homework.submission.cardTitle', defaultMessage: 'Their work' })}
        </Text>
        {submission.isLate && (
          <Tag
            tone="warning"
            label={formatMessage({ id: 'homework.status.late', defaultMessage: 'Late' })}
          />
        )}
      </View>
      <AttachmentList attachments={submission.attachments} />
      <Text variant="detail" color="mutedText">
        {formatSubmissionTimes(submission)}
      </Text>
    </OutlinedCard>
  );
}

/** The homework that the submission answers. */
function HomeworkSection({ homeworkId }: { homeworkId: string }) {
  const { formatMessage } = useIntl();
  const message = useAgendaEntry(homeworkId).data?.message;
  if (!message || !isHomeworkMessage(message)) return null;
  return (
    <View>
      <SectionHeader
        title={formatMessage({
          id: 'homework.submission.homeworkTitle',
          defaultMessage: 'What you set',
        })}
      />
      <HomeworkCard message={message} />
    </View>
  );
}

function SubmissionBody({
  submission,
  queuedReturn,
}: {
  submission: Submission;
  queuedReturn?: QueueEntry;
}) {
  const { formatMessage } = useIntl();
  const [isReturning, setIsReturning] = useState(false);
  const canReturn = useThread(submission.threadId).data?.canSend;
  return (
    <FormScrollView>
      {!submission.isLatest && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={formatMessage({
            id: 'homework.submission.superseded',
            defaultMessage: 'A newer version has been handed in.',
          })}
        />
      )}
      <SubmissionCard submission={submission} />
      {submission.returnMessage && <ReturnCard message={submission.returnMessage} />}
      {queuedReturn && <UnsentBanner entry={queuedReturn} />}
      {canReturn && (
        <Button
          label={
            isReturned(submission)
              ? formatMessage({ id: 'homework.return.again', defaultMessage: 'Give more feedback' })
              : formatMessage({ id: 'homework.return.open', defaultMessage: 'Give feedback' })
          }
          icon="chatbox-ellipses"
          variant={isReturned(submission) ? 'tinted' : 'primary'}
          onPress={() => setIsReturning(true)}
        />
      )}
      <HomeworkSection homeworkId={submission.homeworkId} />
      {isReturning && <ReturnSheet submission={submission} onClose={() => setIsReturning(false)} />}
    </FormScrollView>
  );
}

/** One student's submission, for the teacher. */
export function SubmissionScreen({ route: { params } }: RootScreenProps<'Submission'>) {
  const { formatMessage } = useIntl();
  const { data, error, refetch } = useSubmissions(params.homeworkId);
  const submission = data?.submissions.find(({ id }) => id === params.submissionId);
  const queuedReturn = data?.queuedEntries.find(
    ({ payload }) => payload.submission?.id === params.submissionId,
  );
  return (
    <Screen>
      <StackHeader
        title={
          submission?.studentName ??
          formatMessage({ id: 'homework.submission.title', defaultMessage: 'Work' })
        }
        subtitle={submission?.homeworkTitle}
      />
      {submission && <SubmissionBody submission={submission} queuedReturn={queuedReturn} />}
      {error && (
        <ErrorState
          title={formatMessage({
            id: 'homework.detail.openFailed',
            defaultMessage: 'This did not open',
          })}
          error={error}
          onRetry={refetch}
        />
      )}
      {!data && !error && (
        <FormScrollView>
          <SkeletonRows rowCount={2} />
        </FormScrollView>
      )}
      {data && !submission && (
        <ClassroomSyncGate>
          <EmptyState
            icon="document-outline"
            title={formatMessage({
              id: 'homework.detail.missingTitle',
              defaultMessage: 'No longer here',
            })}
            hint={formatMessage({
              id: 'homework.submission.missingHint',
              defaultMessage: 'This work was removed.',
            })}
          />
        </ClassroomSyncGate>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  student: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
