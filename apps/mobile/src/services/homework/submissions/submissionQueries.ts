import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { listClasses } from '@/database/classes/classRepository';
import type { Queryable } from '@/database/database';
import type { Attachment } from '@/database/messages/attachmentRepository';
import { findMessage, listMessages, type Message } from '@/database/messages/messageRepository';
import { listThreadRows } from '@/database/messages/threadRepository';
import { messages } from '@/database/schema/classroom';
import { listQueueEntries, type QueueEntry } from '@/database/sync/sendQueueRepository';
import { messageHandler, type OutgoingMessage } from '@/services/messages/messageHandler';
import { getSender } from '@/utils/classes/personNames';
import { getCalendarDate } from '@/utils/common/calendarDates';
import { compareIsoDates } from '@/utils/common/compare';

export interface Submission {
  id: string;
  homeworkId: string;
  homeworkTitle: string;
  threadId: string;
  studentId: string;
  studentName: string;
  attachments: Attachment[];
  /** When the student pressed "Hand in". */
  submittedAt: string;
  receivedAt: string;
  /** Judged by the student's first submission, so that a resubmission is never late. */
  isLate: boolean;
  /** False once the student has submitted again. */
  isLatest: boolean;
  returnMessage: Message | null;
  /** A return that is pending in the send queue. */
  isReturnQueued: boolean;
}

// The server's AWAITS_RETURN: no later submission in the thread, and no return of this one.
const AWAITS_RETURN = sql`json_extract(${messages.data}, '$.kind') = 'submission' and not exists (
  select 1 from messages later
  where later.submission_homework_id = ${messages.submissionHomeworkId}
    and later.thread_id = ${messages.threadId} and later.sent_at > ${messages.sentAt}
    and json_extract(later.data, '$.submission.id') in (later.id, ${messages.id})
)`;

export function isReturned({ returnMessage, isReturnQueued }: Submission): boolean {
  return returnMessage !== null || isReturnQueued;
}

export function isPagedAttachment({ type }: Pick<Attachment, 'type'>): boolean {
  return type !== 'audio' && type !== 'video';
}

/** Returns the homework's submissions or returns that the server has not accepted, oldest first. */
export async function listQueuedEntries(
  database: Queryable,
  homeworkId: string,
): Promise<QueueEntry<OutgoingMessage>[]> {
  const entries = await listQueueEntries(database, messageHandler);
  return entries.filter(({ payload }) => payload.submission?.homeworkId === homeworkId);
}

/** Returns every submission of the homework that is on the device, oldest first. */
export async function listSubmissions(
  database: Queryable,
  homeworkId: string,
): Promise<Submission[]> {
  // The queue is read first, so a return that is acknowledged in between is in both lists.
  const queued = (await listQueuedEntries(database, homeworkId)).filter(({ failure }) => !failure);
  const stored = await listMessages(database, eq(messages.submissionHomeworkId, homeworkId));
  const dueDate = (await findMessage(database, homeworkId))?.homework?.dueDate;
  const classRoom = (await listClasses(database)).find(({ id }) => id === stored[0]?.classId);
  return stored.flatMap(({ kind, submission, threadId, ...message }) => {
    if (kind !== 'submission' || !submission) return [];
    const attempts = stored.filter((other) => other.kind === kind && other.threadId === threadId);
    const returns = stored.filter(
      (other) => other.kind === 'return' && other.submission?.id === message.id,
    );
    return {
      ...submission,
      threadId,
      studentId: message.senderId,
      studentName: getSender(message, classRoom).name,
      attachments: message.attachments,
      receivedAt: message.sentAt,
      isLate: !!dueDate && getCalendarDate(attempts[0]?.submission?.submittedAt) > dueDate,
      isLatest: attempts.at(-1)?.id === message.id,
      returnMessage: returns.at(-1) ?? null,
      isReturnQueued: queued.some(({ payload }) => payload.submission?.id === message.id),
    };
  });
}

export type SubmissionStatus = 'pending' | 'rejected' | 'submitted' | 'returned';

/** Returns the state of the student's latest submission, or `null` without one. */
export async function findSubmissionStatus(
  database: Queryable,
  homeworkId: string,
): Promise<SubmissionStatus | null> {
  const queuedEntry = (await listQueuedEntries(database, homeworkId)).at(-1);
  if (queuedEntry) return queuedEntry.failure ? 'rejected' : 'pending';
  const submission = (await listSubmissions(database, homeworkId)).at(-1);
  if (!submission) return null;
  return submission.returnMessage ? 'returned' : 'submitted';
}

/** Returns the submissions that the teacher can still return, the longest waiting first. */
export async function listSubmissionsToCorrect(database: Queryable): Promise<Submission[]> {
  const awaiting = await listMessages(
    database,
    and(isNotNull(messages.submissionHomeworkId), AWAITS_RETURN),
  );
  const threadRows = await listThreadRows(database);
  const writableIds = new Set(threadRows.filter(({ data }) => data.canSend).map(({ id }) => id));
  const submissions: Submission[] = [];
  for (const homeworkId of new Set(
    awaiting.flatMap(({ submission }) => submission?.homeworkId ?? []),
  )) {
    const isWithdrawn = (await findMessage(database, homeworkId))?.removed;
    if (!isWithdrawn) submissions.push(...(await listSubmissions(database, homeworkId)));
  }
  return submissions
    .filter((item) => item.isLatest && !isReturned(item) && writableIds.has(item.threadId))
    .sort((first, second) => compareIsoDates(first.receivedAt, second.receivedAt));
}
