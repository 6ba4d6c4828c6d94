import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutlinedCard } from '@/components/common/OutlinedCard';
import { Tag } from '@/components/common/Tag';
import { Text } from '@/components/common/Text';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import { spacing } from '@/theme';
import { formatDueDate } from '@/utils/common/dateFormats';
import type { Homework } from '@/utils/homework/homeworkStatus';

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
  const { formatMessage } = useIntl();
  const today = useToday();
  const Container = variant === 'card' ? OutlinedCard : View;
  return (
    <Container style={styles.content}>
      <View style={[styles.row, styles.header]}>
        <View style={styles.row}>
          <Tag
            tone="primary"
            label={
              homework.isStudyPlan
                ? formatMessage({ id: 'homework.studyPlan', defaultMessage: 'Study plan' })
                : formatMessage({ id: 'homework.card.tag', defaultMessage: 'Homework' })
            }
          />
          {statusTag}
        </View>
        <Text variant="detail" color="mutedText">
          {formatDueDate(homework.dueDate, today)}
        </Text>
      </View>
      <Text role="heading" variant={variant === 'card' ? 'heading' : 'title'}>
        {homework.title}
      </Text>
      {text !== '' && <Text selectable>{text}</Text>}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
  },
  // A due date that does not fit beside the tags starts its own line, aligned with the title.
  header: { justifyContent: 'space-between' },
});
