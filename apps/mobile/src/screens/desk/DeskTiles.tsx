import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/common/CountBadge';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { countItemsByType } from '@/database/library/libraryRepository';
import { libraryItems } from '@/database/schema/library';
import { useProfile } from '@/hooks/common/useAccount';
import { useLayout } from '@/hooks/common/useLayout';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useToday } from '@/hooks/common/useToday';
import { useOpenHomework } from '@/hooks/homework/useAgenda';
import { useClasses, useHasNoClass, useUnreadCount } from '@/hooks/messages/useClassroom';
import { useClassroomCompletion } from '@/hooks/sync/useSyncCompletion';
import { useRootNavigation } from '@/navigation/routes';
import { useDueSoonEntries } from '@/screens/homework/agenda/useUnsentHomework';
import { spacing, type Tone } from '@/theme';
import { addDays } from '@/utils/common/calendarDates';
import { formatCount } from '@/utils/common/format';

const ITEM_NOUNS = [
  ['book', 'book'],
  ['notebook', 'notebook'],
  ['handout', 'handout'],
  ['media', 'clip'],
] as const;

function useLibrarySummary(): string {
  const { data: counts = {} } = useLocalQuery({
    queryKey: ['libraryCounts'],
    tables: [libraryItems],
    read: countItemsByType,
  });
  const parts = ITEM_NOUNS.flatMap(([type, noun]) =>
    counts[type] ? formatCount(counts[type], noun) : [],
  );
  return parts.slice(0, 2).join(' · ') || 'Books and notebooks';
}

function useClassroomSummary(isTeacher: boolean): string {
  const unreadCount = useUnreadCount();
  const hasClass = !!useClasses().data?.length;
  const hasNoClass = useHasNoClass();
  const { isComplete } = useClassroomCompletion();
  if (unreadCount > 0) return formatCount(unreadCount, 'unread message');
  if (hasNoClass) return isTeacher ? 'Create a class' : 'Join your class';
  return hasClass && isComplete ? 'No unread messages' : 'Classes and messages';
}

function useHomeworkSummary(isTeacher: boolean): string {
  const today = useToday();
  const { overdue, error } = useOpenHomework();
  const dueSoon = useDueSoonEntries();
  const { isComplete } = useClassroomCompletion();
  const countDueOn = (dueDate: string) => dueSoon.filter(({ date }) => date === dueDate).length;
  const counts = [
    { label: 'due today', count: countDueOn(today) },
    { label: 'due tomorrow', count: countDueOn(addDays(today, 1)) },
    { label: 'overdue', count: isTeacher ? 0 : overdue.length },
    { label: 'due this week', count: dueSoon.length },
  ];
  const mostUrgent = counts.find(({ count }) => count > 0);
  if (mostUrgent) return `${mostUrgent.count} ${mostUrgent.label}`;
  return isComplete && !error ? 'Nothing due' : 'Homework by date';
}

function useIsStacked(): boolean {
  const { isCompact, hasLargeText } = useLayout();
  return isCompact || hasLargeText;
}

export function DeskTiles() {
  const isStacked = useIsStacked();
  const isTeacher = useProfile().role === 'teacher';
  const librarySummary = useLibrarySummary();
  const classroomSummary = useClassroomSummary(isTeacher);
  const homeworkSummary = useHomeworkSummary(isTeacher);
  const unreadCount = useUnreadCount();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <DeskTile
        screen="Library"
        title="My Library"
        subtitle={librarySummary}
        icon="library"
        tone="primary"
      />
      <DeskTile
        screen="Classroom"
        title="Classroom"
        subtitle={classroomSummary}
        badgeCount={unreadCount}
        icon="people"
        tone="watch"
      />
      <DeskTile
        screen="Agenda"
        title={isTeacher ? 'Agenda' : 'Diary'}
        subtitle={homeworkSummary}
        icon="calendar"
        tone="success"
      />
    </View>
  );
}

interface DeskTileProps {
  screen: 'Library' | 'Classroom' | 'Agenda';
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  badgeCount?: number;
}

function DeskTile({ screen, title, subtitle, icon, tone, badgeCount = 0 }: DeskTileProps) {
  const navigation = useRootNavigation();
  const { isWide } = useLayout();
  const isStacked = useIsStacked();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        (isStacked || isWide) && (
          <>
            <CountBadge count={badgeCount} />
            <Icon name="chevron-forward" size={18} color="mutedText" />
          </>
        )
      }
      style={!isStacked && styles.tileInRow}
      onPress={() => navigation.navigate('Tabs', { screen })}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  tileInRow: { flex: 1, paddingVertical: spacing.xs },
});
