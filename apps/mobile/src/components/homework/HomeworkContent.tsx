import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme';
import { formatDueDate } from '../../utils/calendarDates';
import {
  formatDoneCount,
  getHomeworkStatus,
  type HomeworkMessage,
} from '../../utils/homeworkStatus';
import { AttachmentList } from '../attachments/AttachmentList';
import { ProgressBar } from '../ProgressBar';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { HomeworkSteps } from './HomeworkSteps';

interface HomeworkContentProps {
  message: HomeworkMessage;
  isArchived: boolean;
  titleVariant: 'heading' | 'title';
}

/** What the teacher set, as shown both in a thread and on the homework's own screen. */
export function HomeworkContent({ message, isArchived, titleVariant }: HomeworkContentProps) {
  const { homework } = message;
  const today = useToday();
  const isTeacher = useProfile().role === 'teacher';
  const status = getHomeworkStatus(homework, { today, isArchived });
  return (
    <View style={styles.content}>
      <View style={styles.tags}>
        <Tag tone="primary" label={homework.isStudyPlan ? 'Study plan' : 'Homework'} />
        {!isTeacher && status === 'overdue' && <Tag tone="error" label="Overdue" />}
        {!isTeacher && status === 'done' && <Tag tone="success" label="Done" />}
        <Text variant="detail" color="mutedText" align="right" style={styles.dueDate}>
          {formatDueDate(homework.dueDate, today)}
        </Text>
      </View>
      <Text role="heading" variant={titleVariant}>
        {homework.title}
      </Text>
      {message.text !== '' && <Text selectable>{message.text}</Text>}
      <HomeworkSteps homework={homework} canTick={!isTeacher && !isArchived} />
      {message.attachments.length > 0 && <AttachmentList attachments={message.attachments} />}
      {isTeacher && !message.removed && (
        <View style={styles.progress}>
          <ProgressBar
            label="Students done"
            fraction={homework.doneBy.length / Math.max(1, homework.assignedTo.length)}
            style={styles.progressBar}
          />
          <Text variant="label" color="primary">
            {formatDoneCount(homework)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  dueDate: { flexGrow: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  progressBar: { flex: 1 },
});
