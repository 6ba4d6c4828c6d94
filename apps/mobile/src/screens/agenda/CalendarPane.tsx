import { FlashList } from '@shopify/flash-list';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MonthCalendar } from '../../components/MonthCalendar';
import { SectionHeader } from '../../components/SectionHeader';
import { SkeletonRows } from '../../components/Skeleton';
import { useIsOnline, useProfile } from '../../hooks/useAccount';
import { useAgendaEntries, useAgendaFetch } from '../../hooks/useAgenda';
import { useToday } from '../../hooks/useToday';
import type { AgendaEntry, DateRange } from '../../services/homework/agendaEntries';
import { spacing } from '../../theme';
import { formatDay, getCalendarDate } from '../../utils/calendarDates';
import { AgendaRow } from './AgendaRow';
import { AudienceFilter, matchesAudience, type AudienceSelection } from './AudienceFilter';
import { getMarksByDate } from './dayMarks';
import { EmptyDay } from './EmptyDay';
import { OverdueNotice } from './OverdueNotice';

interface CalendarPaneProps {
  selectedDate: string;
  selectedMessageId: string | undefined;
  horizontalPadding: number;
  onSelectDate: (date: string) => void;
  onOpenEntry: (entry: AgendaEntry) => void;
}

function getMonthRange(date: string): DateRange {
  const day = dayjs(date);
  return {
    startDate: getCalendarDate(day.startOf('month')),
    endDate: getCalendarDate(day.endOf('month')),
  };
}

/** The month view, and the selected day's list below it. */
export function CalendarPane({
  selectedDate,
  selectedMessageId,
  horizontalPadding,
  onSelectDate,
  onOpenEntry,
}: CalendarPaneProps) {
  const today = useToday();
  const isOnline = useIsOnline();
  const isTeacher = useProfile().role === 'teacher';
  const [audience, setAudience] = useState<AudienceSelection>({});
  const monthRange = getMonthRange(selectedDate);
  const monthFetch = useAgendaFetch(monthRange);
  const storedEntries = useAgendaEntries(monthRange);
  const monthEntries = (storedEntries.data ?? []).filter(({ message }) =>
    matchesAudience(message, audience),
  );
  const failedQuery = [storedEntries, monthFetch].find((query) => query.isError);

  function showMonth(monthStartDate: string) {
    if (monthStartDate === monthRange.startDate) return;
    onSelectDate(dayjs(monthStartDate).isSame(today, 'month') ? today : monthStartDate);
  }

  const header = (
    <View style={styles.header}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You are offline. This is what was last received."
        />
      )}
      {isOnline && failedQuery && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message="This month did not load completely."
          action={
            <Button label="Retry" variant="link" onPress={() => void failedQuery.refetch()} />
          }
        />
      )}
      {isTeacher ? (
        <AudienceFilter selection={audience} onChange={setAudience} />
      ) : (
        <OverdueNotice onOpenEntry={onOpenEntry} />
      )}
      <MonthCalendar
        selectedDate={selectedDate}
        marksByDate={getMarksByDate(monthEntries, today)}
        onSelectDate={onSelectDate}
        onMonthChange={showMonth}
      />
      <SectionHeader title={formatDay(selectedDate, today)} />
    </View>
  );
  return (
    <FlashList
      data={monthEntries.filter(({ date }) => date === selectedDate)}
      extraData={selectedMessageId}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => (
        <AgendaRow
          entry={item}
          isSelected={item.message.id === selectedMessageId}
          onPress={() => onOpenEntry(item)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        storedEntries.isPending || monthFetch.isLoading ? (
          <SkeletonRows rowCount={2} />
        ) : (
          <EmptyDay />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingBottom: spacing.md }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
