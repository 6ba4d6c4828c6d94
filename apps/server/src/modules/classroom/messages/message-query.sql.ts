import { and, eq, getTableColumns, isNotNull, ne, sql } from 'drizzle-orm';
import { alias, type SubqueryWithSelection } from 'drizzle-orm/pg-core';
import type { Database } from '../../../database/database.js';
import { formatIsoTimestamp, selectIf, toLiteral } from '../../../database/fragments.sql.js';
import { homework, homeworkProgress } from '../../../database/schema/homework.schema.js';
import { type HomeworkRow, selectHomework } from './homework.sql.js';
import type { Submission } from './dto/submission.dto.js';
import { selectSubmission } from './submission.sql.js';
import { canSeeContent, isInAudience } from '../../access/audience.sql.js';
import type { Viewer } from '../../access/thread-access.sql.js';
import { selectDisplayName } from '../threads/thread-summary.sql.js';
import { selectAttachments } from './attachment-query.sql.js';
import type { Attachment } from './dto/attachment.dto.js';
import { attachments, messages } from '../../../database/schema/messages.schema.js';

type MessageSource = SubqueryWithSelection<(typeof messages)['_']['columns'], 'message'>;

/** The start of a `MessageSource`. It applies no privacy rule. */
export function selectMessageRows(database: Database) {
  return database.select(getTableColumns(messages)).from(messages).$dynamic();
}

export function selectHomeworkMessageRows(database: Database) {
  return database
    .select(getTableColumns(messages))
    .from(homework)
    .innerJoin(messages, eq(messages.id, homework.messageId))
    .$dynamic();
}

/**
 * Every read of messages starts here, so it applies the audience and privacy rules to the rows of
 * `message`, a subquery that can refer to `viewer`. Also returns expressions for the caller's
 * conditions and ordering.
 */
export function selectVisibleMessages(database: Database, viewer: Viewer, message: MessageSource) {
  const ownProgress = alias(homeworkProgress, 'own_progress');
  // The join is cheaper than the aggregate that it skips for a message without attachments.
  const firstAttachment = alias(attachments, 'first_attachment');
  const isVisible = canSeeContent(viewer, message);
  const isHomework = isNotNull(homework.messageId);
  // A student's value ignores classmates' progress, so catch-up does not reveal it.
  const changedAt = sql<Date>`greatest(${message.updatedAt}, case when ${viewer.isTeacher}
    then ${homework.progressChangedAt} else ${ownProgress.changedAt} end)`;
  const retainedSenderName = selectIf(viewer.isTeacher, message.retainedSenderName);

  const query = database
    .select({
      id: message.id,
      threadId: message.threadId,
      classId: viewer.classId,
      audienceType: viewer.audienceType,
      audienceId: viewer.audienceId,
      senderId: message.senderId,
      kind: message.kind,
      removed: message.removed,
      senderName: sql<string>`coalesce(${retainedSenderName}, ${selectDisplayName(message.senderId)})`,
      sentAt: formatIsoTimestamp(message.sentAt),
      updatedAt: formatIsoTimestamp(message.updatedAt),
      changedAt: formatIsoTimestamp(changedAt),
      text: sql<string>`case when ${isVisible} then ${message.text} else '' end`,
      attachments: selectIf<Attachment[]>(
        and(isVisible, isNotNull(firstAttachment.messageId))!,
        selectAttachments(viewer, message),
      ),
      homework: selectIf<HomeworkRow>(
        and(isVisible, isHomework)!,
        selectHomework(viewer, message, homework),
      ),
      submission: selectIf<Submission>(
        and(isVisible, ne(message.kind, toLiteral('message')))!,
        selectSubmission(message),
      ),
    })
    .from(viewer)
    .innerJoinLateral(message, isInAudience(viewer, message))
    .leftJoin(
      homework,
      and(eq(homework.messageId, message.id), eq(homework.threadId, viewer.threadId)),
    )
    .leftJoin(
      ownProgress,
      and(eq(ownProgress.messageId, homework.messageId), eq(ownProgress.studentId, viewer.userId)),
    )
    .leftJoin(
      firstAttachment,
      and(eq(firstAttachment.messageId, message.id), eq(firstAttachment.position, toLiteral(0))),
    )
    .$dynamic();
  return { query, changedAt, isHomework };
}
