import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { MonthCalendar } from '@/components/common/MonthCalendar';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SkeletonRows } from '@/components/common/Skeleton';
import { ClassroomSyncGate } from '@/components/sync/SyncGate';
import { usePermission } from '@/hooks/account/usePermission';
import { useIsOnline } from '@/hooks/common/useAccount';
import { useIntl } from '@/hooks/common/useIntl';
import { useLayout } from '@/hooks/common/useLayout';
import { useToday } from '@/hooks/common/useToday';
import { useAgendaEntries, useAgendaFetch } from '@/hooks/homework/useAgenda';
import type { AgendaEntry, DateRange } from '@/services/homework/agendaEntries';
import { spacing } from '@/theme';
import { getCalendarDate } from '@/utils/common/calendarDates';
import { formatDate, formatDay } from '@/utils/common/dateFormats';

import { AgendaRow } from './AgendaRow';
import { AudienceFilter, matchesAudience, type AudienceSelection } from './AudienceFilter';
import { getMarksByDate } from './dayMarks';
import { EmptyDay } from './EmptyDay';
import { OverdueNotice } from './OverdueNotice';
import { UnsentHomeworkRow } from './UnsentHomeworkRow';
import { UpcomingList } from './UpcomingHomework';
import { getEntryId, useUnsentHomework } from './useUnsentHomework';

interface CalendarPaneProps {
  selectedDate: string;
  audience: AudienceSelection;
  selectedMessageId: string | undefined;
  horizontalPadding: number;
  onSelectDate: (date: string) => void;
  onSelectAudience: (audience: AudienceSelection) => void;
  onOpenEntry: (entry: AgendaEntry) => void;
  onSetHomework: () => void;
}

function getMonthRange(date: string): DateRange {
  const day = dayjs(date);
  return {
    startDate: getCalendarDate(day.startOf('month')),
    endDate: getCalendarDate(day.endOf('month')),
  };
}

/** Returns "Tomorrow, 13 January" or "Friday 15 January". */
function formatDayHeading(date: string, today: string): string {
  const isNamedRelatively = Math.abs(dayjs(date).diff(today, 'day')) <= 1;
  const dayName = formatDay(date, today);
  return isNamedRelatively ? `${dayName}, ${formatDate(date, 'longDay')}` : dayName;
}

/** The month view, and the selected day's list below it. */
export function CalendarPane({
  selectedDate,
  audience,
  selectedMessageId,
  horizontalPadding,
  onSelectDate,
  onSelectAudience,
  onOpenEntry,
  onSetHomework,
}: CalendarPaneProps) {
  const { formatMessage } = useIntl();
  const today = useToday();
  const isOnline = useIsOnline();
  const canReview = usePermission('submission.review');
  const { isCompact, isWide } = useLayout();
  const monthRange = getMonthRange(selectedDate);
  const monthFetch = useAgendaFetch(monthRange);
  const storedEntries = useAgendaEntries(monthRange);
  const sentEntries = storedEntries.data ?? [];
  const unsentHomework = useUnsentHomework(sentEntries);
  const entries = [...sentEntries, ...unsentHomework].filter(({ thread }) =>
    matchesAudience(thread, audience),
  );
  const failedQuery = [storedEntries, monthFetch].find((query) => query.isError);
  const hasLoadFailed = storedEntries.isError || (isOnline && monthFetch.isError);

  function showMonth(monthStartDate: string) {
    if (monthStartDate === monthRange.startDate) return;
    onSelectDate(dayjs(monthStartDate).isSame(today, 'month') ? today : monthStartDate);
  }

  const header = (
    <View style={styles.header}>
      <OfflineBanner
        consequence={formatMessage({
          id: 'homework.agenda.offline',
          defaultMessage: 'Showing saved homework.',
        })}
      />
      {hasLoadFailed && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={formatMessage({
            id: 'homework.agenda.monthFailed',
            defaultMessage: 'This month did not load completely.',
          })}
          action={
            <Button
              label={formatMessage({ id: 'common.retry', defaultMessage: 'Retry' })}
              variant="link"
              onPress={() => void failedQuery?.refetch()}
            />
          }
        />
      )}
      {canReview ? (
        <AudienceFilter selection={audience} onChange={onSelectAudience} />
      ) : (
        <OverdueNotice onOpenEntry={onOpenEntry} />
      )}
      <MonthCalendar
        selectedDate={selectedDate}
        marksByDate={getMarksByDate(entries, today)}
        onSelectDate={onSelectDate}
        onMonthChange={showMonth}
      />
      <SectionHeader title={formatDayHeading(selectedDate, today)} />
    </View>
  );
  return (
    <FlashList
      data={entries.filter(({ date }) => date === selectedDate)}
      extraData={selectedMessageId}
      keyExtractor={getEntryId}
      renderItem={({ item }) =>
        'message' in item ? (
          <AgendaRow
            entry={item}
            isSelected={item.message.id === selectedMessageId}
            onPress={() => onOpenEntry(item)}
          />
        ) : (
          <UnsentHomeworkRow homework={item} style={styles.row} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={
        storedEntries.isPending || monthFetch.isLoading ? (
          <SkeletonRows rowCount={2} />
        ) : hasLoadFailed ? null : (
          <ClassroomSyncGate isInline>
            <EmptyDay onSetHomework={selectedDate > today ? onSetHomework : undefined} />
          </ClassroomSyncGate>
        )
      }
      ListFooterComponent={
        isCompact || isWide ? null : (
          <UpcomingList selectedDate={selectedDate} audience={audience} onOpenEntry={onOpenEntry} />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingBottom: spacing.md }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: { marginBottom: spacing.sm },
});
