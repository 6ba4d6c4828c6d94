import type { Schemas } from '@deskleaf/api-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HomeworkSteps } from '../../../../components/homework/HomeworkSteps';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { createStyles, radii, spacing } from '../../../../theme';
import { formatDueDate } from '../../../../utils/calendarDates';

interface HomeworkSummaryProps {
  homework: Pick<Schemas['Homework'], 'title' | 'dueDate' | 'isStudyPlan' | 'steps' | 'stepIds'>;
  messageId: string;
  text: string;
  /** The attachments. */
  children?: ReactNode;
}

/** Homework that nobody can work on, because it is not sent yet or has been withdrawn. */
export function HomeworkSummary({ homework, messageId, text, children }: HomeworkSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Tag label={homework.isStudyPlan ? 'Study plan' : 'Homework'} tone="primary" />
        <Text variant="detail" color="mutedText">
          {formatDueDate(homework.dueDate)}
        </Text>
      </View>
      <Text variant="heading">{homework.title}</Text>
      {text !== '' && <Text selectable>{text}</Text>}
      <HomeworkSteps homework={{ ...homework, messageId, completedStepIds: [] }} canTick={false} />
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
