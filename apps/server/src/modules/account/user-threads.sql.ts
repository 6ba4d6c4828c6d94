import { and, eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type ColumnsOf, selectValue } from '../../database/fragments.sql.js';
import { homework, type homeworkProgress } from '../../database/schema/homework.schema.js';
import type { messages } from '../../database/schema/messages.schema.js';
import { threadMembers, threads } from '../../database/schema/threads.schema.js';

// Messages and homework progress have no index by user, which would slow every write. A member's
// row stays after they leave a thread, so the user's threads hold everything that they wrote.

export function isThreadOfUser(threadId: SQLWrapper, userId: string): SQL {
  const isUser = eq(threadMembers.userId, userId);
  return sql`${threadId} = any(array${selectValue(threadMembers.threadId, threadMembers, isUser)})`;
}

export function isProgressOfStudent(
  progress: ColumnsOf<typeof homeworkProgress, 'messageId' | 'studentId'>,
  studentId: string,
): SQL {
  const isInOwnThread = isThreadOfUser(homework.threadId, studentId);
  return and(
    eq(progress.studentId, studentId),
    inArray(progress.messageId, selectValue(homework.messageId, homework, isInOwnThread)),
  )!;
}

export function isReturnTo(
  message: ColumnsOf<typeof messages, 'kind' | 'threadId'>,
  studentId: string,
): SQL {
  const isPrivateThread = and(
    isThreadOfUser(threads.id, studentId),
    eq(threads.audienceId, studentId),
  );
  return and(
    eq(message.kind, 'return'),
    inArray(message.threadId, selectValue(threads.id, threads, isPrivateThread)),
  )!;
}
