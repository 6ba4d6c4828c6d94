import { defineMessage } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/common/CountBadge';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { countItemsByType } from '@/database/library/libraryRepository';
import { libraryItems } from '@/database/schema/library';
import { usePermission } from '@/hooks/account/usePermission';
import { useProfile } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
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

const ITEM_COUNT_MESSAGES = [
  [
    'book',
    defineMessage<{ count: number }>({
      id: 'desk.tile.bookCount',
      defaultMessage: '{count, plural, one {# book} other {# books}}',
    }),
  ],
  [
    'notebook',
    defineMessage<{ count: number }>({
      id: 'desk.tile.notebookCount',
      defaultMessage: '{count, plural, one {# notebook} other {# notebooks}}',
    }),
  ],
  [
    'handout',
    defineMessage<{ count: number }>({
      id: 'desk.tile.handoutCount',
      defaultMessage: '{count, plural, one {# handout} other {# handouts}}',
    }),
  ],
  [
    'media',
    defineMessage<{ count: number }>({
      id: 'desk.tile.mediaCount',
      defaultMessage: '{count, plural, one {# clip} other {# clips}}',
    }),
  ],
] as const;

function useLibrarySummary(): string {
  const { formatMessage } = useIntl();
  const { data: counts = {} } = useLocalQuery({
    queryKey: ['libraryCounts'],
    tables: [libraryItems],
    read: countItemsByType,
  });
  const parts = ITEM_COUNT_MESSAGES.flatMap(([type, message]) =>
    counts[type] ? formatMessage(message, { count: counts[type] }) : [],
  );
  return (
    parts.slice(0, 2).join(' · ') ||
    formatMessage({ id: 'desk.tile.libraryHint', defaultMessage: 'Books and notebooks' })
  );
}

function useClassroomSummary(): string {
  const { formatMessage } = useIntl();
  const unreadCount = useUnreadCount();
  const { role } = useProfile();
  const hasClass = !!useClasses().data?.length;
  const hasNoClass = useHasNoClass();
  const { isComplete } = useClassroomCompletion();
  if (unreadCount > 0)
    return formatMessage(
      {
        id: 'desk.tile.unreadCount',
        defaultMessage: '{count, plural, one {# unread message} other {# unread messages}}',
      },
      { count: unreadCount },
    );
  if (hasNoClass)
    return formatMessage(
      {
        id: 'desk.tile.noClass',
        defaultMessage: '{role, select, teacher {Create a class} other {Join your class}}',
      },
      { role },
    );
  return hasClass && isComplete
    ? formatMessage({ id: 'desk.tile.noUnread', defaultMessage: 'No unread messages' })
    : formatMessage({ id: 'desk.tile.classroomHint', defaultMessage: 'Classes and messages' });
}

function useHomeworkSummary(): string {
  const { formatMessage } = useIntl();
  const today = useToday();
  const canCompleteHomework = usePermission('homework.complete');
  const { overdue, error } = useOpenHomework();
  const dueSoon = useDueSoonEntries();
  const { isComplete } = useClassroomCompletion();
  const countDueOn = (dueDate: string) => dueSoon.filter(({ date }) => date === dueDate).length;
  const counts = [
    {
      message: defineMessage<{ count: number }>({
        id: 'desk.tile.dueToday',
        defaultMessage: '{count, number} due today',
      }),
      count: countDueOn(today),
    },
    {
      message: defineMessage<{ count: number }>({
        id: 'desk.tile.dueTomorrow',
        defaultMessage: '{count, number} due tomorrow',
      }),
      count: countDueOn(addDays(today, 1)),
    },
    {
      message: defineMessage<{ count: number }>({
        id: 'desk.tile.overdue',
        defaultMessage: '{count, plural, other {# overdue}}',
      }),
      count: canCompleteHomework ? overdue.length : 0,
    },
    {
      message: defineMessage<{ count: number }>({
        id: 'desk.tile.dueThisWeek',
        defaultMessage: '{count, number} due this week',
      }),
      count: dueSoon.length,
    },
  ];
  const mostUrgent = counts.find(({ count }) => count > 0);
  if (mostUrgent) return formatMessage(mostUrgent.message, { count: mostUrgent.count });
  return isComplete && !error
    ? formatMessage({ id: 'desk.dueSoon.emptyTitle', defaultMessage: 'Nothing due' })
    : formatMessage({ id: 'desk.tile.homeworkHint', defaultMessage: 'Homework by date' });
}

function useIsStacked(): boolean {
  const { isCompact, hasLargeText } = useLayout();
  return isCompact || hasLargeText;
}

export function DeskTiles() {
  const { formatMessage } = useIntl();
  const isStacked = useIsStacked();
  const { role } = useProfile();
  const librarySummary = useLibrarySummary();
  const classroomSummary = useClassroomSummary();
  const homeworkSummary = useHomeworkSummary();
  const unreadCount = useUnreadCount();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <DeskTile
        screen="Library"
        title={formatMessage({ id: 'desk.tile.library', defaultMessage: 'My Library' })}
        subtitle={librarySummary}
        icon="library"
        tone="primary"
      />
      <DeskTile
        screen="Classroom"
        title={formatMessage({ id: 'common.tab.classroom', defaultMessage: 'Classroom' })}
        subtitle={classroomSummary}
        badgeCount={unreadCount}
        icon="people"
        tone="watch"
      />
      <DeskTile
        screen="Agenda"
        title={formatMessage(
          {
            id: 'common.tab.agenda',
            defaultMessage: '{role, select, teacher {Agenda} other {Diary}}',
          },
          { role },
        )}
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
