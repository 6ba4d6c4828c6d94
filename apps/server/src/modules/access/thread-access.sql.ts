import { isCurrentMember } from './audience.sql.js';

/** Joins `member`, `thread` and `class` for each thread that the user $1 is a current member of. */
export const CURRENT_THREADS = `
  thread_members member
  join threads thread on thread.id = member.thread_id
    and member.user_id = $1 and ${isCurrentMember('member')}
  join classes class on class.id = thread.class_id`;

export const IS_ARCHIVED = `(thread.archived or class.archived)`;

const IS_MUTED = `(
  thread.audience_type <> 'student'
  and exists (select from muted_students where class_id = class.id and student_id = member.user_id)
)`;

export const CAN_SEND = `(
  not ${IS_ARCHIVED} and (member.is_teacher or thread.replies_enabled and not ${IS_MUTED})
)`;
