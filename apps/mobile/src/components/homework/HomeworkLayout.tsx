import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { createStyles, radii, spacing } from '../../theme';
import { formatDueDate } from '../../utils/calendarDates';
import type { Homework } from '../../utils/homeworkStatus';
import { Tag } from '../Tag';
import { Text } from '../Text';

export interface HomeworkLayoutProps {
  homework: Pick<Homework, 'title' | 'dueDate' | 'isStudyPlan'>;
  text: string;
  /** A card sits in a thread; a page fills the homework's own screen. */
  variant: 'card' | 'page';
  statusTag?: ReactNode;
  children?: ReactNode;
}

export function HomeworkLayout({
  homework,
  text,
  variant,
  statusTag,
  children,
}: HomeworkLayoutProps) {
  const styles = useStyles();
  const today = useToday();
  return (
    <View style={[styles.content, variant === 'card' && styles.card]}>
      <View style={styles.tags}>
        <Tag tone="primary" label={homework.isStudyPlan ? 'Study plan' : 'Homework'} />
        {statusTag}
        <Text variant="detail" color="mutedText" align="right" style={styles.dueDate}>
          {formatDueDate(homework.dueDate, today)}
        </Text>
      </View>
      <Text role="heading" variant={variant === 'card' ? 'heading' : 'title'}>
        {homework.title}
      </Text>
      {text !== '' && <Text selectable>{text}</Text>}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  content: { gap: spacing.gap },
  card: {
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  dueDate: { flexGrow: 1 },
}));
