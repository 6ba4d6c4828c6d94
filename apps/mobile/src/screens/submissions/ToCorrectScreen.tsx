import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useThread } from '../../hooks/useClassroom';
import { useLayout } from '../../hooks/useLayout';
import { useSubmissionsToCorrect } from '../../hooks/useSubmissions';
import type { Submission } from '../../services/submissions/submissionQueries';
import { spacing } from '../../theme';
import { formatRecentTime } from '../../utils/threadText';
import { SubmissionRow } from './SubmissionRow';

export function ToCorrectRow({ submission }: { submission: Submission }) {
  const className = useThread(submission.threadId).data?.className;
  const details = [submission.homeworkTitle, className, formatRecentTime(submission.receivedAt)];
  return <SubmissionRow submission={submission} details={details.filter(Boolean).join(' · ')} />;
}

export function ToCorrectScreen() {
  const { screenPadding } = useLayout();
  const { data, error, refetch } = useSubmissionsToCorrect();
  return (
    <Screen>
      <StackHeader title="To correct" subtitle="Longest waiting first" />
      {error && <ErrorState title="The list did not load" error={error} onRetry={refetch} />}
      {data && (
        <FlashList
          data={data}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ padding: screenPadding }}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <ToCorrectRow submission={item} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="checkmark-done"
              title="Everything is returned"
              hint="Work that students hand in appears here."
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
});
