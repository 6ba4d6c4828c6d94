import { Tag } from '@/components/common/Tag';
import { useIntl } from '@/hooks/common/useIntl';
import { useToday } from '@/hooks/common/useToday';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import { addDays } from '@/utils/common/calendarDates';
import { formatDate, formatDay } from '@/utils/common/dateFormats';
import { isHomeworkMessage } from '@/utils/homework/homeworkStatus';

import { HomeworkRow } from './HomeworkRow';

function DueDateTag({ dueDate }: { dueDate: string }) {
  useIntl();
  const today = useToday();
  return dueDate <= addDays(today, 1) ? (
    <Tag tone="warning" label={formatDay(dueDate, today)} />
  ) : (
    <Tag tone="primary" label={formatDate(dueDate, 'weekdayAndDay')} />
  );
}

/** Homework in a list that spans several days. */
export function DueHomeworkRow({ entry, onPress }: { entry: AgendaEntry; onPress: () => void }) {
  const { date, message, thread } = entry;
  if (!isHomeworkMessage(message)) return null;
  return (
    <HomeworkRow
      message={message}
      thread={thread}
      dueDateTag={<DueDateTag dueDate={date} />}
      onPress={onPress}
    />
  );
}
