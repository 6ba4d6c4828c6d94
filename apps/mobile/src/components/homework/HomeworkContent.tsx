import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { AttachmentList } from '@/components/messages/attachments/AttachmentList';
import { usePermission } from '@/hooks/account/usePermission';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { spacing } from '@/theme';
import {
  getEffectiveStepIds,
  formatDoneCount,
  getHomeworkStatus,
  type HomeworkMessage,
} from '@/utils/homework/homeworkStatus';

import { HomeworkLayout, type HomeworkLayoutProps } from './HomeworkLayout';
import { HomeworkStatusTag } from './HomeworkStatusTag';
import { HomeworkSteps } from './HomeworkSteps';

interface HomeworkContentProps {
  message: HomeworkMessage;
  isArchived: boolean;
  variant: HomeworkLayoutProps['variant'];
  children?: ReactNode;
}

/** What the teacher set, as shown both in a thread and on the homework's own screen. */
export function HomeworkContent({ message, isArchived, variant, children }: HomeworkContentProps) {
  const { formatMessage } = useIntl();
  const { homework } = message;
  const today = useToday();
  const canComplete = usePermission('homework.complete');
  const canReview = usePermission('submission.review');
  const status = getHomeworkStatus(homework, { today, isArchived });
  const statusTag = canComplete && <HomeworkStatusTag homeworkId={message.id} status={status} />;
  return (
    <HomeworkLayout homework={homework} text={message.text} variant={variant} statusTag={statusTag}>
      <HomeworkSteps
        homework={
          canComplete ? { ...homework, completedStepIds: getEffectiveStepIds(homework) } : homework
        }
        canToggle={canComplete && !isArchived}
      />
      {message.attachments.length > 0 && <AttachmentList attachments={message.attachments} />}
      {canReview && !message.removed && (
        <View style={styles.progress}>
          <ProgressBar
            label={formatMessage({ id: 'homework.card.progress', defaultMessage: 'Students done' })}
            fraction={homework.doneBy.length / Math.max(1, homework.assignedTo.length)}
            style={styles.progressBar}
          />
          <Text variant="label" color="primary">
            {formatDoneCount(homework)}
          </Text>
        </View>
      )}
      {children}
    </HomeworkLayout>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  progressBar: { flex: 1 },
});
