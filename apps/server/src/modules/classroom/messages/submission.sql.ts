import { and, eq, gt, not, notExists, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  buildJsonObject,
  type ColumnsOf,
  formatIsoTimestamp,
  queryBuilder,
  selectValue,
  toLiteral,
} from '../../../database/fragments.sql.js';
import { messages } from '../../../database/schema/messages.schema.js';
import type { Submission } from './dto/submission.dto.js';
import { submissionMessages } from '../../../database/schema/submissions.schema.js';

export function selectSubmission(
  message: ColumnsOf<typeof messages, 'id'>,
): SQL<Submission | null> {
  const submission = buildJsonObject<Submission>({
    id: submissionMessages.submissionId,
    homeworkId: submissionMessages.homeworkId,
    homeworkTitle: submissionMessages.homeworkTitle,
    submittedAt: formatIsoTimestamp(submissionMessages.submittedAt),
  });
  return selectValue(submission, submissionMessages, eq(submissionMessages.messageId, message.id));
}

/** A submission that has been neither returned nor replaced by a later one. */
export function isAwaitingReturn(
  message: ColumnsOf<typeof messages, 'id' | 'kind' | 'threadId' | 'sentAt'>,
): SQL {
  const own = alias(submissionMessages, 'own_submission');
  const other = alias(submissionMessages, 'other_submission');
  const later = alias(messages, 'later_message');
  const successors = queryBuilder
    .select({ id: later.id })
    .from(own)
    .innerJoin(
      other,
      and(
        eq(other.homeworkId, own.homeworkId),
        or(eq(other.submissionId, other.messageId), eq(other.submissionId, own.messageId)),
      ),
    )
    .innerJoin(later, eq(later.id, other.messageId))
    .where(
      and(
        eq(own.messageId, message.id),
        eq(later.threadId, message.threadId),
        gt(later.sentAt, message.sentAt),
        not(later.removed),
      ),
    );
  return and(eq(message.kind, toLiteral('submission')), notExists(successors))!;
}
