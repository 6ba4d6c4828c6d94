import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { messages, threads } from '@/database/schema/classroom';
import { sendQueueEntries } from '@/database/schema/sendQueue';
import { useAccount, useIsOnline } from '@/hooks/common/useAccount';
import { useLocalQuery } from '@/hooks/common/useLocalQuery';
import { useToday } from '@/hooks/common/useToday';
import {
  findAgendaEntry,
  listAgendaEntries,
  listOpenHomework,
  type DateRange,
} from '@/services/homework/agendaEntries';
import { readPendingProgress } from '@/services/homework/homeworkProgress';
import { addDays, getTimeZone } from '@/utils/common/calendarDates';

const ENTRY_TABLES = [messages, threads, sendQueueEntries];
export const DUE_SOON_DAY_COUNT = 7;

export function useAgendaEntries(range: DateRange) {
  return useLocalQuery({
    queryKey: ['agendaEntries', range],
    tables: ENTRY_TABLES,
    read: (database) => listAgendaEntries(database, range),
    placeholderData: keepPreviousData,
  });
}

/** Fetches a range's older history. Whatever changes afterwards arrives through the catch-up. */
export function useAgendaFetch(range: DateRange) {
  const { classroomSync } = useAccount();
  return useQuery({
    queryKey: ['agendaFetch', range],
    queryFn: () =>
      classroomSync.fetchAgenda({ ...range, timeZone: getTimeZone() }).then(() => true),
    enabled: useIsOnline(),
  });
}

/** `data` is `null` once the message is removed or the user has lost access to it. */
export function useAgendaEntry(messageId: string) {
  return useLocalQuery({
    queryKey: ['agendaEntry', messageId],
    tables: ENTRY_TABLES,
    read: (database) => findAgendaEntry(database, messageId),
  });
}

/** Unfinished homework: what is overdue, and what is due within a week. */
export function useOpenHomework() {
  const today = useToday();
  const { data = [], error } = useLocalQuery({
    queryKey: ['openHomework', today],
    tables: ENTRY_TABLES,
    read: (database) => listOpenHomework(database, addDays(today, DUE_SOON_DAY_COUNT)),
  });
  return {
    overdue: data.filter(({ date }) => date < today),
    dueSoon: data.filter(({ date }) => date >= today),
    error,
  };
}

export function usePendingProgress() {
  const { data = {} } = useLocalQuery({
    queryKey: ['pendingProgress'],
    tables: [sendQueueEntries],
    read: readPendingProgress,
  });
  return data;
}
