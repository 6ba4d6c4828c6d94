import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { canSeeContent, isInAudience } from './audience.sql.js';

// The enclosing query has the aliases `message` and `attachment`.

/** Whether `member` was in the thread at any time since the message was sent. */
export function wasMemberSinceSent(member: string): string {
  return `(${member}.thread_id = message.thread_id
    and ${member}.periods && tstzrange(message.sent_at, null))`;
}

/** A submission or return refers to its homework's file, which a withdrawal takes from students. */
export function isWithdrawnFile(member: string): string {
  return `(not ${member}.is_teacher and message.kind <> 'message' and exists (
    select from submission_messages work
    join messages source on source.id = work.homework_id and source.removed
    join files source_file on source_file.owner_id = source.sender_id
    where work.message_id = message.id and source_file.key = attachment.file_key
  ))`;
}

// A former member keeps the attachments that they annotated.
const IS_ANNOTATED = `exists (
  select from sync_records record
  where record.owner_id = member.user_id and record.item_id = attachment.id
    and record.data is not null
)`;

/** Whether the file is attached to a message whose content the user can see. */
export function isAttachedForUser(fileKey: SQLWrapper, userId: SQLWrapper): SQL {
  return sql`exists (
    select from attachments attachment
    join messages message on message.id = attachment.message_id
    join thread_members member on member.thread_id = message.thread_id and member.user_id = ${userId}
    where (
        attachment.file_key = ${fileKey} and not ${sql.raw(isWithdrawnFile('member'))}
        or attachment.snapshot_key = ${fileKey}
      )
      and ${sql.raw(canSeeContent('member'))}
      and ${sql.raw(`(${isInAudience('member')} or ${wasMemberSinceSent('member')} and ${IS_ANNOTATED})`)}
  )`;
}
