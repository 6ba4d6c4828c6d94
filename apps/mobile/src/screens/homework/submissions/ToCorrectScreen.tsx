import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { SkeletonRows } from '@/components/common/Skeleton';
import { StackHeader } from '@/components/common/StackHeader';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useSubmissionsToCorrect } from '@/hooks/homework/useSubmissions';
import { useThread } from '@/hooks/messages/useClassroom';
import type { Submission } from '@/services/homework/submissions/submissionQueries';
import { MAX_FORM_WIDTH, spacing } from '@/theme';
import { formatRecentTime } from '@/utils/common/dateFormats';

import { SubmissionRow } from './SubmissionRow';

export function ToCorrectRow({ submission }: { submission: Submission }) {
  useIntl();
  const className = useThread(submission.threadId).data?.className;
  const details = [submission.homeworkTitle, className, formatRecentTime(submission.receivedAt)];
  return <SubmissionRow submission={submission} details={details.filter(Boolean).join(' · ')} />;
}

function ToCorrectList() {
  const { formatMessage } = useIntl();
  const { windowWidth, screenPadding } = useLayout();
  const { data, error, refetch } = useSubmissionsToCorrect();
  const padding = {
    paddingVertical: screenPadding,
    paddingHorizontal: Math.max(screenPadding, (windowWidth - MAX_FORM_WIDTH) / 2),
  };
  if (error)
    return (
      <ErrorState
        title={formatMessage({
          id: 'homework.toCorrect.loadFailed',
          defaultMessage: 'The list did not load',
        })}
        error={error}
        onRetry={refetch}
      />
    );
  const skeleton = (
    <View style={padding}>
      <SkeletonRows />
    </View>
  );
  if (!data) return skeleton;
  if (data.length === 0) {
    return (
      <ClassroomSyncGate skeleton={skeleton}>
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={formatMessage({
            id: 'homework.toCorrect.emptyTitle',
            defaultMessage: 'Nothing to correct',
          })}
          hint={formatMessage({
            id: 'homework.toCorrect.emptyHint',
            defaultMessage: 'Work that students hand in appears here.',
          })}
        />
      </ClassroomSyncGate>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={({ id }) => id}
      contentContainerStyle={padding}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ToCorrectRow submission={item} />
        </View>
      )}
    />
  );
}

export function ToCorrectScreen() {
  const { formatMessage } = useIntl();
  return (
    <Screen>
      <StackHeader
        title={formatMessage({ id: 'homework.toCorrect.title', defaultMessage: 'To correct' })}
        subtitle={formatMessage({
          id: 'homework.toCorrect.subtitle',
          defaultMessage: 'Longest waiting first',
        })}
      />
      <ToCorrectList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
