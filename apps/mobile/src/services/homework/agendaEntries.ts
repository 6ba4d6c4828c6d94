import dayjs from 'dayjs';
import { and, between, eq, isNotNull, isNull, lte, or, type SQL } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { listMessages, type Message } from '@/database/messages/messageRepository';
import { listThreadRows, type Thread } from '@/database/messages/threadRepository';
import { messages } from '@/database/schema/classroom';
import { getCalendarDate } from '@/utils/common/calendarDates';
import { compareIsoDates } from '@/utils/common/compare';
import {
  isHomeworkDone,
  isHomeworkMessage,
  type HomeworkMessage,
} from '@/utils/homework/homeworkStatus';

import { applyPendingProgress, readPendingProgress } from './homeworkProgress';

export interface AgendaEntry {
  /** The due date of homework, or the day on which a message was sent. */
  date: string;
  message: Message;
  thread: Thread;
}

export interface DateRange {
  startDate: string;
  endDate: string;
}

function compareEntries(first: AgendaEntry, second: AgendaEntry): number {
  return (
    compareIsoDates(first.date, second.date) ||
    compareIsoDates(first.message.sentAt, second.message.sentAt)
  );
}

async function listEntries(
  database: Queryable,
  condition: SQL | undefined,
): Promise<AgendaEntry[]> {
  const threadsById = new Map((await listThreadRows(database)).map((row) => [row.id, row.data]));
  const pendingProgress = await readPendingProgress(database);
  const entries = (await listMessages(database, condition)).flatMap((message) => {
    const thread = threadsById.get(message.threadId);
    if (!thread || message.removed || message.kind !== 'message') return [];
    const homework = message.homework && applyPendingProgress(message.homework, pendingProgress);
    const date = homework?.dueDate ?? getCalendarDate(message.sentAt);
    return { date, message: { ...message, homework }, thread };
  });
  return entries.sort(compareEntries);
}

/** Returns the homework and messages of an inclusive range, by date and then by time. */
export function listAgendaEntries(
  database: Queryable,
  { startDate, endDate }: DateRange,
): Promise<AgendaEntry[]> {
  const startInstant = dayjs(startDate).toISOString();
  const endInstant = dayjs(endDate).endOf('day').toISOString();
  return listEntries(
    database,
    or(
      between(messages.dueDate, startDate, endDate),
      and(isNull(messages.dueDate), between(messages.sentAt, startInstant, endInstant)),
    ),
  );
}

/** Returns the homework that is due by `endDate` and is neither done nor archived. */
export async function listOpenHomework(
  database: Queryable,
  endDate: string,
): Promise<AgendaEntry[]> {
  const entries = await listEntries(database, lte(messages.dueDate, endDate));
  return entries.filter(
    ({ message: { homework }, thread }) =>
      homework && !isHomeworkDone(homework) && !thread.archived,
  );
}

/** Returns the homework that is not done or not yet due, outside archived threads. */
export async function listCurrentHomework(
  database: Queryable,
  today: string,
): Promise<HomeworkMessage[]> {
  return (await listEntries(database, isNotNull(messages.dueDate)))
    .filter(({ thread }) => !thread.archived)
    .map(({ message }) => message)
    .filter(isHomeworkMessage)
    .filter(({ homework }) => homework.dueDate >= today || !isHomeworkDone(homework));
}

export async function findAgendaEntry(
  database: Queryable,
  messageId: string,
): Promise<AgendaEntry | null> {
  const [entry] = await listEntries(database, eq(messages.id, messageId));
  return entry ?? null;
}
