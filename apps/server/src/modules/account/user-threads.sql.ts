import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { homework, homeworkProgress } from '../../database/schema/homework.schema.js';
import { messages } from '../../database/schema/messages.schema.js';
import { threadMembers, threads } from '../../database/schema/threads.schema.js';

// Messages and homework progress have no index by user, which would slow every write. A member's
// row stays after they leave a thread, so the user's threads hold everything that they wrote.

export function isThreadOfUser(threadId: SQLWrapper, userId: string): SQL {
  return sql`${threadId} = any(array(select thread_id from ${threadMembers} where user_id = ${userId}))`;
}

export function isProgressOfStudent(studentId: string): SQL {
  return sql`${homeworkProgress.studentId} = ${studentId} and ${homeworkProgress.messageId} in (
    select message_id from ${homework} where ${isThreadOfUser(homework.threadId, studentId)}
  )`;
}

export function isReturnTo(studentId: string): SQL {
  return sql`(${messages.kind} = 'return' and ${messages.threadId} in (
    select id from ${threads} where ${isThreadOfUser(threads.id, studentId)} and audience_id = ${studentId}
  ))`;
}
