import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { canSeeContent, isInAudience } from '../threads/audience.sql.js';

/** Whether the file is attached to a message whose content the user can see. */
export function isAttachedForUser(fileKey: SQLWrapper, userId: SQLWrapper): SQL {
  return sql`exists (
    select from attachments attachment
    join messages message on message.id = attachment.message_id
    join thread_members member on ${sql.raw(isInAudience('member'))}
    where (attachment.file_key = ${fileKey} or attachment.snapshot_key = ${fileKey})
      and member.user_id = ${userId} and ${sql.raw(canSeeContent('member'))}
  )`;
}
