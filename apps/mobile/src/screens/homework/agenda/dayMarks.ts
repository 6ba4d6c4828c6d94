import { defineMessage, type MessageDescriptor } from '@formatjs/intl';

import type { DayMarks } from '@/components/common/MonthCalendar';
import { getIntl } from '@/i18n/intl';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import type { Tone } from '@/theme';
import { getHomeworkStatus, type HomeworkStatus } from '@/utils/homework/homeworkStatus';

import type { UnsentHomework } from './useUnsentHomework';

type MarkKind = HomeworkStatus | 'unsent' | 'message';

const MARKS: { kind: MarkKind; tone: Tone; label: MessageDescriptor }[] = [
  {
    kind: 'overdue',
    tone: 'error',
    label: defineMessage({
      id: 'homework.dayMarks.overdue',
      defaultMessage: '{count, plural, other {# overdue}}',
    }),
  },
  {
    kind: 'open',
    tone: 'primary',
    label: defineMessage({
      id: 'homework.dayMarks.open',
      defaultMessage: '{count, plural, other {# due}}',
    }),
  },
  {
    kind: 'done',
    tone: 'success',
    label: defineMessage({
      id: 'homework.dayMarks.done',
      defaultMessage: '{count, plural, other {# done}}',
    }),
  },
  {
    kind: 'unsent',
    tone: 'warning',
    label: defineMessage({
      id: 'homework.dayMarks.unsent',
      defaultMessage: '{count, plural, other {# not sent yet}}',
    }),
  },
  {
    kind: 'message',
    tone: 'watch',
    label: defineMessage({
      id: 'homework.dayMarks.message',
      defaultMessage: '{count, plural, one {# message} other {# messages}}',
    }),
  },
];

function getMarkKind(entry: AgendaEntry | UnsentHomework, today: string): MarkKind {
  if (!('message' in entry)) return 'unsent';
  const { message, thread } = entry;
  return message.homework
    ? getHomeworkStatus(message.homework, { today, isArchived: thread.archived })
    : 'message';
}

function createDayMarks(kinds: MarkKind[]): DayMarks {
  const marks = MARKS.map((mark) => ({
    ...mark,
    count: kinds.filter((kind) => kind === mark.kind).length,
  })).filter(({ count }) => count > 0);
  return {
    tones: marks.map(({ tone }) => tone),
    label: marks.map(({ label, count }) => getIntl().formatMessage(label, { count })).join(', '),
  };
}

/** Returns one dot for each kind of entry that a day has. */
export function getMarksByDate(
  entries: (AgendaEntry | UnsentHomework)[],
  today: string,
): Record<string, DayMarks> {
  const kindsByDate: Record<string, MarkKind[]> = {};
  for (const entry of entries) (kindsByDate[entry.date] ??= []).push(getMarkKind(entry, today));
  return Object.fromEntries(
    Object.entries(kindsByDate).map(([date, kinds]) => [date, createDayMarks(kinds)]),
  );
}
