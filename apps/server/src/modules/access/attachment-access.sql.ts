import {
  and,
  eq,
  exists,
  isNotNull,
  ne,
  not,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type ColumnsOf, queryBuilder, toLiteral } from '../../database/fragments.sql.js';
import type { files } from '../../database/schema/files.schema.js';
import { syncRecords } from '../../database/schema/sync.schema.js';
import { submissionMessages } from '../../database/schema/submissions.schema.js';
import { canSeeContent, isInAudience, type MemberRole, wasInAudience } from './audience.sql.js';
import { selectViewer } from './thread-access.sql.js';
import { attachmentImages, attachments, messages } from '../../database/schema/messages.schema.js';

/** A submission or return refers to its homework's file, which a withdrawal takes from students. */
export function isWithdrawnFile(
  viewer: MemberRole,
  message: ColumnsOf<typeof messages, 'id' | 'kind'>,
  file: ColumnsOf<typeof files, 'ownerId'>,
): SQL {
  const homeworkMessage = alias(messages, 'homework_message');
  const withdrawals = queryBuilder
    .select({ id: homeworkMessage.id })
    .from(submissionMessages)
    .innerJoin(homeworkMessage, eq(homeworkMessage.id, submissionMessages.homeworkId))
    .where(
      and(
        eq(submissionMessages.messageId, message.id),
        eq(homeworkMessage.senderId, file.ownerId),
        homeworkMessage.removed,
      ),
    );
  return and(not(viewer.isTeacher), ne(message.kind, toLiteral('message')), exists(withdrawals))!;
}

/** A return's own pictures are also the teacher's, and they stay after a withdrawal. */
function isHomeworkImage(
  message: ColumnsOf<typeof messages, 'id'>,
  file: ColumnsOf<typeof files, 'key'>,
): SQL {
  const homeworkAttachment = alias(attachments, 'homework_attachment');
  return exists(
    queryBuilder
      .select({ id: homeworkAttachment.id })
      .from(submissionMessages)
      .innerJoin(
        homeworkAttachment,
        eq(homeworkAttachment.messageId, submissionMessages.homeworkId),
      )
      .innerJoin(attachmentImages, eq(attachmentImages.attachmentId, homeworkAttachment.id))
      .where(
        and(eq(submissionMessages.messageId, message.id), eq(attachmentImages.fileKey, file.key)),
      ),
  );
}

function isAnnotatedBy(userId: SQLWrapper, attachment: ColumnsOf<typeof attachments, 'id'>): SQL {
  return exists(
    queryBuilder
      .select({ itemId: syncRecords.itemId })
      .from(syncRecords)
      .where(
        and(
          eq(syncRecords.ownerId, userId),
          eq(syncRecords.itemId, attachment.id),
          isNotNull(syncRecords.data),
        ),
      ),
  );
}

/** Whether the file is attached to a message whose content the user can see. */
export function isAttachedForUser(
  file: ColumnsOf<typeof files, 'key' | 'ownerId'>,
  userId: SQLWrapper,
): SQL {
  const viewer = selectViewer(userId);
  const showingAttachmentIds = queryBuilder
    .select({ id: attachmentImages.attachmentId })
    .from(attachmentImages)
    .where(eq(attachmentImages.fileKey, file.key));
  const isWithdrawn = isWithdrawnFile(viewer, messages, file);
  const holdsFile = or(
    and(eq(attachments.fileKey, file.key), not(isWithdrawn)),
    eq(attachments.snapshotKey, file.key),
    // Unlike `in`, an array lets PostgreSQL use an index for each of the three alternatives.
    and(
      sql`${attachments.id} = any(array${showingAttachmentIds})`,
      not(and(isWithdrawn, isHomeworkImage(messages, file))!),
    ),
  );
  const hasAccess = or(
    isInAudience(viewer, messages),
    // A former member keeps the attachments that they annotated.
    and(wasInAudience(viewer, messages), isAnnotatedBy(viewer.userId, attachments)),
  );
  return exists(
    queryBuilder
      .select({ id: attachments.id })
      .from(attachments)
      .innerJoin(messages, eq(messages.id, attachments.messageId))
      .innerJoin(viewer, eq(viewer.threadId, messages.threadId))
      .where(and(holdsFile, canSeeContent(viewer, messages), hasAccess)),
  );
}
