import type { DayMarks } from '@/components/common/MonthCalendar';
import type { AgendaEntry } from '@/services/homework/agendaEntries';
import type { Tone } from '@/theme';
import { formatCount } from '@/utils/common/format';
import { getHomeworkStatus, type HomeworkStatus } from '@/utils/homework/homeworkStatus';

import type { UnsentHomework } from './useUnsentHomework';

type MarkKind = HomeworkStatus | 'unsent' | 'message';

const MARKS: { kind: MarkKind; tone: Tone; describe: (count: number) => string }[] = [
  { kind: 'overdue', tone: 'error', describe: (count) => `${count} overdue` },
  { kind: 'open', tone: 'primary', describe: (count) => `${count} due` },
  { kind: 'done', tone: 'success', describe: (count) => `${count} done` },
  { kind: 'unsent', tone: 'warning', describe: (count) => `${count} not sent yet` },
  { kind: 'message', tone: 'watch', describe: (count) => formatCount(count, 'message') },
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
    label: marks.map(({ describe, count }) => describe(count)).join(', '),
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
