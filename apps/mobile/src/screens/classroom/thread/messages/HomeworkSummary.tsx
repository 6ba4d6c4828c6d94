import type { Schemas } from '@deskleaf/api-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { createStyles, radii, spacing } from '../../../../theme';
import { formatDay } from '../../../../utils/calendarDates';

interface HomeworkSummaryProps {
  homework: Pick<Schemas['Homework'], 'title' | 'dueDate' | 'isStudyPlan' | 'steps'>;
  text: string;
  /** The attachments. */
  children?: ReactNode;
}

/** Homework that nobody can work on, because it is not sent yet or has been withdrawn. */
export function HomeworkSummary({ homework, text, children }: HomeworkSummaryProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Tag label={homework.isStudyPlan ? 'Study plan' : 'Homework'} tone="primary" />
        <Text variant="detail" color="mutedText">
          Due: {formatDay(homework.dueDate)}
        </Text>
      </View>
      <Text variant="heading">{homework.title}</Text>
      {text !== '' && <Text selectable>{text}</Text>}
      {homework.steps.map((step, index) => (
        <Text key={index}>
          {index + 1}. {step}
        </Text>
      ))}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.sm,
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
